import { randomUUID } from 'node:crypto';
import { buildCourse } from '@taperline/domain/courses';
import {
  catalogueRaceFields,
  createFirstVersion,
  fitCoursesToLegs,
  type CatalogueRaceFields,
} from '@taperline/domain/races';
import * as yup from 'yup';
import { getRelativeDate } from './records';

/** Returns the fields of a marathon 100 days from today, with `overrides` applied. */
export function buildRaceFields(overrides: Partial<CatalogueRaceFields> = {}): CatalogueRaceFields {
  return yup.object(catalogueRaceFields).cast({
    name: 'Harbour Marathon',
    date: getRelativeDate(100),
    sport: 'run',
    distanceKm: 42.195,
    disciplines: [{ sport: 'run', km: 42.195 }],
    city: 'Malmö',
    country: 'SE',
    ...overrides,
  });
}

export function buildCatalogueRace(overrides: Partial<CatalogueRaceFields> = {}) {
  return createFirstVersion(randomUUID(), fitCoursesToLegs(buildRaceFields(overrides)));
}

/** Returns a straight course of about 42 km that climbs 100 m. */
export function buildLegCourse(legIndex = 0) {
  const { warnings, ...course } = buildCourse([
    Array.from({ length: 11 }, (_, index) => ({
      lat: 55 + index * 0.038,
      lon: 13,
      eleM: 10 + index * 10,
    })),
  ]);
  return { ...course, legIndex, credit: '© Test surveyors. Used with permission.' };
}

/** Returns a 10 km track that climbs 180 m to a waypoint at its middle and descends again. */
export function buildRaceGpx() {
  const trackPoints = Array.from({ length: 91 }, (_, index) => {
    const eleM = 680 - 4 * Math.abs(index - 45);
    return `<trkpt lat="${46 + index / 1000}" lon="7"><ele>${eleM}</ele></trkpt>`;
  });
  return `<gpx version="1.1">
    <wpt lat="46.045" lon="7"><name>Summit Hut</name></wpt>
    <trk><trkseg>${trackPoints.join('')}</trkseg></trk>
  </gpx>`;
}
