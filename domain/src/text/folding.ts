/** Letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
const WORD_SEPARATORS = /[\s\0,/–—-]+/;

/** Returns the words of `text` in lower case, without accents or apostrophes. */
export function foldWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]!)
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

export function foldText(text: string): string {
  return foldWords(text).join(' ');
}
