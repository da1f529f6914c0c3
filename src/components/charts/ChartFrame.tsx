import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SPACE, useTheme } from '@/theme';
import { omitOverlappingTicks, type Axis } from './axes';
import {
  ChartLabel,
  estimateLabelWidth,
  getHorizontalLabelRange,
  getVerticalLabelRange,
  LABEL_GAP,
  LABEL_HEIGHT,
  ValueAxisLabel,
} from './ChartLabel';
import { ChartScalesContext } from './scales';
import { ScrubArea } from './ScrubArea';
import { useMeasuredWidth } from './useMeasuredWidth';

/** Keeps a stroke on the edge of an unlabelled plot area from being clipped. */
const STROKE_INSET = 2;

export interface ChartFrameProps {
  /** The accessible name. It should state what the chart shows, with its main figures. */
  label: string;
  height: number;
  xAxis: Axis;
  /** Each of its ticks has a grid line. */
  yAxis: Axis;
  /** Space around the plot area in dp, to align stacked charts or fit labels above the marks. */
  insets?: { left?: number; top?: number; right?: number };
  /** Called with the x value under the finger, on a tap and during a horizontal drag. */
  onScrub?: (x: number) => void;
  /** Called when the touch turns out to be a scroll of the page. */
  onScrubCancel?: () => void;
  /** `ChartLabel`s or other native views, drawn above the marks. */
  overlay?: ReactNode;
  /** SVG marks, which get their scales from `useChartScales`. */
  children: ReactNode;
}

function getValueAxisWidth({ ticks = [] }: Axis): number {
  return Math.max(0, ...ticks.map(({ label }) => estimateLabelWidth(label) + LABEL_GAP));
}

/** Fills its parent's width and draws the grid lines and axis labels around its marks. */
export function ChartFrame({
  label,
  height,
  xAxis,
  yAxis,
  insets,
  onScrub,
  onScrubCancel,
  overlay,
  children,
}: ChartFrameProps): ReactNode {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();

  const verticalInset = yAxis.ticks ? LABEL_HEIGHT / 2 : STROKE_INSET;
  const left = insets?.left ?? getValueAxisWidth(yAxis);
  const right = width - (insets?.right ?? 0);
  const top = insets?.top ?? verticalInset;
  const bottom = height - (xAxis.ticks ? LABEL_HEIGHT + SPACE.xs : verticalInset);
  const scaleX = scaleLinear(xAxis.domain, [left, right]).clamp(true);
  const scaleY = scaleLinear(yAxis.domain, [bottom, top]).clamp(true);
  const xTicks = omitOverlappingTicks(xAxis, (tick) =>
    getHorizontalLabelRange(tick.label, scaleX(tick.value), width),
  );
  const yTicks = omitOverlappingTicks(yAxis, (tick) => getVerticalLabelRange(scaleY(tick.value)));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={onLayout}
      onResponderTerminate={onScrubCancel}
    >
      {width > 0 && (
        <ChartScalesContext value={{ scaleX, scaleY, width, left, right, top, bottom }}>
          <View style={styles.canvas}>
            <Svg width={width} height={height}>
              {yTicks.map(({ value, isEmphasized }) => (
                <Line
                  key={value}
                  x1={left}
                  x2={right}
                  y1={scaleY(value)}
                  y2={scaleY(value)}
                  stroke={isEmphasized ? colors.inputBorder : colors.cardBorder}
                />
              ))}
              {children}
            </Svg>
            {yTicks.map((tick) => (
              <ValueAxisLabel key={tick.value} {...tick} />
            ))}
            {xTicks.map((tick) => (
              <ChartLabel
                key={tick.value}
                x={tick.value}
                text={tick.label}
                isEmphasized={tick.isEmphasized}
              />
            ))}
            {overlay}
          </View>
          {onScrub && <ScrubArea onScrub={(offsetX) => onScrub(scaleX.invert(offsetX))} />}
        </ChartScalesContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
