import { describe, expect, test } from 'vitest';
import { parseDuration } from '../units';
import { defineRaceDuration } from './durations';

function listAcceptedTimes(sport, km, text) {
  const schema = defineRaceDuration([{ sport, km }], 'sec');
  return parseDuration(text, 'hours').filter((timeSec) => schema.isValidSync(timeSec));
}

describe('defineRaceDuration', () => {
  test.each([
    ['a marathon', 'run', 42.195, '3:30', 12_600],
    ['a 5 km run', 'run', 5, '25', 1500],
    ['a mile', 'run', 1.609, '5:30', 330],
    ['a tower run', 'run', 0.3, '40', 2400],
    ['a vertical kilometre', 'run', 1.9, '2:30', 9000],
    ['a week of desert stages', 'run', 250, '168h', 604_800],
    ['a downriver swim', 'swim', 1.5, '11:00', 660],
    ['a downhill ride', 'bike', 20, '18:00', 1080],
    ['a month of riding on snow', 'bike', 1600, '720h', 2_592_000],
  ])('accepts one reading of the time of %s', (_name, sport, km, text, expectedSec) => {
    expect(listAcceptedTimes(sport, km, text)).toEqual([expectedSec]);
  });

  test.each(['0:45:00', '90h'])('refuses a marathon in %s', (text) => {
    expect(listAcceptedTimes('run', 42.195, text)).toEqual([]);
  });
});
