import type { NutrientName } from '@taperline/domain/nutrition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common';
import { NumberField, QuantityField } from '@/components/forms';
import { useUnits } from '@/i18n/units';
import { getNutrientUnit } from './formatting';

function MassField({ name }: { name: NutrientName }): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberField
      fill
      name={name}
      label={t(`nutrition.nutrients.${name}`)}
      unit={getNutrientUnit(name, useUnits())}
    />
  );
}

export function NutrientFields({ hasCaffeine = true }: { hasCaffeine?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="md" align="flex-start">
        <MassField name="carbG" />
        <QuantityField
          fill
          name="fluidMl"
          quantity="fluid"
          label={t('nutrition.nutrients.fluidMl')}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <MassField name="sodiumMg" />
        {hasCaffeine && <MassField name="caffeineMg" />}
      </Row>
    </>
  );
}
