export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  badge: 6,
  thumbnail: 10,
  input: 14,
  card: 18,
  sheet: 24,
  round: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
