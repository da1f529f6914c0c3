import {
  BREAKFAST_GRAMS_PER_KG,
  LOADING_GRAMS_PER_KG,
  needsCarbLoading,
  scaleBand,
  type Band,
  type FuelPlan,
} from '@taperline/domain/nutrition';
import { convertToStored } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure, ListRow, RowGroup } from '@/components/common';
import { useUnits } from '@/i18n/units';

/** Shows grams for `weightKg`, or grams per unit of weight when it is unknown. */
function CarbRange({
  gramsPerKg,
  weightKg,
}: {
  gramsPerKg: Band;
  weightKg: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const { system, formatNumber, getSymbol } = useUnits();
  const { min, max } = scaleBand(gramsPerKg, weightKg ?? convertToStored('weight', 1, system));
  const decimals = weightKg === null ? 1 : 0;
  const grams = t('nutrition.units.grams');
  return (
    <Figure
      variant="section"
      value={`${formatNumber(min, decimals)}–${formatNumber(max, decimals)}`}
      unit={weightKg === null ? `${grams}/${getSymbol('weight')}` : grams}
    />
  );
}

export function PreRaceCard({ plan }: { plan: FuelPlan }): ReactNode {
  const { t } = useTranslation();
  const { durationMin, weightKg } = plan.fields;
  return (
    <RowGroup title={t('nutrition.preRace.title')}>
      {needsCarbLoading(durationMin) && (
        <ListRow
          title={t('nutrition.preRace.loading')}
          hint={t('nutrition.preRace.loadingHint')}
          trailing={<CarbRange gramsPerKg={LOADING_GRAMS_PER_KG} weightKg={weightKg} />}
        />
      )}
      <ListRow
        title={t('nutrition.preRace.breakfast')}
        hint={t('nutrition.preRace.breakfastHint')}
        trailing={<CarbRange gramsPerKg={BREAKFAST_GRAMS_PER_KG} weightKg={weightKg} />}
      />
    </RowGroup>
  );
}
