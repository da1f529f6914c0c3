import { SINGLE_SUGAR_LIMIT, type FuelPlan } from '@taperline/domain/nutrition';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, FigureRow, Row, Text, TextButton } from '@/components/common';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { SPACE } from '@/theme';
import { formatNutrientValue, getNutrientUnit } from './formatting';

const RATE_NAMES = ['carbG', 'fluidMl', 'sodiumMg'] as const;

export function TargetsCard({ plan, onEdit }: { plan: FuelPlan; onEdit?: () => void }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { durationMin, intensity, weightKg, sweat } = plan.fields;

  const settings = joinFacts(
    formatMinutes(durationMin),
    t(`nutrition.intensities.${intensity}`),
    weightKg !== null && units.formatQuantity('weight', weightKg),
    t('nutrition.targets.sweat', { level: t(`nutrition.sweatLevels.${sweat}`) }),
  );
  const figures = RATE_NAMES.map((nutrient) => ({
    label: t(`nutrition.targets.${nutrient}`),
    value: formatNutrientValue(nutrient, plan.rates[nutrient], units),
    unit: t('nutrition.units.perHour', { unit: getNutrientUnit(nutrient, units) }),
  }));
  const advice = [
    t('nutrition.advice.thirst'),
    plan.needsMixedSugars && t('nutrition.advice.mixedSugars', { rate: SINGLE_SUGAR_LIMIT }),
  ];

  return (
    <Card>
      <Row gap="sm" style={styles.header}>
        <Text variant="caption" tone="secondary" style={styles.settings}>
          {settings}
        </Text>
        {onEdit && <TextButton label={t('common.actions.edit')} onPress={onEdit} />}
      </Row>
      <FigureRow variant="figure" figures={figures} />
      <Text variant="micro" tone="secondary" align="center">
        {advice.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -SPACE.md },
  settings: { flex: 1, paddingVertical: SPACE.md },
});
