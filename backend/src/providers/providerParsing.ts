import { WORKOUT_SPORTS, type ActivitySport, type WorkoutSport } from '@taperline/domain/records';
import * as yup from 'yup';
import { compileValidator, describeValidationErrors } from '../core/validation';
import { ProviderError } from './providerError';

export const optionalNumber = yup.number().nullable();
export const optionalText = yup.string().nullable();

/** A provider's codes for each sport. Any other code is `other`. */
export type SportCodes<Code> = Record<WorkoutSport, Code[]>;

export function findSport<Code>(sportCodes: SportCodes<Code>, code: Code): ActivitySport {
  return WORKOUT_SPORTS.find((sport) => sportCodes[sport].includes(code)) ?? 'other';
}

export function readJson(body: Buffer | string): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ProviderError('invalid_response', 'The body is not JSON');
  }
}

/** Returns a function that validates a value against `schema` or throws `invalid_response`. */
export function compileParser<Schema extends yup.AnySchema>(
  schema: Schema,
): (value: unknown) => yup.InferType<Schema> {
  const validate = compileValidator(schema);
  return (value) => {
    if (validate(value)) return value;
    const { message } = describeValidationErrors(validate.errors, 'body');
    throw new ProviderError('invalid_response', `Unexpected provider data: ${message}`);
  };
}

/** Reads the id of a list entry that has not been validated. */
export function readEntryId(entry: unknown, propertyName: string): string {
  return String((entry as Record<string, unknown> | null)?.[propertyName] || 'unidentified');
}
