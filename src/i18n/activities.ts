import { computeAverageSpeed } from '@taperline/domain/analysis';
import type { Activity, ActivitySource, Workout } from '@taperline/domain/records';
import {
  convertSpeed,
  getSpeedQuantity,
  type FigureText,
  type UnitFormatter,
} from '@taperline/domain/units';
import { i18n } from './index';

export function formatActivityTitle(
  activity: Pick<Activity, 'title' | 'sport'>,
  workout?: Workout | null,
): string {
  return activity.title || workout?.title || i18n.t(`activities.defaultTitles.${activity.sport}`);
}

/** Returns text such as `from Suunto` or `logged by hand`. */
export function formatActivitySource(source: ActivitySource): string {
  if (source === 'file' || source === 'manual') return i18n.t(`activities.sources.${source}`);
  return i18n.t('activities.sources.provider', {
    provider: i18n.t(`connections.providers.${source}`),
  });
}

type Span = Pick<Activity, 'sport' | 'distanceM' | 'durationSec'>;

/** Returns null when `distanceM` is 0. */
export function describeDistance(
  { sport, distanceM }: Omit<Span, 'durationSec'>,
  units: UnitFormatter,
  fractionDigits = 2,
): FigureText | null {
  if (distanceM === 0) return null;
  return sport === 'swim'
    ? units.formatParts('swimDistance', distanceM)
    : units.formatParts('distance', distanceM / 1000, fractionDigits);
}

/** Returns the pace or speed that suits the sport; null when `span` has no distance. */
export function describeSpeed(span: Span, units: UnitFormatter): FigureText | null {
  const speedMps = computeAverageSpeed(span);
  if (speedMps === null) return null;
  const quantity = getSpeedQuantity(span.sport);
  return units.formatParts(quantity, convertSpeed(span.sport, speedMps));
}

export function formatFigure(figure: FigureText | null): string | null {
  return figure && `${figure.value}\u00a0${figure.unit}`;
}
