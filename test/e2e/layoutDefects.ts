/**
 * Describes each text that overflows its box, overlaps another or is cut short, and each control
 * that is too small for a thumb. It runs in the page, so it can reference nothing outside itself.
 */
export function listLayoutDefects(): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  /** A long name may end in an ellipsis. A figure or a label may not. */
  const MAX_LABEL_LENGTH = 16;
  const CONTROL_SELECTOR = 'button, [role=button], [role=tab], [role=radio], [role=checkbox]';

  function findAncestor(element: Element | null, matches: (style: CSSStyleDeclaration) => boolean) {
    if (!element || matches(getComputedStyle(element))) return element;
    return findAncestor(element.parentElement, matches);
  }

  /** The navigator keeps an inactive tab laid out, behind the active one. */
  function isShown(element: Element) {
    const isBehind = findAncestor(element, (style) => style.zIndex === '-1');
    return element.checkVisibility({ checkOpacity: true }) && !isBehind;
  }

  /** Returns the nearest view that paints a background or clips its content. */
  function findBox(element: Element): Element {
    const box = findAncestor(
      element,
      ({ backgroundColor, overflowX, textOverflow }) =>
        backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        (overflowX !== 'visible' && textOverflow !== 'ellipsis'),
    );
    return box ?? document.documentElement;
  }

  /** The width or height of the result is negative if the rectangles are apart. */
  function intersectRects(first: DOMRect, second: DOMRect) {
    const left = Math.max(first.left, second.left);
    const top = Math.max(first.top, second.top);
    const right = Math.min(first.right, second.right);
    const bottom = Math.min(first.bottom, second.bottom);
    return new DOMRect(left, top, right - left, bottom - top);
  }

  /** Whole lines would include the space that hangs past the end of a wrapped line. */
  function listWordRects(node: Node) {
    const range = document.createRange();
    return [...node.textContent!.matchAll(/\S+/g)].flatMap((match) => {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return [...range.getClientRects()];
    });
  }

  /** Lists the words of a text node, as far as `numberOfLines` shows them. */
  function listWords(node: Node) {
    const box = findBox(node.parentElement!);
    const clamp = findAncestor(node.parentElement, (style) => style.textOverflow === 'ellipsis');
    const isCutShort = clamp && clamp.scrollWidth > clamp.clientWidth;
    return listWordRects(node)
      .map((rect) => intersectRects(rect, clamp?.getBoundingClientRect() ?? rect))
      .filter((rect) => rect.width > 0 && rect.height > TOLERANCE)
      .map((rect) => ({ text: (clamp ?? node).textContent!, rect, box, isCutShort }));
  }

  /** A word's rectangle is taller than its glyphs, so only its middle counts vertically. */
  function areOverlapping(first: DOMRect, second: DOMRect) {
    const { width, height } = intersectRects(first, second);
    return width > TOLERANCE && height > Math.min(first.height, second.height) / 2;
  }

  function isOverflowing(rect: DOMRect, box: Element) {
    const visibleWidth = intersectRects(rect, box.getBoundingClientRect()).width;
    return visibleWidth < rect.width - TOLERANCE && getComputedStyle(box).overflowX !== 'auto';
  }

  const defects = new Set<string>();
  const elements = [...document.body.querySelectorAll('*')].filter(isShown);
  const words = elements
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.textContent!.trim())
    .flatMap(listWords);

  for (const [index, { text, rect, box, isCutShort }] of words.entries()) {
    if (isOverflowing(rect, box)) defects.add(`"${text}" overflows its box`);
    if (isCutShort && text.length <= MAX_LABEL_LENGTH) defects.add(`"${text}" is cut short`);
    for (const other of words.slice(index + 1)) {
      if (other.box === box && other.text !== text && areOverlapping(rect, other.rect)) {
        defects.add(`"${text}" overlaps "${other.text}"`);
      }
    }
  }

  for (const control of elements.filter((element) => element.matches(CONTROL_SELECTOR))) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE) {
      const name = control.ariaLabel ?? control.textContent;
      defects.add(`"${name}" is ${Math.round(width)} × ${Math.round(height)}`);
    }
  }
  return [...defects];
}
