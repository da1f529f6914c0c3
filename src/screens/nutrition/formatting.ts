import { NUTRIENT_NAMES, type NutrientName } from '@taperline/domain/nutrition';
import type { Nutrients } from '@taperline/domain/records';
import type { UnitFormatter } from '@taperline/domain/units';
import { i18n } from '@/i18n';
import type { Palette } from '@/theme';

export function getNutrientUnit(nutrient: NutrientName, units: UnitFormatter): string {
  if (nutrient === 'fluidMl') return units.getSymbol('fluid');
  return i18n.t(nutrient === 'carbG' ? 'nutrition.units.grams' : 'nutrition.units.milligrams');
}

export function formatNutrientValue(
  nutrient: NutrientName,
  amount: number,
  units: UnitFormatter,
): string {
  return nutrient === 'fluidMl' ? units.formatValue('fluid', amount) : units.formatNumber(amount);
}

export function formatNutrientAmount(
  nutrient: NutrientName,
  amount: number,
  units: UnitFormatter,
): string {
  return `${formatNutrientValue(nutrient, amount, units)}\u00A0${getNutrientUnit(nutrient, units)}`;
}

/** Lists what `serving` holds of `nutrients`, such as `25 g carbs · 50 mg sodium`. */
export function describeServing(
  serving: Nutrients,
  units: UnitFormatter,
  nutrients: readonly NutrientName[] = NUTRIENT_NAMES,
): string {
  return nutrients
    .filter((nutrient) => serving[nutrient] > 0)
    .map((nutrient) =>
      i18n.t(`nutrition.amounts.${nutrient}`, {
        amount: formatNutrientAmount(nutrient, serving[nutrient], units),
      }),
    )
    .join(' · ');
}

export function getNutrientColor(colors: Palette, nutrient: NutrientName): string {
  const colorsByNutrient = {
    carbG: colors.brandStroke,
    fluidMl: colors.sports.swim,
    sodiumMg: colors.sports.strength,
    caffeineMg: colors.sports.bike,
  };
  return colorsByNutrient[nutrient];
}
