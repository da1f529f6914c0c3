import { useState } from 'react';

/**
 * Holds what was last typed until `formValue` changes to something else. Inside a sheet the form's
 * value arrives one render late, and a native input that is handed stale text moves its cursor.
 */
export function useTypedInput<Input extends { value: unknown }>(
  formValue: Input['value'],
): [input: Input | null, setInput: (input: Input | null) => void] {
  const [input, setInput] = useState<Input | null>(null);
  const [previousFormValue, setPreviousFormValue] = useState(formValue);
  if (!Object.is(formValue, previousFormValue)) {
    setPreviousFormValue(formValue);
    if (!Object.is(formValue, input?.value)) setInput(null);
  }
  return [input, setInput];
}
