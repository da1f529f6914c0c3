/** Serializes with sorted keys, because PostgreSQL's jsonb does not keep key order. */
export function serializeCanonically(value: unknown): string {
  return JSON.stringify(value ?? null, (_key, item: unknown) => {
    if (item === null || typeof item !== 'object' || Array.isArray(item)) return item;
    return Object.fromEntries(Object.entries(item).sort(([a], [b]) => (a < b ? -1 : 1)));
  });
}

export function areValuesEqual(first: unknown, second: unknown): boolean {
  return serializeCanonically(first) === serializeCanonically(second);
}

/** Returns the `values` that differ. Writing the others could revert another phone's edit. */
export function selectEditedValues<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const names = Object.keys(values) as (keyof Values)[];
  const editedNames = names.filter((name) => !areValuesEqual(values[name], initialValues[name]));
  return Object.fromEntries(editedNames.map((name) => [name, values[name]])) as Partial<Values>;
}
