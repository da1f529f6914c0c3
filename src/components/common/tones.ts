import type { Palette } from '@/theme';

const COLOR_NAMES_BY_TONE = {
  default: 'text',
  secondary: 'textSecondary',
  muted: 'textMuted',
  brand: 'brandText',
  onBrand: 'onBrand',
  success: 'success',
  warning: 'warning',
  error: 'error',
} as const;

export type Tone = keyof typeof COLOR_NAMES_BY_TONE;

export function getToneColor(colors: Palette, tone: Tone): string {
  return colors[COLOR_NAMES_BY_TONE[tone]];
}
