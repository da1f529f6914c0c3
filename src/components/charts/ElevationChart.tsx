import { convertToDisplay } from '@taperline/domain/units';
import { extent } from 'd3-array';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@/i18n/units';
import { useTheme } from '@/theme';
import { buildSpanAxis, buildValueAxis } from './axes';
import { ChartDot } from './ChartAnnotations';
import { ChartFrame } from './ChartFrame';
import { ChartLine } from './ChartLine';

/** Keeps the small undulations of a flat course from looking like hills. */
const MIN_ELEVATION_SPAN_M = 60;
const ELEVATION_LABEL_WIDTH = 38;

interface ElevationPoint {
  km: number;
  eleM: number;
}

interface ElevationChartProps {
  points: readonly ElevationPoint[];
  height?: number;
  color?: string;
  /** Dots on the profile, such as checkpoints. */
  markers?: readonly ElevationPoint[];
}

/** A course's elevation profile in the athlete's units. */
export function ElevationChart({
  points,
  height = 130,
  color,
  markers = [],
}: ElevationChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { system, formatNumber, formatQuantity } = useUnits();

  const { convertPoint, series, xAxis, yAxis, label } = useMemo(() => {
    const convertElevation = (eleM: number): number => convertToDisplay('elevation', eleM, system);
    const convertPoint = ({ km, eleM }: ElevationPoint): { x: number; y: number } => ({
      x: convertToDisplay('distance', km, system),
      y: convertElevation(eleM),
    });
    const totalKm = points.at(-1)?.km ?? 0;
    const [lowestM = 0, highestM = 0] = extent(points, ({ eleM }) => eleM);
    return {
      convertPoint,
      series: points.map(convertPoint),
      xAxis: buildSpanAxis(
        convertToDisplay('distance', totalKm, system),
        (value) => formatNumber(value, 2),
        formatQuantity('distance', totalKm),
      ),
      yAxis: buildValueAxis([lowestM, highestM].map(convertElevation), formatNumber, {
        minSpan: convertElevation(MIN_ELEVATION_SPAN_M),
      }),
      label: t('charts.elevation', {
        distance: formatQuantity('distance', totalKm),
        lowest: formatQuantity('elevation', lowestM),
        highest: formatQuantity('elevation', highestM),
      }),
    };
  }, [points, system, formatNumber, formatQuantity, t]);

  return (
    <ChartFrame
      label={label}
      height={height}
      xAxis={xAxis}
      yAxis={yAxis}
      insets={{ left: ELEVATION_LABEL_WIDTH }}
    >
      <ChartLine points={series} color={color ?? colors.brandStroke} />
      {markers.map((marker, index) => (
        <ChartDot key={index} {...convertPoint(marker)} />
      ))}
    </ChartFrame>
  );
}
