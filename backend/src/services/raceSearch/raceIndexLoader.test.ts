import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/server/testServer';
import { buildCatalogueRace, buildRaceFields } from '../../../../test/support/catalogue';
import { insertStoredRaces } from '../../db/catalogueRaces';
import { createRace, deleteRace, updateRace } from '../catalogueEditing';
import { INDEX_BATCH_SIZE } from './raceIndexLoader';

describe('a search after a write by another process', () => {
  let writer, reader, database, athlete, race;

  async function searchNames(q = '') {
    const { races } = (await athlete.request('GET', `/races?q=${q}`)).json();
    return races.map(({ name }) => name).sort();
  }

  beforeEach(async () => {
    writer = await startTestServer();
    reader = await startTestServer({ settings: writer.context.settings });
    database = writer.context.database;
    athlete = await reader.createUser();
    race = await createRace(database, buildRaceFields({ name: 'First' }));
    await searchNames();
  });

  afterEach(async () => {
    await reader.close();
    await writer.close();
  });

  it('lists a new race once, also for concurrent requests', async () => {
    await createRace(database, buildRaceFields({ name: 'Second' }));

    const results = await Promise.all([searchNames('second'), searchNames('second')]);

    expect(results).toEqual([['Second'], ['Second']]);
  });

  it('lists a renamed race under its new name', async () => {
    await updateRace(database, race.id, buildRaceFields({ name: 'Renamed' }));

    expect(await searchNames()).toEqual(['Renamed']);
  });

  it('omits a deleted race', async () => {
    await deleteRace(database, race.id);

    expect(await searchNames()).toEqual([]);
  });

  it('lists a race whose transaction started earlier and committed later', async () => {
    await database.transaction().execute(async (transaction) => {
      await createRace(transaction, buildRaceFields({ name: 'Slow' }));
      await createRace(database, buildRaceFields({ name: 'Quick' }));
      await searchNames();
    });

    expect(await searchNames()).toEqual(['First', 'Quick', 'Slow']);
  });

  it('finds the last race of a large import', async () => {
    const races = Array.from({ length: INDEX_BATCH_SIZE + 1 }, (_, index) => ({
      race: buildCatalogueRace({ name: `Race ${index}` }),
      isEdited: false,
      deletedAt: null,
    }));
    await insertStoredRaces(database, races);

    expect(await searchNames(INDEX_BATCH_SIZE)).toEqual([`Race ${INDEX_BATCH_SIZE}`]);
  });

  it('omits a race that a restore has lost, although sequence numbers repeat', async () => {
    await writer.context.pool.query('truncate catalogue_races, catalogue_changes restart identity');
    await createRace(database, buildRaceFields({ name: 'Second' }));

    expect(await searchNames()).toEqual(['Second']);
  });
});
