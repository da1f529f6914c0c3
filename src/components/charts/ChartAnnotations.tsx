import type { ReactNode } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import { useChartScales } from './scales';

/** A tinted range of x values over the full height of the plot area. */
export function ChartBand({
  from,
  to,
  color,
}: {
  from: number;
  to: number;
  color?: string;
}): ReactNode {
  const { colors } = useTheme();
  const { scaleX, top, bottom } = useChartScales();
  return (
    <Rect
      x={scaleX(from)}
      y={top}
      width={scaleX(to) - scaleX(from)}
      height={bottom - top}
      rx={4}
      fill={color ?? colors.text}
      fillOpacity={0.1}
    />
  );
}

/** A vertical line at `x`, from the top of the plot area down to `y` or to its bottom. */
export function ChartRule({ x, y }: { x: number; y?: number }): ReactNode {
  const { colors } = useTheme();
  const { scaleX, scaleY, top, bottom } = useChartScales();
  const end = y === undefined ? bottom : scaleY(y);
  return <Line x1={scaleX(x)} x2={scaleX(x)} y1={top} y2={end} stroke={colors.textMuted} />;
}

export function ChartDot({ x, y, color }: { x: number; y: number; color?: string }): ReactNode {
  const { colors } = useTheme();
  const { scaleX, scaleY } = useChartScales();
  return (
    <Circle
      cx={scaleX(x)}
      cy={scaleY(y)}
      r={4}
      fill={color ?? colors.text}
      stroke={colors.card}
      strokeWidth={1.5}
    />
  );
}
