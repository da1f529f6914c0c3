import {
  convertToDisplay,
  formatClockTime,
  isPaceQuantity,
  parseDuration,
  parseNumber,
  parseQuantity,
  type DurationScale,
  type Quantity,
} from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@/i18n/units';
import { NumericField, type NumberCodec, type NumericFieldProps } from './NumericField';

const MAX_EDITED_DECIMALS = 3;
const MIN_ROUNDED_LIMIT = 10;
const ONE_DECIMAL_QUANTITIES: Quantity[] = ['weight', 'fluid', 'power', 'speed'];

/** Shortens a converted or computed value, such as 154.324 lb. A typed 70.25 keeps its digits. */
function roundConvertedValue(quantity: Quantity, displayValue: number): number {
  if (!ONE_DECIMAL_QUANTITIES.includes(quantity)) return displayValue;
  const roundValue = (decimals: number): number => Number(displayValue.toFixed(decimals));
  const hasAtMostTwoDecimals = roundValue(2) === roundValue(6);
  return hasAtMostTwoDecimals ? displayValue : roundValue(1);
}

function useDecimalCodec(): NumberCodec {
  const { t } = useTranslation();
  const { decimalSeparator } = useUnits();
  return {
    parseText: parseNumber,
    formatValue: (value) =>
      String(Number(value.toFixed(MAX_EDITED_DECIMALS))).replace('.', decimalSeparator),
    isUnambiguous: (text) => text.includes(decimalSeparator),
    malformedMessage: t('forms.errors.number'),
  };
}

/** A number that is the same in both unit systems. Its `unit` may be typed after it. */
export function NumberField(props: NumericFieldProps): ReactNode {
  const unit = props.unit?.toLowerCase() ?? '';
  const parseText = (text: string): number[] => parseNumber(text.toLowerCase().replace(unit, ''));
  return <NumericField codec={{ ...useDecimalCodec(), parseText }} {...props} />;
}

/** A distance, weight, pace or other quantity: typed in the athlete's units, held in stored ones. */
export function QuantityField({
  quantity,
  ...props
}: NumericFieldProps & { quantity: Quantity }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const decimalCodec = useDecimalCodec();
  const parseText = (text: string): number[] => parseQuantity(text, quantity, units.system);

  /** Shows a converted limit such as 66.139 lb as 67, or 193.1 s/mi as 3:14. */
  function formatLimit(value: number, roundInward: (value: number) => number): string {
    const limit = Number(
      convertToDisplay(quantity, value, units.system).toFixed(MAX_EDITED_DECIMALS),
    );
    if (isPaceQuantity(quantity)) return formatClockTime(roundInward(limit));
    return decimalCodec.formatValue(
      Math.abs(limit) < MIN_ROUNDED_LIMIT ? limit : roundInward(limit),
    );
  }

  const codec: NumberCodec = isPaceQuantity(quantity)
    ? {
        parseText,
        formatLimit,
        formatValue: (value) => units.formatValue(quantity, value),
        malformedMessage: t('forms.errors.minutes'),
      }
    : {
        ...decimalCodec,
        parseText,
        formatLimit,
        formatValue: (value) =>
          decimalCodec.formatValue(
            roundConvertedValue(quantity, convertToDisplay(quantity, value, units.system)),
          ),
      };
  return <NumericField codec={codec} unit={units.getSymbol(quantity)} {...props} />;
}

interface DurationFieldProps extends NumericFieldProps {
  /** With `hours`, give the schema a realistic range: it decides what `3:30` means. */
  scale: DurationScale;
  /** The unit of the form's value. */
  valueUnit?: 'sec' | 'min';
}

export function DurationField({
  scale,
  valueUnit = 'sec',
  ...props
}: DurationFieldProps): ReactNode {
  const { t } = useTranslation();
  const secPerUnit = valueUnit === 'min' ? 60 : 1;

  function formatValue(value: number): string {
    const totalSec = Math.round(value * secPerUnit);
    const text = formatClockTime(totalSec);
    return scale === 'hours' && totalSec < 3600 ? `0:${text.padStart(5, '0')}` : text;
  }

  const codec: NumberCodec = {
    parseText: (text) => parseDuration(text, scale).map((totalSec) => totalSec / secPerUnit),
    formatValue,
    malformedMessage: t(`forms.errors.${scale}`),
  };
  return <NumericField codec={codec} placeholder={t(`forms.placeholders.${scale}`)} {...props} />;
}
