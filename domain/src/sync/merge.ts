import { serializeCanonically } from './equality';
import { OLDEST_STAMP, type FieldStamps, type FieldValues, type SyncChange } from './protocol';

export interface StampedFields {
  fields: FieldValues;
  stamps: FieldStamps;
}

/**
 * Returns the fields of `change` that replace those of `current`. The later stamp wins, and on
 * equal stamps the greater serialized value, so the outcome does not depend on arrival order.
 */
export function selectWinningFields(
  current: StampedFields,
  change: Pick<SyncChange, 'updatedAt' | 'fields'>,
): FieldValues {
  const winners = Object.entries(change.fields).filter(([name, value]) => {
    const stamp = current.stamps[name];
    if (stamp === undefined) return true;
    if (stamp !== change.updatedAt) return change.updatedAt > stamp;
    return serializeCanonically(value) > serializeCanonically(current.fields[name]);
  });
  return Object.fromEntries(winners);
}

/** Applies `change` field by field. Returns `current` itself when no field wins. */
export function mergeChange(
  current: StampedFields,
  change: Pick<SyncChange, 'updatedAt' | 'fields'>,
): StampedFields {
  const winners = selectWinningFields(current, change);
  const names = Object.keys(winners);
  if (names.length === 0) return current;
  const stamps = Object.fromEntries(names.map((name) => [name, change.updatedAt]));
  return { fields: { ...current.fields, ...winners }, stamps: { ...current.stamps, ...stamps } };
}

export function getLatestStamp(stamps: FieldStamps): string {
  return Object.values(stamps).reduce(
    (latest, stamp) => (stamp > latest ? stamp : latest),
    OLDEST_STAMP,
  );
}
