import { convertToDisplay, type UnitFormatter } from '@taperline/domain/units';
import { extent } from 'd3-array';
import { i18n } from '@/i18n';
import { buildValueAxis, type Axis } from './axes';

/** Keeps the small undulations of a flat course from looking like hills. */
const MIN_ELEVATION_SPAN_M = 60;

export interface ElevationPoint {
  km: number;
  eleM: number;
}

/** Returns the vertical axis, in displayed units, and the accessible name of a profile's chart. */
export function buildElevationPlot(
  points: readonly ElevationPoint[],
  units: UnitFormatter,
  formatTick: (value: number) => string,
): { yAxis: Axis; label: string } {
  const convertElevation = (eleM: number): number =>
    convertToDisplay('elevation', eleM, units.system);
  const [lowestM = 0, highestM = 0] = extent(points, ({ eleM }) => eleM);
  return {
    yAxis: buildValueAxis([lowestM, highestM].map(convertElevation), formatTick, {
      minSpan: convertElevation(MIN_ELEVATION_SPAN_M),
    }),
    label: i18n.t('charts.elevation', {
      distance: units.formatQuantity('distance', points.at(-1)?.km ?? 0),
      lowest: units.formatQuantity('elevation', lowestM),
      highest: units.formatQuantity('elevation', highestM),
    }),
  };
}
