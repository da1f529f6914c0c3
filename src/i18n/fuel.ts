import { WATER_PRODUCT_ID, type ProductCount } from '@taperline/domain/nutrition';
import type { UnitFormatter } from '@taperline/domain/units';
import { i18n } from './index';

/** Formats servings as `Energy gel × 2, Salt capsule, Water 400 ml`. */
export function formatProductCounts(counts: readonly ProductCount[], units: UnitFormatter): string {
  return counts
    .map(({ product: { id, name, fluidMl }, count }) => {
      if (id === WATER_PRODUCT_ID)
        return i18n.t('nutrition.productVolume', {
          name,
          ...units.formatParts('fluid', fluidMl * count),
        });
      return count === 1 ? name : i18n.t('nutrition.productCount', { name, count });
    })
    .join(', ');
}
