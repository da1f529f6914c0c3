import {
  listCaffeineWarnings,
  listTargetWarnings,
  MAX_CAFFEINE_DOSE_MG,
  type FuelPlan,
  type FuelWarning,
} from '@taperline/domain/nutrition';
import { formatHoursAndMinutes, type UnitFormatter } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { i18n } from '@/i18n';
import { useUnits } from '@/i18n/units';
import { formatNutrientAmount } from './formatting';

function describeWarning(warning: FuelWarning, units: UnitFormatter): string {
  switch (warning.code) {
    case 'caffeineOverCap':
      return i18n.t('nutrition.warnings.caffeineOverCap', {
        total: units.formatNumber(warning.totalMg),
        cap: warning.capMg,
      });
    case 'caffeineDoseTooHigh':
      return i18n.t('nutrition.warnings.caffeineDoseTooHigh', {
        dose: units.formatNumber(warning.doseMg),
        time: formatHoursAndMinutes(warning.minute),
        max: MAX_CAFFEINE_DOSE_MG,
      });
    default:
      return i18n.t(`nutrition.warnings.${warning.code}`, {
        nutrient: i18n.t(`nutrition.nutrients.${warning.nutrient}`),
        amount: formatNutrientAmount(warning.nutrient, warning.difference, units),
        remedy: i18n.t(`nutrition.warnings.remedies.${warning.nutrient}`),
      });
  }
}

function WarningNotice({
  warnings,
  tone,
}: {
  warnings: FuelWarning[];
  tone: 'error' | 'warning';
}): ReactNode {
  const units = useUnits();
  const lines = warnings.map((warning) => describeWarning(warning, units));
  return lines.length > 0 && <Notice tone={tone} message={lines.join('\n')} />;
}

export function CaffeineWarnings({ plan }: { plan: FuelPlan }): ReactNode {
  return <WarningNotice tone="error" warnings={listCaffeineWarnings(plan)} />;
}

export function FuelWarnings({ plan }: { plan: FuelPlan }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <CaffeineWarnings plan={plan} />
      <WarningNotice tone="warning" warnings={listTargetWarnings(plan)} />
      {plan.carbShortfallG > 0 && (
        <Notice
          icon="swim"
          message={t('nutrition.warnings.swimShortfall', { grams: plan.carbShortfallG })}
        />
      )}
    </>
  );
}
