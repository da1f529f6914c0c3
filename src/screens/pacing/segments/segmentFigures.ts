import type { PacingSegment } from '@taperline/domain/pacing';
import type { LegSport } from '@taperline/domain/records';
import { formatClockTime, type UnitFormatter } from '@taperline/domain/units';
import { secondsInHour } from 'date-fns/constants';
import { formatPaceFigure } from '../formatting';

/** Pads whole figures with a zero tenth when any other has a tenth, so that a column lines up. */
function alignTenths(figures: string[], { decimalSeparator }: UnitFormatter): string[] {
  const hasTenths = figures.some((figure) => /[.,]\d$/.test(figure));
  if (!hasTenths) return figures;
  return figures.map((figure) =>
    figure.replace(/^\d+:\d\d$/, '$&.0').replace(/^\d+$/, `$&${decimalSeparator}0`),
  );
}

/** Formats each segment's pace or speed to a tenth. */
export function formatSegmentPaces(
  sport: LegSport,
  segments: readonly PacingSegment[],
  units: UnitFormatter,
): string[] {
  const paces = segments.map(({ paceSecPerKm }) => formatPaceFigure(sport, paceSecPerKm, units, 1));
  return alignTenths(paces, units);
}

/** Formats each segment's time, to a tenth of a second when it is under an hour. */
export function formatSegmentTimes(
  segments: readonly PacingSegment[],
  units: UnitFormatter,
): string[] {
  const times = segments.map(({ timeSec }) =>
    formatClockTime(timeSec, timeSec < secondsInHour ? 1 : 0),
  );
  return alignTenths(times, units);
}
