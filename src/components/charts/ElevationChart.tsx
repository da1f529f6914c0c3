import { convertToDisplay } from '@taperline/domain/units';
import { useMemo, type ReactNode } from 'react';
import { useUnits } from '@/i18n/units';
import { useTheme } from '@/theme';
import { buildSpanAxis } from './axes';
import { ChartDot } from './ChartAnnotations';
import { ChartFrame } from './ChartFrame';
import { ChartLine } from './ChartLine';
import { buildElevationPlot, type ElevationPoint } from './elevationPlot';

/** Keeps a marker at the finish from being clipped. */
const PLOT_INSETS = { right: 5 };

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
  const { colors } = useTheme();
  const units = useUnits();

  const { convertPoint, series, xAxis, yAxis, label } = useMemo(() => {
    const { system, formatNumber, formatQuantity } = units;
    const convertPoint = ({ km, eleM }: ElevationPoint): { x: number; y: number } => ({
      x: convertToDisplay('distance', km, system),
      y: convertToDisplay('elevation', eleM, system),
    });
    const totalKm = points.at(-1)?.km ?? 0;
    return {
      convertPoint,
      series: points.map(convertPoint),
      xAxis: buildSpanAxis(
        convertToDisplay('distance', totalKm, system),
        (value) => formatNumber(value, 2),
        formatQuantity('distance', totalKm),
      ),
      ...buildElevationPlot(points, units, formatNumber),
    };
  }, [points, units]);

  return (
    <ChartFrame label={label} height={height} xAxis={xAxis} yAxis={yAxis} insets={PLOT_INSETS}>
      <ChartLine points={series} color={color ?? colors.brandStroke} />
      {markers.map((marker, index) => (
        <ChartDot key={index} {...convertPoint(marker)} />
      ))}
    </ChartFrame>
  );
}
