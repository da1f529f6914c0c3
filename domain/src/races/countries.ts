// English region names from Unicode CLDR. They are bundled because Hermes has no Intl.DisplayNames.
import { foldText } from '../text';
import countryNames from './countryNames.json';

const NAMES_BY_CODE: Record<string, string> = countryNames;

export const COUNTRY_CODES = Object.keys(NAMES_BY_CODE);

export function getCountryName(code: string): string {
  return NAMES_BY_CODE[code] ?? code;
}

/** Returns the ISO 3166-1 code for a code or a name, in any letter case. */
export function findCountryCode(codeOrName: string): string | undefined {
  const code = codeOrName.trim().toUpperCase();
  if (code in NAMES_BY_CODE) return code;
  const foldedName = foldText(codeOrName);
  return COUNTRY_CODES.find((candidate) => foldText(getCountryName(candidate)) === foldedName);
}

/** Returns every country as a dropdown option, ordered by name. */
export function listCountryOptions(): { value: string; label: string }[] {
  const { compare } = new Intl.Collator('en');
  return COUNTRY_CODES.map((code) => ({ value: code, label: getCountryName(code) })).sort(
    (first, second) => compare(first.label, second.label),
  );
}
