import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TextBox, type TextBoxProps } from './TextBox';
import { useFieldRange, useFormField, type FieldProps } from './useFormField';
import { useTypedInput } from './useTypedInput';

/** The decimal pad has no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export type NumericFieldProps = FieldProps &
  Pick<TextBoxProps, 'placeholder' | 'autoFocus' | 'editable' | 'unit' | 'onSubmitEditing'>;

/** Converts between a field's text and its stored number. */
export interface NumberCodec {
  /** Returns every value that `text` can mean. */
  parseText: (text: string) => number[];
  formatValue: (value: number) => string;
  /** Formats a limit of the field's range, if not as `formatValue` does. */
  formatLimit?: (value: number, roundInward: (value: number) => number) => string;
  /** Returns true when `text` means its first value even though a second is in range. */
  isUnambiguous?: (text: string) => boolean;
  malformedMessage: string;
}

interface TypedInput {
  text: string;
  unit: string | undefined;
  value: number | null;
  error?: string;
}

/** The base of the number, duration and pace fields. Unparsable text sets the value to NaN. */
export function NumericField({
  name,
  codec,
  ...props
}: NumericFieldProps & { codec: NumberCodec }): ReactNode {
  const { t } = useTranslation();
  const field = useFormField<number | null | undefined>(name);
  const { min, max, isInteger } = useFieldRange(name);
  const value = field.value ?? null;
  const [typedInput, setTypedInput] = useTypedInput<TypedInput>(value);
  const input = typedInput?.unit === props.unit ? typedInput : null;

  function interpretText(text: string): Pick<TypedInput, 'value' | 'error'> {
    if (text.trim() === '') return { value: null };
    const candidates = codec.parseText(text);
    const [first = candidates[0], second] = candidates.filter(
      (candidate) =>
        candidate >= min && candidate <= max && (!isInteger || Number.isInteger(candidate)),
    );
    if (first === undefined) return { value: NaN, error: codec.malformedMessage };
    if (second === undefined || codec.isUnambiguous?.(text)) return { value: first };
    const meanings = { first: codec.formatValue(first), second: codec.formatValue(second) };
    return { value: NaN, error: t('forms.errors.ambiguous', meanings) };
  }

  function handleChange(text: string): void {
    const result = interpretText(text);
    setTypedInput({ text, unit: props.unit, ...result });
    field.setValue(result.value);
  }

  function handleBlur(): void {
    if (!input?.error) setTypedInput(null);
    field.markTouched();
  }

  function describeError(schemaError: string): string {
    if (value !== null && (value < min || value > max)) {
      const formatLimit: NumberCodec['formatLimit'] = codec.formatLimit ?? codec.formatValue;
      return t('forms.errors.range', {
        min: formatLimit(min, Math.ceil),
        max: formatLimit(max, Math.floor),
      });
    }
    return input?.error ?? schemaError;
  }

  const formattedValue = value === null || Number.isNaN(value) ? '' : codec.formatValue(value);
  // A time typed without colons shows how it is read, in place of the unit.
  const hasPreview = input && formattedValue.includes(':') && !input.text.includes(':');
  return (
    <TextBox
      keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      autoCorrect={false}
      value={input?.text ?? formattedValue}
      error={field.error && describeError(field.error)}
      onChangeText={handleChange}
      onBlur={handleBlur}
      {...props}
      unit={hasPreview ? `= ${formattedValue}` : props.unit}
    />
  );
}
