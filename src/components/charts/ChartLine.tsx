import { area, line } from 'd3-shape';
import { useMemo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { downsampleSeries, type ChartPoint } from './downsample';
import { useChartScales } from './scales';

const MAX_POINT_COUNT = 360;
const FILL_OPACITY = 0.19;

interface ChartLineProps {
  /** In ascending order of `x`. Memoize a long series, as it is downsampled when it changes. */
  points: readonly ChartPoint[];
  color: string;
  hasFill?: boolean;
  isDashed?: boolean;
}

/** A line over a flat fill, with a gap wherever `y` is null. */
export function ChartLine({ points, color, hasFill = true, isDashed }: ChartLineProps): ReactNode {
  const { scaleX, scaleY, bottom } = useChartScales();
  const drawnPoints = useMemo(() => downsampleSeries(points, MAX_POINT_COUNT), [points]);

  const getX = ({ x }: ChartPoint): number => scaleX(x);
  const getY = ({ y }: ChartPoint): number => scaleY(y ?? 0);
  const hasValue = ({ y }: ChartPoint): boolean => y !== null;
  const buildLinePath = line(getX, getY).defined(hasValue);
  const buildAreaPath = area(getX, bottom, getY).defined(hasValue);

  return (
    <>
      {hasFill && (
        <Path d={buildAreaPath(drawnPoints) ?? ''} fill={color} fillOpacity={FILL_OPACITY} />
      )}
      <Path
        d={buildLinePath(drawnPoints) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '2 5' : undefined}
      />
    </>
  );
}
