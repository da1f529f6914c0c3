import { parseTimeOfDay } from '@taperline/domain/units';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextBox } from './TextBox';
import { useFormField, type FieldProps } from './useFormField';

/** Holds `HH:mm`, null when empty, or the typed text when malformed, which the schema rejects. */
export function TimeOfDayField({ name, ...props }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const field = useFormField<string | null>(name);
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChange(text: string): void {
    setTypedText(text);
    field.setValue(parseTimeOfDay(text) ?? (text.trim() || null));
  }

  function handleBlur(): void {
    setTypedText(null);
    field.markTouched();
  }

  return (
    <TextBox
      icon="time-outline"
      keyboardType="decimal-pad"
      placeholder={t('forms.placeholders.timeOfDay')}
      value={typedText ?? field.value ?? ''}
      error={field.error && t('forms.errors.timeOfDay')}
      onChangeText={handleChange}
      onBlur={handleBlur}
      {...props}
    />
  );
}
