import type { PlannedRace } from '../records';
import { areValuesEqual } from '../sync';
import {
  RACE_ASPECTS,
  type CatalogueRace,
  type CatalogueRaceFields,
  type RaceAspect,
  type RaceEvent,
} from './catalogueRace';
import { getLegKind, LEG_KINDS } from './legKinds';
import { getRaceLegs } from './legs';

/** Every field of `RaceEvent` belongs to one aspect. Courses are separate records. */
const EVENT_FIELDS_BY_ASPECT: Record<RaceAspect, (keyof RaceEvent)[]> = {
  name: ['name'],
  date: ['date', 'isDateConfirmed'],
  start: ['startTime', 'timeZone'],
  format: ['sport', 'distanceKm', 'disciplines', 'legsAreTotals'],
  cutoff: ['cutoffMin'],
  ascent: ['ascentM'],
  location: ['city', 'country', 'lat', 'lon'],
  course: [],
};

export function pickAspectFields(
  race: RaceEvent,
  aspects: readonly RaceAspect[],
): Partial<RaceEvent> {
  const fieldNames = aspects.flatMap((aspect) => EVENT_FIELDS_BY_ASPECT[aspect]);
  return Object.fromEntries(fieldNames.map((name) => [name, race[name]]));
}

export function pickEventFields(race: RaceEvent): RaceEvent {
  return pickAspectFields(race, RACE_ASPECTS) as RaceEvent;
}

/** Spells out implicit legs and terrain, so that equal formats compare as equal. */
function normalizeLegs(race: RaceEvent): RaceEvent {
  const disciplines = getRaceLegs(race).map((leg) => ({
    ...LEG_KINDS[getLegKind(leg)],
    km: leg.km,
  }));
  return { ...race, disciplines };
}

/** Returns the aspects in which the event fields of `first` and `second` differ. */
function listDifferingAspects(first: RaceEvent, second: RaceEvent): RaceAspect[] {
  return RACE_ASPECTS.filter(
    (aspect) =>
      !areValuesEqual(
        pickAspectFields(normalizeLegs(first), [aspect]),
        pickAspectFields(normalizeLegs(second), [aspect]),
      ),
  );
}

export function createFirstVersion(id: string, fields: CatalogueRaceFields): CatalogueRace {
  return { ...fields, id, version: 1, revisions: [] };
}

/** Returns the next version of `current`, or `current` itself when `fields` changes nothing. */
export function reviseRace(current: CatalogueRace, fields: CatalogueRaceFields): CatalogueRace {
  if (areValuesEqual(current, { ...current, ...fields })) return current;
  const version = current.version + 1;
  const changedAspects = listDifferingAspects(current, fields);
  if (!areValuesEqual(current.courses, fields.courses)) changedAspects.push('course');
  const revisions = [
    ...current.revisions.filter(({ aspect }) => !changedAspects.includes(aspect)),
    ...changedAspects.map((aspect) => ({ aspect, version })),
  ];
  return { ...fields, id: current.id, version, revisions };
}

/**
 * Returns the aspects that the catalogue changed after `copy.catalogueVersion` and in which `copy`
 * differs. An aspect that only the athlete changed is not listed.
 */
export function listPendingAspects(
  copy: RaceEvent & Pick<PlannedRace, 'catalogueVersion'>,
  original: CatalogueRace,
): RaceAspect[] {
  const candidates: RaceAspect[] = [...listDifferingAspects(copy, original), 'course'];
  const newRevisions = original.revisions.filter(
    (revision) => revision.version > (copy.catalogueVersion ?? 0),
  );
  return candidates.filter((aspect) => newRevisions.some((revision) => revision.aspect === aspect));
}
