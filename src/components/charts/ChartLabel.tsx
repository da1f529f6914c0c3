import { clampValue } from '@taperline/domain/math';
import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, type TextProps } from '@/components/common';
import { SPACE } from '@/theme';
import type { AxisTick, LabelRange } from './axes';
import { useChartScales } from './scales';

export const LABEL_HEIGHT = 18;
export const LABEL_GAP = 6;
const LABEL_WIDTH = 150;
const LINE_HEIGHT = 14;
const MAX_FONT_SCALE = 1.2;

/** Returns the approximate width of `character` in the `micro` text variant. */
function estimateCharacterWidth(character: string): number {
  if (/[\s.,:1fijlrt]/.test(character)) return 4;
  return /[MWmw]/.test(character) ? 10 : 7;
}

export function estimateLabelWidth(text: string): number {
  return sum(text, estimateCharacterWidth) * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
}

/** Returns the range of a `ChartLabel` centred on `center`, with half a gap on each side. */
export function getHorizontalLabelRange(
  text: string,
  center: number,
  chartWidth: number,
): LabelRange {
  const width = estimateLabelWidth(text);
  const start = clampValue(center - width / 2, 0, chartWidth - width);
  return [start - LABEL_GAP / 2, start + width + LABEL_GAP / 2];
}

export function getVerticalLabelRange(center: number): LabelRange {
  return [center - LINE_HEIGHT / 2, center + LINE_HEIGHT / 2];
}

function LabelText({ isEmphasized, ...props }: TextProps & { isEmphasized?: boolean }): ReactNode {
  return (
    <Text
      variant="micro"
      tone={isEmphasized ? 'default' : 'muted'}
      weight={isEmphasized ? 700 : 400}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}

interface ChartLabelProps extends Pick<TextProps, 'tone'> {
  text: string;
  x: number;
  /** The label is drawn above this value. Without it, the label is drawn below the plot area. */
  y?: number;
  isEmphasized?: boolean;
}

/** Text centred on `x` and kept inside the chart. It belongs in a `ChartFrame`'s `overlay`. */
export function ChartLabel({ text, x, y, ...textProps }: ChartLabelProps): ReactNode {
  const { scaleX, scaleY, width, bottom } = useChartScales();
  const center = scaleX(x);
  const halfWidth = estimateLabelWidth(text) / 2;

  function getAlignment(): ViewStyle {
    if (center + halfWidth > width) return { right: 0, alignItems: 'flex-end' };
    if (center < halfWidth) return { left: 0, alignItems: 'flex-start' };
    return { left: center - LABEL_WIDTH / 2, alignItems: 'center' };
  }

  const top = y === undefined ? bottom + SPACE.xs : scaleY(y) - LABEL_HEIGHT;
  return (
    <View style={[styles.label, { top, width: LABEL_WIDTH }, getAlignment()]}>
      <LabelText {...textProps}>{text}</LabelText>
    </View>
  );
}

export function ValueAxisLabel({ value, label, isEmphasized }: AxisTick): ReactNode {
  const { scaleY } = useChartScales();
  return (
    <View style={[styles.label, { left: 0, top: scaleY(value) - LABEL_HEIGHT / 2 }]}>
      <LabelText isEmphasized={isEmphasized}>{label}</LabelText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
});
