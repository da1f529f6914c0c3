import { CourseError } from './courseError';

const COMMENT_START = '<!--';
const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';
const MAX_CODE_POINT = 0x10ffff;
const ROOT_TAG_PATTERN = /<((?:[\w.-]+:)?([\w.-]+))([^<>]*)/;

const PREDEFINED_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
};

/** Returns the index just after the next `terminator`. */
function skipPast(xml: string, terminator: string, fromIndex: number): number {
  const index = xml.indexOf(terminator, fromIndex);
  if (index < 0) throw new CourseError('truncatedFile', `No "${terminator}" after ${fromIndex}`);
  return index + terminator.length;
}

function skipDoctype(xml: string, startIndex: number): number {
  const endIndex = skipPast(xml, '>', startIndex);
  const hasInternalSubset = xml.slice(startIndex, endIndex).includes('[');
  return hasInternalSubset ? skipPast(xml, '>', skipPast(xml, ']', startIndex)) : endIndex;
}

/** Searches for the rare `!` first: a search for `<!` would stop at every tag. */
function findDeclaration(xml: string, fromIndex: number): number {
  const markIndex = xml.indexOf('!', fromIndex);
  return markIndex < 0 ? -1 : xml.indexOf('<!', markIndex - 1);
}

/**
 * Removes comments and the DOCTYPE and turns CDATA sections into escaped text, so that every
 * remaining `<` starts a tag.
 */
export function removeDeclarations(xml: string): string {
  const parts: string[] = [];
  let endIndex = 0;
  for (let index = findDeclaration(xml, 0); index >= 0; index = findDeclaration(xml, endIndex)) {
    parts.push(xml.slice(endIndex, index));
    if (xml.startsWith(CDATA_START, index)) {
      endIndex = skipPast(xml, CDATA_END, index);
      const text = xml.slice(index + CDATA_START.length, endIndex - CDATA_END.length);
      parts.push(text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'));
    } else if (xml.startsWith(COMMENT_START, index)) {
      endIndex = skipPast(xml, '-->', index + COMMENT_START.length);
    } else {
      endIndex = skipDoctype(xml, index);
    }
  }
  return parts.join('') + xml.slice(endIndex);
}

/** Leaves `xml` as it is if one of `pointTagNames` has no prefix, since then only extensions have one. */
export function removeNamespacePrefixes(xml: string, pointTagNames: string[]): string {
  if (new RegExp(`<(?:${pointTagNames.join('|')})`).test(xml)) return xml;
  return xml.replace(/<[\w.-]+:/g, '<').replace(/<\/[\w.-]+:/g, '</');
}

/** `name` has no prefix, and is empty without a root. `isClosed` is false for a truncated document. */
export function readRootElement(xml: string): { name: string; isClosed: boolean } {
  const [, qualifiedName = '', name = '', attributes = ''] = ROOT_TAG_PATTERN.exec(xml) ?? [];
  const endTag = `</${qualifiedName}`;
  const index = xml.lastIndexOf(endTag);
  // `</gpx` also starts the end tags of extensions, such as `</gpxtpx:hr>`.
  const hasEndTag = index >= 0 && /^\s*>/.test(xml.slice(index + endTag.length));
  return { name, isClosed: hasEndTag || attributes.endsWith('/') };
}

function decodeEntity(entity: string, numericReference?: string): string {
  if (!numericReference) return PREDEFINED_ENTITIES[entity] ?? entity;
  // The leading zero turns `x41` into the hexadecimal literal `0x41`.
  const codePoint = Number(`0${numericReference}`);
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}

/** Expands XML's five predefined entities and numeric references. Any other entity stays text. */
export function decodeEntities(text: string): string {
  return text.replace(/&(?:[a-z]+|#(\d+|x[\da-f]+));/gi, decodeEntity);
}

/** Accepts a decimal comma. Returns `NaN` for absent or blank `text`. */
export function parseDecimal(text?: string): number {
  if (!text) return NaN;
  return Number(text) || (text.trim() === '' ? NaN : Number(text.replace(',', '.')));
}

function findEndTag(source: string, tagName: string): number {
  // Nearly every end tag has no whitespace, and `indexOf` needs no compiled pattern.
  const index = source.indexOf(`</${tagName}>`);
  return index >= 0 ? index : source.search(`</${tagName}\\s`);
}

/** Cuts `source` at the end of its first tag, if that tag closes itself. */
function sliceSelfClosing(source: string): string {
  const tagEndIndex = source.indexOf('>');
  return source[tagEndIndex - 1] === '/' ? source.slice(0, tagEndIndex) : source;
}

/** Cuts `source` at the end of its element, so that no later sibling's child is read as its own. */
export function sliceElement(source: string, tagName: string): string {
  const element = sliceSelfClosing(source);
  const endIndex = findEndTag(element, tagName);
  return endIndex < 0 ? element : element.slice(0, endIndex);
}

/** Returns the source of each `tagName` element, from its attributes up to its end tag. */
export function listElements(xml: string, tagName: string): string[] {
  const pattern = new RegExp(`</?${tagName}(?=[\\s/>])`, 'g');
  const sources: string[] = [];
  let tag = pattern.exec(xml);
  while (tag) {
    const isStartTag = tag[0][1] !== '/';
    const startIndex = pattern.lastIndex;
    tag = pattern.exec(xml);
    if (isStartTag) sources.push(sliceSelfClosing(xml.slice(startIndex, tag?.index)));
  }
  return sources;
}

/** Returns a function that reads the text of the first element named one of `tagNames`, with any prefix. */
export function createTextReader(...tagNames: string[]): (xml: string) => string | undefined {
  const pattern = new RegExp(`[<:](?:${tagNames.join('|')})(?:\\s[^<>]*)?>`, 'gi');
  // Unlike `exec`, `test` allocates no match, which counts for the fields of every sample.
  return (xml) => {
    pattern.lastIndex = 0;
    if (!pattern.test(xml)) return undefined;
    const endIndex = xml.indexOf('<', pattern.lastIndex);
    return xml.slice(pattern.lastIndex, endIndex < 0 ? undefined : endIndex);
  };
}
