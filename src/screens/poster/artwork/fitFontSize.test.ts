import { expect, it } from 'vitest';
import { fitFontSize } from './fitFontSize';

const bounds = { width: 200, height: 130, maxSize: 38 };

it('keeps the maximum size for a short title', () => {
  expect(fitFontSize('Big Sur', bounds)).toBe(38);
});

it('shrinks until the longest word fits one line', () => {
  expect(fitFontSize('Göteborgsvarvet', bounds)).toBe(21);
});

it('shrinks until the lines fit the height', () => {
  expect(fitFontSize('Big Sur '.repeat(10), bounds)).toBe(24);
});

it('breaks a title of ideographs between any two characters', () => {
  expect(fitFontSize('東京マラソン二〇二七', bounds)).toBe(38);
});
