import escapeHtml from 'escape-html';

/** Markup that `html` has already escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** A template tag that escapes every value except nested `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}
