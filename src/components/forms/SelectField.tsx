import type { ReactNode } from 'react';
import { Select, type SelectOptions } from './Select';
import { useFormField, type FieldProps } from './useFormField';

export function SelectField<Value>({
  name,
  ...props
}: FieldProps & SelectOptions<Value>): ReactNode {
  const field = useFormField<Value | null>(name);
  return <Select value={field.value} error={field.error} onChange={field.setValue} {...props} />;
}
