import { describe, expect, it } from 'vitest';
import {
  createUnitFormatter,
  formatClockTime,
  formatMinutes,
  parseDuration,
  parseNumber,
  parseQuantity,
  parseTimeOfDay,
} from '.';

const metric = createUnitFormatter('metric', 'en-GB');
const imperial = createUnitFormatter('imperial', 'en-US');

describe('formatting', () => {
  it.each([
    [metric, 'pace', 299.6, '5:00/km'],
    [metric, 'swimPace', 950, '1:35/100\u00a0m'],
    [imperial, 'pace', 300, '8:03/mi'],
    [imperial, 'speed', 10, '22.4\u00a0mph'],
    [imperial, 'distance', 42.195, '26.2\u00a0mi'],
    [createUnitFormatter('metric', 'de-DE'), 'distance', 42.195, '42,2\u00a0km'],
  ])('formats a quantity (%#)', (formatter, quantity, value, expected) => {
    expect(formatter.formatQuantity(quantity, value)).toBe(expected);
  });

  it.each([
    [3599.6, 0, '1:00:00'],
    [349.5, 1, '5:49.5'],
    [300, 1, '5:00'],
    [-85, 0, '−1:25'],
  ])('formats %d s with %d decimals as %s', (seconds, decimals, expected) => {
    expect(formatClockTime(seconds, decimals)).toBe(expected);
  });

  it.each([
    [60, '60\u00a0min'],
    [65, '1\u00a0h\u00a005'],
    [119.7, '2\u00a0h'],
  ])('formats %d minutes as %s', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });

  it('shows no sign on a value that rounds to zero', () => {
    expect(metric.formatNumber(-0.04, 1)).toBe('0');
  });
});

describe('parsing', () => {
  it.each(['72,5', ' 72.5 ', '72.5 kg', '72.5KG'])('reads weight %j as 72.5', (text) => {
    expect(parseQuantity(text, 'weight', 'metric')).toEqual([72.5]);
  });

  it('prefers a typed symbol to the unit system', () => {
    expect(parseQuantity('72.5 kg', 'weight', 'imperial')).toEqual([72.5]);
  });

  it('rejects the symbol of another quantity', () => {
    expect(parseQuantity('72 km', 'weight', 'metric')).toEqual([]);
  });

  it.each(['5:30', "5'30", '5’30"', '5.30', '5,30', '530', '5:30 /km', '5:30 min/km'])(
    'reads pace %j as 330 s',
    (text) => {
      expect(parseQuantity(text, 'pace', 'metric')).toEqual([330]);
    },
  );

  it.each(['3:30:00', '3h30', '3 H 30 min', '33000', '3.30.00', '3,5h', '210 min'])(
    'reads goal %j as 12,600 s',
    (text) => {
      expect(parseDuration(text, 'hours')).toEqual([12_600]);
    },
  );

  it('returns both values of an ambiguous race time', () => {
    expect(parseDuration('3:30', 'hours')).toEqual([12_600, 210]);
  });

  it.each(['', '5:75', '5.5', 'fast', '-5:30'])('rejects duration %j', (text) => {
    expect(parseDuration(text, 'minutes')).toEqual([]);
  });

  it.each([
    ['1,500', [1.5, 1500]],
    ['1 500', [1500]],
    ['1.500,5', [1500.5]],
    ['0.750', [0.75]],
    ['1e3', []],
  ])('reads number %j as %j', (text, expected) => {
    expect(parseNumber(text)).toEqual(expected);
  });

  it('shows every mile pace from 4:00 to 20:00 as it was typed', () => {
    const typed = Array.from({ length: 961 }, (_, index) => formatClockTime(240 + index));
    const shown = typed.map((text) =>
      imperial.formatValue('pace', parseQuantity(text, 'pace', 'imperial')[0]),
    );
    expect(shown).toEqual(typed);
  });
});

it.each([
  ['730', '07:30'],
  ['0730', '07:30'],
  ['7.30 PM', '19:30'],
  ['12am', '00:00'],
  ['18', '18:00'],
  ['24:00', null],
])('reads time of day %j as %j', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});
