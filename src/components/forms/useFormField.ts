import { getIn, useField, useFormikContext } from 'formik';
import { useContext } from 'react';
import { reach, type SchemaDescription } from 'yup';
import { FormSchemaContext } from './Form';

export interface FieldProps {
  /** The path of the value in the form, such as `legs[2].km`. */
  name: string;
  label: string;
  hint?: string;
  /** Leaves the label to screen readers, where the context makes it obvious. */
  isLabelHidden?: boolean;
  /** Shares the width of a row equally. */
  fill?: boolean;
}

interface FormField<Value> {
  value: Value;
  /** Set only after the field has lost focus or the form was submitted. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { touched, error }, helpers] = useField<Value>(name);
  const isErrorShown = (touched || submitCount > 0) && typeof error === 'string';
  return {
    value,
    error: isErrorShown ? error : undefined,
    setValue: (nextValue) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true),
  };
}

/** Returns the limits that the form's schema sets on the number at `name`. */
export function useFieldRange(name: string): { min: number; max: number; isInteger: boolean } {
  const schema = useContext(FormSchemaContext);
  const { values } = useFormikContext();
  if (!schema) throw new Error(`Field "${name}" is outside a <Form>`);
  // The parent resolves a range that depends on a sibling field through `when`.
  const parent = getIn(values, name.split('.').slice(0, -1).join('.'));
  const { tests } = reach(schema, name, values).describe({ parent }) as SchemaDescription;
  const findLimit = (limit: string): unknown =>
    tests.find((test) => test.name === limit)?.params?.[limit];
  return {
    min: Number(findLimit('min') ?? -Infinity),
    max: Number(findLimit('max') ?? Infinity),
    isInteger: tests.some((test) => test.name === 'integer'),
  };
}
