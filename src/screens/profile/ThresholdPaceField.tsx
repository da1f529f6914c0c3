import type { PaceQuantity } from '@taperline/domain/units';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, TextButton } from '@/components/common';
import { QuantityField, useFormField } from '@/components/forms';
import type { CalculatorProps } from './thresholdCalculators';

interface ThresholdPaceFieldProps {
  name: string;
  label: string;
  quantity: PaceQuantity;
  calculatorLabel: string;
  Calculator: ComponentType<CalculatorProps>;
}

/** A pace field with a calculator that fills it in. */
export function ThresholdPaceField({
  calculatorLabel,
  Calculator,
  ...field
}: ThresholdPaceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormField<number>(field.name);
  const [isCalculating, setIsCalculating] = useState(false);

  function applyResult(paceSecPerKm: number): void {
    setValue(paceSecPerKm);
    setIsCalculating(false);
  }

  return (
    <Column>
      <QuantityField {...field} placeholder={t('forms.placeholders.minutes')} />
      <Row>
        <TextButton
          icon="calculator-outline"
          label={calculatorLabel}
          onPress={() => setIsCalculating(true)}
        />
      </Row>
      {isCalculating && (
        <Calculator onResult={applyResult} onClose={() => setIsCalculating(false)} />
      )}
    </Column>
  );
}
