import { NUTRIENT_NAMES, type FuelPlan, type NutrientName } from '@taperline/domain/nutrition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, CardHeader, Column, Figure, ProgressBar, Row, Text } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { useTheme } from '@/theme';
import { formatNutrientValue, getNutrientColor, getNutrientUnit } from '../formatting';

function NutrientTotal({ plan, nutrient }: { plan: FuelPlan; nutrient: NutrientName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const label = t('nutrition.schedule.totalLabel', {
    nutrient: t(`nutrition.nutrients.${nutrient}`),
    unit: getNutrientUnit(nutrient, units),
  });
  const fraction = plan.planned[nutrient] / plan.target[nutrient];
  return (
    <Column style={styles.total}>
      <Text variant="micro" tone="secondary">
        {label}
      </Text>
      <Figure
        variant="section"
        numberOfLines={2}
        value={formatNutrientValue(nutrient, plan.planned[nutrient], units)}
        unit={t('nutrition.schedule.ofTarget', {
          amount: formatNutrientValue(nutrient, plan.target[nutrient], units),
        })}
      />
      <ProgressBar label={label} fraction={fraction} color={getNutrientColor(colors, nutrient)} />
    </Column>
  );
}

export function TotalsCard({ plan }: { plan: FuelPlan }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('nutrition.schedule.totals')} />
      <Row wrap gap="md" align="flex-end">
        {NUTRIENT_NAMES.map((nutrient) => (
          <NutrientTotal key={nutrient} plan={plan} nutrient={nutrient} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, flexBasis: '40%', gap: 2 } });
