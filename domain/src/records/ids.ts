import { v5 as createNameBasedUuid } from 'uuid';
import type { RecordKind } from './kinds';

// Stored ids depend on this value and on the key format below. Neither may change.
const ID_NAMESPACE = '6f1d0c52-8a3e-4b7a-9c41-2d5e7b90a6c3';

/**
 * Returns the same id on every device for the same `kind` and `keyParts`, so that two phones that
 * create one logical record offline write to one row. Rows are keyed by owner and id, so the key
 * omits the user.
 */
export function deriveRecordId(kind: RecordKind, ...keyParts: (string | number)[]): string {
  return createNameBasedUuid([kind, ...keyParts].join(':'), ID_NAMESPACE);
}

export const PROFILE_ID = deriveRecordId('profile');

/** Returns the id of an imported catalogue race, so that importing it again finds the same row. */
export function deriveCatalogueRaceId(slug: string): string {
  return createNameBasedUuid(`catalogueRace:${slug}`, ID_NAMESPACE);
}
