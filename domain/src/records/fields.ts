import * as yup from 'yup';
import { isCalendarDate, isTimeZone } from '../dates';

/**
 * Builders for record fields. Every string and list has a maximum length and every number a
 * range. `describe()` omits custom tests, so `meta` carries what JSON Schema needs to match them.
 */
export interface FieldMeta {
  format?: 'uuid' | 'date' | 'date-time' | 'time-zone';
  variants?: readonly yup.AnyObjectSchema[];
}

export type FieldShape = Record<string, yup.AnySchema>;

export type InferFields<Shape extends FieldShape> = {
  [Name in keyof Shape]: yup.InferType<Shape[Name]>;
};

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;
export const MAX_DISTANCE_KM = 10_000;
export const MAX_DURATION_SEC = 60 * 86_400;
export const MAX_DURATION_MIN = MAX_DURATION_SEC / 60;

const UUID_PATTERN = /^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$/;

/** Whitespace, control characters and unpaired surrogates. The server stores neither of the last two. */
const UNPRINTABLE_PATTERN = /[\s\0-\x1f\ud800-\udfff]+/gu;

/** Turns `text` from a file or a provider into one storable line of at most `MAX_NAME_LENGTH`. */
export function sanitizeName(text: string): string {
  return text.trim().slice(0, MAX_NAME_LENGTH).replace(UNPRINTABLE_PATTERN, ' ').trim();
}

export function defineText(maxLength: number): yup.StringSchema<string> {
  return yup.string().max(maxLength).defined();
}

/** A single-line label with at least one visible character. */
export function defineName(): yup.StringSchema<string> {
  return defineText(MAX_NAME_LENGTH).matches(/\S/, { name: 'required' });
}

export function defineNumber(min: number, max: number): yup.NumberSchema<number> {
  return yup.number().min(min).max(max).defined();
}

export function defineInteger(min: number, max: number): yup.NumberSchema<number> {
  return defineNumber(min, max).integer();
}

export function defineFlag(): yup.BooleanSchema<boolean, yup.AnyObject, false, 'd'> {
  return yup.boolean().defined().default(false);
}

export function defineEnum<Value extends string>(
  values: readonly Value[],
): yup.StringSchema<Value> {
  return yup.string<Value>().oneOf(values).defined() as yup.StringSchema<Value>;
}

export function defineId(): yup.StringSchema<string> {
  return yup.string().matches(UUID_PATTERN).defined().meta({ format: 'uuid' });
}

export function defineCalendarDate(): yup.StringSchema<string> {
  return yup
    .string()
    .matches(/^(19|20|21)\d\d-\d\d-\d\d$/)
    .test('format', '${path} must be an existing date', (text) => !text || isCalendarDate(text))
    .defined()
    .meta({ format: 'date' });
}

export function defineInstant(): yup.StringSchema<string> {
  return yup.string().datetime({ allowOffset: true }).defined().meta({ format: 'date-time' });
}

/** `HH:mm` on a 24-hour clock. */
export function defineTimeOfDay(): yup.StringSchema<string> {
  return yup
    .string()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
    .defined();
}

export function defineTimeZone(): yup.StringSchema<string> {
  return defineText(64)
    .test('format', '${path} must be an IANA time zone', (name) => name == null || isTimeZone(name))
    .meta({ format: 'time-zone' });
}

export function defineList<Item>(
  item: yup.ISchema<Item>,
  maxLength: number,
): yup.ArraySchema<Item[], yup.AnyObject> {
  return yup.array(item).max(maxLength).defined();
}

/** An object that matches at least one of `variants`. */
export function defineUnion<Variant extends yup.AnyObjectSchema>(
  variants: readonly Variant[],
): yup.Schema<yup.InferType<Variant>> {
  return yup
    .mixed<yup.InferType<Variant>>()
    .test('format', '${path} matches none of its variants', (value) =>
      variants.some((variant) => variant.isValidSync(value, { strict: true })),
    )
    .defined()
    .meta({ variants });
}
