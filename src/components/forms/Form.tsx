import { selectEditedValues } from '@taperline/domain/sync';
import { FormikProvider, useFormik } from 'formik';
import { createContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema, InferType } from 'yup';
import { presentToast } from '@/stores/toasts';
import { reportActionFailure } from '../common';
import { ErrorScroller } from './errorScrolling';
import { validateValues } from './validation';

/** `Value` while it is being edited: any number can be null (empty) or NaN (unparsable text). */
export type Draft<Value> = Value extends number
  ? Value | null
  : Value extends object
    ? { [Name in keyof Value]: Draft<Value[Name]> }
    : Value;

export type FormValues<Schema extends AnyObjectSchema> = {
  [Name in keyof InferType<Schema>]: Draft<InferType<Schema>[Name]>;
};

interface FormOptions<Schema extends AnyObjectSchema> {
  /** Built from the record's own fields. The message of a custom test is shown as it is. */
  schema: Schema;
  initialValues: FormValues<Schema>;
  /**
   * Receives the valid values in stored units, and those of them that changed since the form
   * opened. A rejection shows a toast and keeps the input.
   */
  onSubmit: (
    values: InferType<Schema>,
    editedValues: Partial<InferType<Schema>>,
  ) => Promise<unknown> | void;
}

export type FormHandle<Schema extends AnyObjectSchema> = ReturnType<
  typeof useFormik<FormValues<Schema>>
> & {
  schema: Schema;
  hasUnsavedChanges: boolean;
  /** Submits, or reveals every error. Use it as the `onPress` of the main action. */
  requestSubmit: () => Promise<void>;
};

export const FormSchemaContext = createContext<AnyObjectSchema | null>(null);

export function useForm<Schema extends AnyObjectSchema>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Schema>): FormHandle<Schema> {
  const { t } = useTranslation();
  const [valuesAtOpen] = useState(initialValues);
  const formik = useFormik<FormValues<Schema>>({
    initialValues,
    validate: (values) => validateValues(schema, values, t),
    onSubmit: async (draft) => {
      const values = schema.cast(draft);
      return onSubmit(values, selectEditedValues(values, valuesAtOpen));
    },
  });

  async function requestSubmit(): Promise<void> {
    if (formik.isSubmitting) return;
    if (!schema.isValidSync(formik.values))
      presentToast({ tone: 'error', message: t('forms.errors.summary') });
    try {
      await formik.submitForm();
    } catch (error) {
      reportActionFailure(error, t('common.errors.save'));
    }
  }

  return {
    ...formik,
    schema,
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
    requestSubmit,
  };
}

/** Connects the fields below it to `form`. */
export function Form<Schema extends AnyObjectSchema>({
  form,
  children,
}: {
  form: FormHandle<Schema>;
  children: ReactNode;
}): ReactNode {
  return (
    <FormSchemaContext value={form.schema}>
      <FormikProvider value={form}>
        <ErrorScroller>{children}</ErrorScroller>
      </FormikProvider>
    </FormSchemaContext>
  );
}
