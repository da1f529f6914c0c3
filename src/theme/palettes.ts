import type { ActivitySport, Phase } from '@taperline/domain/records';

export interface Palette {
  brand: string;
  onBrand: string;
  brandText: string;
  brandStroke: string;
  page: string;
  card: string;
  input: string;
  track: string;
  /** The selected segment of a segmented control. */
  raised: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  cardBorder: string;
  divider: string;
  inputBorder: string;
  success: string;
  warning: string;
  error: string;
  scrim: string;
  route: string;
  routeFinish: string;
  markerRing: string;
  zones: readonly [string, string, string, string, string];
  sports: Record<ActivitySport, string>;
  phases: Record<Phase, string>;
}

const SHARED_COLORS = {
  brand: '#FF7A33',
  onBrand: '#111111',
  scrim: '#00000080',
  routeFinish: '#EF4444',
  markerRing: '#FFFFFF',
};

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  brandText: '#B63F00',
  brandStroke: '#F55500',
  page: '#FAFAFA',
  card: '#FFFFFF',
  input: '#F1F1F1',
  track: '#E5E5E5',
  raised: '#FFFFFF',
  text: '#111111',
  textSecondary: '#636363',
  textMuted: '#6E6E6E',
  cardBorder: '#E5E5E5',
  divider: '#F1F1F1',
  inputBorder: '#8B8B8B',
  success: '#0A7552',
  warning: '#945900',
  error: '#CD1212',
  route: '#F55500',
  zones: ['#64748B', '#3B82F6', '#059669', '#CC8500', '#DC2626'],
  sports: {
    swim: '#0E7490',
    bike: '#774BF7',
    run: '#F55500',
    strength: '#64748B',
    other: '#636363',
  },
  phases: { base: '#0769E3', build: '#774BF7', peak: '#F55500', taper: '#059669' },
};

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  brandText: '#FF7A33',
  brandStroke: '#FF7A33',
  page: '#050505',
  card: '#121212',
  input: '#1E1E1E',
  track: '#1E1E1E',
  raised: '#363636',
  text: '#F5F5F5',
  textSecondary: '#A3A3A3',
  textMuted: '#858585',
  cardBorder: '#2A2A2A',
  divider: '#1E1E1E',
  inputBorder: '#616161',
  success: '#34D399',
  warning: '#FFB84D',
  error: '#F87171',
  route: '#FFD600',
  zones: ['#94A3B8', '#60A5FA', '#34D399', '#FBBF24', '#F87171'],
  sports: {
    swim: '#22D3EE',
    bike: '#A78BFA',
    run: '#FF7A33',
    strength: '#94A3B8',
    other: '#A3A3A3',
  },
  phases: { base: '#60A5FA', build: '#A78BFA', peak: '#FF7A33', taper: '#34D399' },
};

/** Returns `color` (`#RRGGBB`) with `opacity` (0 to 1). */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns the colour of `zoneIndex`, 1 to 5. */
export function getZoneColor(colors: Palette, zoneIndex: number): string {
  return colors.zones[zoneIndex - 1] ?? colors.textMuted;
}
