import { randomUUID } from 'node:crypto';
import { addCalendarDays, getLocalDate } from '@taperline/domain/dates';
import {
  applyFieldDefaults,
  PROFILE_ID,
  type FieldsOf,
  type NewFieldsOf,
  type RecordKind,
} from '@taperline/domain/records';
import type { SyncChange } from '@taperline/domain/sync';

export interface TestRecord<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  id: string;
  fields: FieldsOf<Kind>;
}

/** The account that a screen test starts with. */
export interface AccountSeed {
  isPro?: boolean;
  /** Null creates no profile, so the app opens on Onboarding. */
  profile?: NewFieldsOf<'profile'> | null;
  records?: TestRecord[];
}

export function buildRecord<Kind extends RecordKind>(
  kind: Kind,
  fields: NewFieldsOf<Kind>,
  id: string = randomUUID(),
): TestRecord<Kind> {
  return { kind, id, fields: applyFieldDefaults(kind, fields) };
}

export function buildCreateChange({ kind, id, fields }: TestRecord): SyncChange {
  return { kind, id, updatedAt: new Date().toISOString(), fields: { ...fields, deletedAt: null } };
}

export function listSeedRecords({ profile = {}, records = [] }: AccountSeed): TestRecord[] {
  return profile ? [buildRecord('profile', profile, PROFILE_ID), ...records] : records;
}

/** Returns the local date `dayCount` days from today. */
export function getRelativeDate(dayCount: number) {
  return addCalendarDays(getLocalDate(new Date()), dayCount);
}
