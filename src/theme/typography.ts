import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Inter_900Black,
};

/** One family per weight. Android falls back to the system font when `fontWeight` is also set. */
export const FONT_FAMILIES = {
  400: 'Inter_400Regular',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
  900: 'Inter_900Black',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

function defineTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing = 0,
): TextStyle {
  return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight], letterSpacing };
}

export const TEXT_VARIANTS = {
  hero: defineTextStyle(56, 62, 900, -2.4),
  display: defineTextStyle(34, 40, 900, -1.2),
  headline: defineTextStyle(28, 34, 900, -0.9),
  figure: defineTextStyle(24, 30, 800, -0.6),
  title: defineTextStyle(20, 26, 800, -0.4),
  section: defineTextStyle(17, 22, 800, -0.3),
  lead: defineTextStyle(17, 24, 400, -0.2),
  strong: defineTextStyle(15, 20, 700, -0.1),
  body: defineTextStyle(15, 21, 400, -0.1),
  label: defineTextStyle(13, 18, 600),
  eyebrow: { ...defineTextStyle(13, 18, 700, 0.6), textTransform: 'uppercase' },
  caption: defineTextStyle(13, 18, 400),
  micro: defineTextStyle(11, 14, 400),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
