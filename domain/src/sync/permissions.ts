import { KIND_DEFINITIONS, type RecordKind } from '../records';
import { areValuesEqual } from './equality';
import { selectWinningFields, type StampedFields } from './merge';
import type { FieldValues, SyncChange } from './protocol';

const PROVIDER_ACTIVITY_FIELD_NAMES = ['title', 'deletedAt'];
/** A file may not name its sport, and the athlete cannot correct it at the source. */
const FILE_ACTIVITY_FIELD_NAMES = [...PROVIDER_ACTIVITY_FIELD_NAMES, 'sport'];

function isActivityWritable(current: FieldValues, fields: FieldValues): boolean {
  const provider = current.provider ?? fields.provider;
  if (provider === 'manual') return (fields.provider ?? provider) === 'manual';
  if (current.provider === undefined) return false;

  const restoresErasedActivity = current.externalId === '' && fields.deletedAt === null;
  const names = provider === 'file' ? FILE_ACTIVITY_FIELD_NAMES : PROVIDER_ACTIVITY_FIELD_NAMES;
  return !restoresErasedActivity && Object.keys(fields).every((name) => names.includes(name));
}

/**
 * Returns whether a phone may write `fields` to a record that holds `current`. Of the server's
 * kinds, it may write manual activities, and rename or delete imported ones.
 */
export function isAthleteWritable(
  kind: RecordKind,
  current: FieldValues,
  fields: FieldValues,
): boolean {
  if (kind === 'activity') return isActivityWritable(current, fields);
  return KIND_DEFINITIONS[kind].writer !== 'server';
}

/** False for a deletion, its undo and a resent value, which need no subscription. */
export function requiresPro(current: StampedFields, change: SyncChange): boolean {
  if (KIND_DEFINITIONS[change.kind].writer !== 'proAthlete') return false;
  return Object.entries(selectWinningFields(current, change)).some(
    ([name, value]) => name !== 'deletedAt' && !areValuesEqual(value, current.fields[name]),
  );
}
