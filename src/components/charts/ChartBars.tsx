import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { useChartScales } from './scales';

const BAR_WIDTH_FRACTION = 0.76;
const MAX_BAR_GAP = 6;
const MAX_CORNER_RADIUS = 4;
/** Keeps a bar on the baseline visible. */
const MIN_BAR_HEIGHT = 2;

export interface ChartBar {
  /** The centre of the bar. */
  x: number;
  y: number;
  color: string;
  /** The x range that the bar occupies, with its gap. It defaults to 1. */
  span?: number;
  isOutlined?: boolean;
}

interface ChartBarsProps {
  bars: readonly ChartBar[];
  /** The y value from which the bars diverge. It defaults to the bottom of the plot area. */
  baseline?: number;
}

export function ChartBars({ bars, baseline }: ChartBarsProps): ReactNode {
  const { scaleX, scaleY, bottom } = useChartScales();
  const baselineY = baseline === undefined ? bottom : scaleY(baseline);

  return bars.map(({ x, y, color, span = 1, isOutlined }, index) => {
    const spanWidth = scaleX(x + span / 2) - scaleX(x - span / 2);
    const width = Math.max(spanWidth * BAR_WIDTH_FRACTION, spanWidth - MAX_BAR_GAP);
    const height = Math.max(Math.abs(scaleY(y) - baselineY), MIN_BAR_HEIGHT);
    return (
      <Rect
        key={index}
        x={scaleX(x) - width / 2}
        y={scaleY(y) > baselineY ? baselineY : baselineY - height}
        width={width}
        height={height}
        rx={Math.min(width / 3, MAX_CORNER_RADIUS)}
        fill={color}
        fillOpacity={isOutlined ? 0.15 : 1}
        stroke={isOutlined ? color : undefined}
      />
    );
  });
}
