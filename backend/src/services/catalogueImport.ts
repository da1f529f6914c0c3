import {
  createFirstVersion,
  fitCoursesToLegs,
  reviseRace,
  type CatalogueRaceFields,
} from '@taperline/domain/races';
import { findStoredRace, insertStoredRaces, updateStoredRace } from '../db/catalogueRaces';
import type { Database } from '../db/database';

export interface ImportedRace {
  id: string;
  fields: CatalogueRaceFields;
}

type ImportOutcome = 'added' | 'updated' | 'unchanged' | 'skipped';
export type ImportCounts = Record<ImportOutcome, number>;

async function importRace(transaction: Database, imported: ImportedRace): Promise<ImportOutcome> {
  const fields = fitCoursesToLegs(imported.fields);
  const stored = await findStoredRace(transaction, imported.id, { forUpdate: true });
  if (!stored) {
    const race = createFirstVersion(imported.id, fields);
    await insertStoredRaces(transaction, [{ race, isEdited: false, deletedAt: null }]);
    return 'added';
  }
  if (stored.isEdited) return 'skipped';
  const race = reviseRace(stored.race, fields);
  if (race === stored.race) return 'unchanged';
  await updateStoredRace(transaction, { ...stored, race });
  return 'updated';
}

/** Adds or updates `races` in one transaction. Races that an editor changed or deleted are skipped. */
export function importRaces(
  database: Database,
  races: readonly ImportedRace[],
): Promise<ImportCounts> {
  return database.transaction().execute(async (transaction) => {
    const counts: ImportCounts = { added: 0, updated: 0, unchanged: 0, skipped: 0 };
    for (const race of races) counts[await importRace(transaction, race)] += 1;
    return counts;
  });
}
