import type { ReactNode } from 'react';
import { Card, ChipGroup, SegmentedControl, SwitchRow, type Option } from '../common';
import { FieldFrame } from './FieldFrame';
import { useFormField, type FieldProps } from './useFormField';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
}

/** One of up to four short options. */
export function SegmentedField<Value>({
  name,
  options,
  ...frame
}: ChoiceFieldProps<Value>): ReactNode {
  const field = useFormField<Value>(name);
  return (
    <FieldFrame {...frame} error={field.error}>
      <SegmentedControl
        variant="choice"
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.setValue}
      />
    </FieldFrame>
  );
}

/** One of any number of options, as chips. */
export function ChoiceField<Value>({
  name,
  options,
  ...frame
}: ChoiceFieldProps<Value>): ReactNode {
  const field = useFormField<Value>(name);
  return (
    <FieldFrame {...frame} error={field.error}>
      <ChipGroup
        label={frame.label}
        options={options}
        selectedValues={[field.value]}
        onPress={field.setValue}
      />
    </FieldFrame>
  );
}

/** Holds the selected values in the order of `options`. */
export function MultiChoiceField<Value>({
  name,
  options,
  ...frame
}: ChoiceFieldProps<Value>): ReactNode {
  const field = useFormField<Value[]>(name);

  function toggleValue(toggledValue: Value): void {
    const selection = new Set(field.value);
    if (!selection.delete(toggledValue)) selection.add(toggledValue);
    field.setValue(options.map((option) => option.value).filter((value) => selection.has(value)));
  }

  return (
    <FieldFrame {...frame} error={field.error}>
      <ChipGroup
        isMultiple
        label={frame.label}
        options={options}
        selectedValues={field.value}
        onPress={toggleValue}
      />
    </FieldFrame>
  );
}

export function SwitchField({
  name,
  label,
  hint,
}: Pick<FieldProps, 'name' | 'label' | 'hint'>): ReactNode {
  const field = useFormField<boolean | undefined>(name);
  return (
    <Card isFlush>
      <SwitchRow title={label} hint={hint} value={field.value ?? false} onChange={field.setValue} />
    </Card>
  );
}
