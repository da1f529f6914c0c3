import type { ReactNode } from 'react';
import { TextBox, type TextBoxProps } from './TextBox';
import { useFormField, type FieldProps } from './useFormField';
import { useTypedInput } from './useTypedInput';

export function TextField({ name, ...props }: FieldProps & TextBoxProps): ReactNode {
  const field = useFormField<string | null | undefined>(name);
  const [typedInput, setTypedInput] = useTypedInput<{ value: string }>(field.value ?? '');

  function handleChange(value: string): void {
    setTypedInput({ value });
    field.setValue(value);
  }

  return (
    <TextBox
      value={typedInput?.value ?? field.value ?? ''}
      error={field.error}
      onChangeText={handleChange}
      onBlur={field.markTouched}
      {...props}
    />
  );
}
