import { setImmediate } from 'node:timers/promises';
import { createTaskQueue } from '@taperline/domain/concurrency';
import {
  getCatalogueRevision,
  listChangesFrom,
  type CatalogueRevision,
} from '../../db/catalogueChanges';
import { listSearchableRaces } from '../../db/catalogueRaces';
import type { Database } from '../../db/database';
import { RaceIndex } from './raceIndex';

/** Resolves to an index that is at least as new as `revision`. */
export type RaceIndexLoader = (revision: CatalogueRevision) => Promise<RaceIndex>;

interface IndexState {
  index: RaceIndex;
  revision: CatalogueRevision;
}

/** The most races that are indexed without yielding to other requests. */
export const INDEX_BATCH_SIZE = 200;

async function buildIndex(database: Database): Promise<IndexState> {
  // The revision is read first, so that the next update repeats a concurrent write.
  const revision = await getCatalogueRevision(database);
  const index = new RaceIndex();
  for (const [position, race] of (await listSearchableRaces(database)).entries()) {
    if (position % INDEX_BATCH_SIZE === 0) await setImmediate();
    index.addRace(race);
  }
  return { index, revision };
}

/** Applies the changes after `revision`. Rebuilds if there are many, or `revision` is unknown. */
async function updateIndex(
  database: Database,
  { index, revision }: IndexState,
): Promise<IndexState> {
  const changes = await listChangesFrom(database, revision, INDEX_BATCH_SIZE);
  if (changes.length === 0 || changes.length === INDEX_BATCH_SIZE) return buildIndex(database);

  const raceIds = changes.map((change) => change.raceId);
  const races = await listSearchableRaces(database, raceIds);
  for (const id of raceIds) index.removeRace(id);
  for (const race of races) index.addRace(race);
  return { index, revision: changes.at(-1)!.id };
}

/** Caches one index for the process. Updates run one at a time. */
export function createRaceIndexLoader(database: Database): RaceIndexLoader {
  let state: IndexState = { index: new RaceIndex(), revision: null };
  const enqueueTask = createTaskQueue();

  return (revision) =>
    enqueueTask(async () => {
      if (revision !== state.revision) state = await updateIndex(database, state);
      return state.index;
    });
}
