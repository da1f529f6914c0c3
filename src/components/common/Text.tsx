import type { ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS, useTheme, type FontWeight, type TextVariant } from '@/theme';
import { getToneColor, type Tone } from './tones';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A theme colour that no tone covers, such as a phase's. */
  color?: string;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for figures in columns or that change in place. */
  isTabular?: boolean;
}

const DISPLAY_VARIANTS: readonly TextVariant[] = ['hero', 'display', 'headline', 'figure'];

/** iOS shrinks the font to 4 points when rounding makes the view shorter than a fixed line height. */
const FITTED_TEXT_STYLE = Platform.select<TextStyle>({ ios: { lineHeight: undefined } });

export function Text({
  variant = 'body',
  tone = 'default',
  color,
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.15 : 1.6}
      style={[
        TEXT_VARIANTS[variant],
        { color: color ?? getToneColor(colors, tone), textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        props.adjustsFontSizeToFit && FITTED_TEXT_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
