import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, type TextProps } from '@/components/common';
import { SPACE } from '@/theme';
import type { AxisTick } from './axes';
import { useChartScales } from './scales';

export const LABEL_HEIGHT = 18;
const LABEL_WIDTH = 150;
/** The approximate width of one character of the `micro` text variant. */
const CHARACTER_WIDTH = 6;

function LabelText({ isEmphasized, ...props }: TextProps & { isEmphasized?: boolean }): ReactNode {
  return (
    <Text
      variant="micro"
      tone={isEmphasized ? 'default' : 'muted'}
      weight={isEmphasized ? 700 : 400}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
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
  const { scaleX, scaleY, right, bottom } = useChartScales();
  const center = scaleX(x);
  const halfWidth = (text.length * CHARACTER_WIDTH) / 2;

  function getAlignment(): ViewStyle {
    if (center + halfWidth > right) return { right: 0, alignItems: 'flex-end' };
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
