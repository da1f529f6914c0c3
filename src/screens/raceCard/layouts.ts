import type { TextVariant } from '@/theme';

export const CARD_LAYOUT_NAMES = ['crew', 'topTube', 'wrist'] as const;
export type CardLayoutName = (typeof CARD_LAYOUT_NAMES)[number];

export interface CardLayout {
  maxWidth: number;
  showsTimeOfDay: boolean;
  showsDrinks: boolean;
  fuelVariant: TextVariant;
}

export const CARD_LAYOUTS: Record<CardLayoutName, CardLayout> = {
  crew: { maxWidth: 420, showsTimeOfDay: true, showsDrinks: true, fuelVariant: 'label' },
  topTube: { maxWidth: 230, showsTimeOfDay: false, showsDrinks: true, fuelVariant: 'strong' },
  wrist: { maxWidth: 196, showsTimeOfDay: false, showsDrinks: false, fuelVariant: 'strong' },
};
