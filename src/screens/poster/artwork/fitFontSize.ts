import { sum } from 'd3-array';

export const TITLE_LINE_HEIGHT = 1.08;

const MIN_FONT_SIZE = 10;

/** Upper estimates for Inter Black, in em. */
function estimateCharacterWidth(character: string): number {
  if (/[ .,:'’iIjl]/.test(character)) return 0.31;
  if (/[mwMW\u2e80-\uffff]/.test(character)) return 1.02;
  if (/\d/.test(character)) return 0.68;
  return character === character.toLowerCase() ? 0.6 : 0.75;
}

function estimateWidthEm(text: string): number {
  return sum(text, estimateCharacterWidth);
}

/** Returns the number of lines at `maxWidthEm`, or Infinity if a word would have to be broken. */
function countLines(text: string, maxWidthEm: number): number {
  let lineCount = 1;
  let line = '';
  // A line can break after a space or an ideograph.
  for (const word of text.match(/[\u2e80-\ud7ff]\s*|[^\s\u2e80-\ud7ff]+\s*/g) ?? []) {
    if (estimateWidthEm(word.trimEnd()) > maxWidthEm) return Infinity;
    if (estimateWidthEm(line + word.trimEnd()) > maxWidthEm) {
      lineCount++;
      line = '';
    }
    line += word;
  }
  return lineCount;
}

export interface TextBounds {
  width: number;
  height: number;
  maxSize: number;
}

/**
 * Returns the largest font size at which `text` fits `bounds`. `adjustsFontSizeToFit` would keep
 * the line height of the original size and break words.
 */
export function fitFontSize(text: string, { width, height, maxSize }: TextBounds): number {
  let size = maxSize;
  while (size > MIN_FONT_SIZE && countLines(text, width / size) * size * TITLE_LINE_HEIGHT > height)
    size--;
  return size;
}

/** Returns the largest font size, up to `maxSize`, at which `text` fits `width` on one line. */
export function fitLineFontSize(text: string, width: number, maxSize: number): number {
  return Math.min(maxSize, width / estimateWidthEm(text));
}
