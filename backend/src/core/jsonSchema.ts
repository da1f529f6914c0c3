import type { FieldMeta } from '@taperline/domain/records';
import type { SchemaObject } from 'ajv';
import type * as yup from 'yup';

type Description = yup.SchemaDescription & {
  fields?: Record<string, Description>;
  innerType?: Description;
};

/** Returns the parameter `name` of the yup test that has it, such as `max`. */
function findTestParameter({ tests }: Description, name: string): unknown {
  return tests.find((test) => test.params?.[name] !== undefined)?.params?.[name];
}

function hasTest({ tests }: Description, name: string): boolean {
  return tests.some((test) => test.name === name);
}

function getMeta(description: Description): FieldMeta {
  return description.meta ?? {};
}

/** yup gives every object an implicit default made of its fields' defaults, which is ignored. */
function getDefault({ type, default: value }: Description): unknown {
  return type === 'object' && value !== null ? undefined : value;
}

function convertPattern({ source, flags }: RegExp): SchemaObject {
  return flags ? { 'x-regexp': { source, flags } } : { pattern: source };
}

function convertString(description: Description): SchemaObject {
  if (description.oneOf.length > 0) return { type: 'string' };
  const length = findTestParameter(description, 'length');
  const requiredLength = hasTest(description, 'required') ? 1 : undefined;
  const patterns = description.tests
    .map((test) => test.params?.regex)
    .filter((regex) => regex instanceof RegExp)
    .map(convertPattern);
  return {
    type: 'string',
    format: getMeta(description).format ?? 'text',
    minLength: length ?? findTestParameter(description, 'min') ?? requiredLength,
    maxLength: length ?? findTestParameter(description, 'max'),
    ...(patterns.length > 1 ? { allOf: patterns } : patterns[0]),
  };
}

function convertNumber(description: Description): SchemaObject {
  return {
    type: hasTest(description, 'integer') ? 'integer' : 'number',
    minimum: findTestParameter(description, 'min'),
    maximum: findTestParameter(description, 'max'),
    exclusiveMinimum: findTestParameter(description, 'more'),
    exclusiveMaximum: findTestParameter(description, 'less'),
  };
}

function convertArray(description: Description): SchemaObject {
  const length = findTestParameter(description, 'length');
  return {
    type: 'array',
    items: description.innerType && convertDescription(description.innerType),
    minItems: length ?? findTestParameter(description, 'min'),
    maxItems: length ?? findTestParameter(description, 'max'),
  };
}

function convertObject(description: Description): SchemaObject {
  const fields = Object.entries(description.fields ?? {});
  return {
    type: 'object',
    properties: Object.fromEntries(
      fields.map(([name, field]) => [name, convertDescription(field)]),
    ),
    required: fields
      .filter(([, field]) => !field.optional && getDefault(field) === undefined)
      .map(([name]) => name),
    additionalProperties: false,
  };
}

/**
 * The validator strips what `additionalProperties` forbids, which would damage a value before its
 * own variant is tried. `propertyNames` rejects an unknown property without changing the value.
 */
function convertVariant(variant: yup.AnyObjectSchema): SchemaObject {
  const { type, properties, required } = toJsonSchema(variant);
  return { type, properties, required, propertyNames: { enum: Object.keys(variant.fields) } };
}

function convertType(description: Description): SchemaObject {
  const { variants } = getMeta(description);
  if (variants) {
    const nullVariants = description.nullable ? [{ type: 'null' }] : [];
    return { anyOf: [...variants.map(convertVariant), ...nullVariants] };
  }
  switch (description.type) {
    case 'string':
      return convertString(description);
    case 'number':
      return convertNumber(description);
    case 'boolean':
      return { type: 'boolean' };
    case 'array':
      return convertArray(description);
    case 'object':
      return convertObject(description);
    default:
      throw new Error(`The yup type "${description.type}" has no JSON Schema conversion.`);
  }
}

function convertDescription(description: Description): SchemaObject {
  const { nullable, oneOf } = description;
  const schema: SchemaObject = { ...convertType(description), default: getDefault(description) };
  if (oneOf.length > 0) schema.enum = nullable ? [...new Set([...oneOf, null])] : oneOf;
  if (nullable && schema.type) schema.type = [schema.type, 'null'];
  return Object.fromEntries(Object.entries(schema).filter(([, value]) => value !== undefined));
}

/**
 * Converts a yup schema for ajv, which validates far faster, and for OpenAPI. Custom `test()`
 * functions, `when()` conditions and transforms are not converted.
 */
export function toJsonSchema(schema: yup.AnySchema): SchemaObject {
  return convertDescription(schema.describe());
}
