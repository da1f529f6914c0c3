export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
