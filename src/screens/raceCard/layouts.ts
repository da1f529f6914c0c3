export const CARD_LAYOUT_NAMES = ['crew', 'topTube', 'wrist'] as const;
export type CardLayoutName = (typeof CARD_LAYOUT_NAMES)[number];

export interface CardLayout {
  maxWidth: number;
  showsTimeOfDay: boolean;
  showsDrinks: boolean;
}

export const CARD_LAYOUTS: Record<CardLayoutName, CardLayout> = {
  crew: { maxWidth: 420, showsTimeOfDay: true, showsDrinks: true },
  topTube: { maxWidth: 230, showsTimeOfDay: false, showsDrinks: true },
  wrist: { maxWidth: 196, showsTimeOfDay: false, showsDrinks: false },
};
