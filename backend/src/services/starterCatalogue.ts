import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildCourse } from '@taperline/domain/courses';
import {
  catalogueRaceFields,
  convertToLegCourse,
  sumLegDistances,
  type LegCourse,
} from '@taperline/domain/races';
import { deriveCatalogueRaceId, type RaceLeg } from '@taperline/domain/records';
import * as yup from 'yup';
import { STARTER_CATALOGUE_DIRECTORY } from '../core/paths';
import type { Database } from '../db/database';
import { importRaces, type ImportCounts, type ImportedRace } from './catalogueImport';

/** An entry of `races.json`. Its other properties are catalogue fields under their own names. */
interface StarterEntry {
  slug: string;
  dateRule: string;
  disciplines: RaceLeg[];
  /** The name of a file in `courses/`, without its extension. */
  course: string | null;
}

const fieldsSchema = yup.object(catalogueRaceFields);

function readCatalogueFile(relativePath: string): Promise<string> {
  return readFile(path.join(STARTER_CATALOGUE_DIRECTORY, relativePath), 'utf8');
}

async function readCourse(name: string): Promise<LegCourse> {
  const creditLines: Record<string, string[]> = JSON.parse(
    await readCatalogueFile('course-credits.json'),
  );
  const credit = creditLines[name]?.join('\n');
  if (!credit) throw new Error(`course-credits.json has no entry for "${name}".`);

  const rows = (await readCatalogueFile(`courses/${name}.csv`)).trim().split('\n').slice(1);
  const rawPoints = rows.map((row) => {
    const [lat = NaN, lon = NaN, eleM] = row.split(',').map(Number);
    return { lat, lon, eleM };
  });
  return convertToLegCourse(buildCourse([rawPoints]), 0, credit);
}

async function convertEntry(entry: StarterEntry): Promise<ImportedRace> {
  const fields = fieldsSchema.validateSync(
    {
      ...entry,
      distanceKm: sumLegDistances(entry.disciplines),
      info: `Usual date: ${entry.dateRule}.`,
    },
    { stripUnknown: true },
  );
  const courses = entry.course ? [await readCourse(entry.course)] : [];
  // Each year's edition is a race of its own.
  const id = deriveCatalogueRaceId(`${entry.slug}-${fields.date.slice(0, 4)}`);
  return { id, fields: { ...fields, courses } };
}

export async function loadStarterCatalogue(database: Database): Promise<ImportCounts> {
  const entries: StarterEntry[] = JSON.parse(await readCatalogueFile('races.json'));
  return importRaces(database, await Promise.all(entries.map(convertEntry)));
}
