import { expect, it } from 'vitest';
import { foldText } from '../text';
import { buildSearchText, decodeOutline, encodeOutline, findCountryCode } from './index';

it.each([
  ['ÖTILLÖ', 'otillo'],
  ['Tromsø', 'tromso'],
  ['Łódź', 'lodz'],
  ['Großglockner', 'grossglockner'],
  ['İstanbul', 'istanbul'],
  ['Alpe d’Huez', 'alpe dhuez'],
  [' Mont-Blanc,  Chamonix ', 'mont blanc chamonix'],
  ['100% trail_run', '100% trail_run'],
])('folds %j to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it.each([
  ['se', 'SE'],
  ['united states', 'US'],
  ['Reunion', 'RE'],
  ['Atlantis', undefined],
])('resolves the country %j to %j', (codeOrName, expected) => {
  expect(findCountryCode(codeOrName)).toBe(expected);
});

it('keeps both ends of a course in its outline', () => {
  const points = Array.from({ length: 1001 }, (_, index) => ({ lat: 46 + index / 1000, lon: 7 }));
  const outline = decodeOutline(encodeOutline(points));
  expect([outline[0], outline.at(-1)]).toEqual([points[0], points.at(-1)]);
});

it('adds "ultra" and "trail" to the search text of a long trail run', () => {
  const disciplines = [{ sport: 'run', km: 174, terrain: 'trail' }];
  const race = { name: 'UTMB', country: 'FR', sport: 'run', distanceKm: 174, disciplines };
  expect(buildSearchText(race)).toBe('utmb france ultra trail');
});
