import { isCalendarDate, isTimeZone } from '@taperline/domain/dates';
import { Ajv, type ErrorObject, type Options, type ValidateFunction } from 'ajv';
import type * as yup from 'yup';
import { toJsonSchema } from './jsonSchema';

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;
const INSTANT_PATTERN = /^(19|20|21)\d\d-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;

function isInstant(text: string): boolean {
  return (
    INSTANT_PATTERN.test(text) &&
    isCalendarDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text))
  );
}

function createAjv(options: Options): Ajv {
  return new Ajv({
    strict: false,
    strictNumbers: true,
    unicodeRegExp: false,
    useDefaults: true,
    removeAdditional: true,
    formats: {
      text: (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      // Checked by the pattern that `defineId` declares.
      uuid: true,
      date: isCalendarDate,
      'date-time': isInstant,
      'time-zone': isTimeZone,
    },
    keywords: [
      {
        // JSON Schema's `pattern` takes no flags.
        keyword: 'x-regexp',
        type: 'string',
        errors: false,
        error: { message: 'has an invalid format' },
        compile: ({ source, flags }: Pick<RegExp, 'source' | 'flags'>) => {
          const pattern = new RegExp(source, flags);
          return (text: string) => pattern.test(text);
        },
      },
    ],
    ...options,
  });
}

/** For JSON, where coercion would turn `null` into 0. */
export const jsonAjv = createAjv({ coerceTypes: false });

/** For query strings and path parameters, whose values all arrive as strings. */
export const urlAjv = createAjv({ coerceTypes: 'array' });

export function compileValidator<Schema extends yup.AnySchema>(
  schema: Schema,
): ValidateFunction<yup.InferType<Schema>> {
  return jsonAjv.compile(toJsonSchema(schema));
}

export interface ValidationFailure {
  field: string;
  message: string;
}

/** Describes the most deeply nested of `errors`. `rootName` names the validated value itself. */
export function describeValidationErrors(
  errors: Pick<ErrorObject, 'instancePath' | 'params' | 'message'>[] | null | undefined,
  rootName: string,
): ValidationFailure {
  const [error] = [...(errors ?? [])].sort((a, b) => b.instancePath.length - a.instancePath.length);
  const path = error?.instancePath.split('/').slice(1) ?? [];
  if (error?.params.missingProperty) {
    const field = [...path, error.params.missingProperty].join('.');
    return { field, message: `${field} is required` };
  }
  const field = path.join('.') || rootName;
  if (error?.params.format === 'text') {
    return { field, message: `${field} must not contain NUL or an unpaired surrogate` };
  }
  return { field, message: `${field} ${error?.message ?? 'is invalid'}` };
}
