import { getIn, setIn, type FormikErrors } from 'formik';
import type { TFunction } from 'i18next';
import { ValidationError, type AnyObjectSchema } from 'yup';

function describeViolation({ type, params = {}, message }: ValidationError, t: TFunction): string {
  const { value, min, max } = params;
  switch (type) {
    case 'required':
    case 'optionality':
    case 'nullable':
      return t('forms.errors.required');
    case 'integer':
      return t('forms.errors.integer');
    case 'min':
      return t('forms.errors.tooFew', { min });
    case 'max':
      return t(typeof value === 'string' ? 'forms.errors.tooLong' : 'forms.errors.tooMany', {
        max,
      });
    case 'typeError':
    case 'matches':
    case 'oneOf':
    case 'format':
    case 'url':
      return t(value === '' ? 'forms.errors.required' : 'forms.errors.invalid');
    default:
      return message;
  }
}

export function validateValues<Values>(
  schema: AnyObjectSchema,
  values: Values,
  t: TFunction,
): FormikErrors<Values> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    let errors: FormikErrors<Values> = {};
    for (const violation of error.inner) {
      const path = violation.path ?? '';
      if (!getIn(errors, path)) errors = setIn(errors, path, describeViolation(violation, t));
    }
    return errors;
  }
}
