import { KM_PER_DEGREE } from '@taperline/domain/courses';
import { deriveRecordId, type NewFieldsOf } from '@taperline/domain/records';
import { buildRecord, getRelativeDate } from './records';

/** Returns a point every 100 m of a straight climb that heads north. */
function listClimbPoints(distanceKm: number, gradePct: number) {
  return Array.from({ length: distanceKm * 10 + 1 }, (_, index) => ({
    lat: 46 + index / 10 / KM_PER_DEGREE,
    lon: 7,
    eleM: 1000 + index * gradePct,
  }));
}

export function buildClimbGpx(distanceKm: number, gradePct: number) {
  const points = listClimbPoints(distanceKm, gradePct).map(
    ({ lat, lon, eleM }) => `<trkpt lat="${lat}" lon="${lon}"><ele>${eleM}</ele></trkpt>`,
  );
  return `<?xml version="1.0"?><gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

export function buildHillRace(fields: Partial<NewFieldsOf<'plannedRace'>> = {}) {
  return buildRecord('plannedRace', {
    name: 'Hill Race',
    date: getRelativeDate(60),
    sport: 'run',
    distanceKm: 10,
    ...fields,
  });
}

export function buildClimbCourse(
  plannedRaceId: string,
  fields: Partial<NewFieldsOf<'course'>> = {},
) {
  return buildRecord(
    'course',
    {
      plannedRaceId,
      source: 'gpx',
      points: listClimbPoints(10, 5),
      totalKm: 10,
      ascentM: 500,
      ...fields,
    },
    deriveRecordId('course', plannedRaceId, fields.legIndex ?? 0),
  );
}

export function buildPacingPlan(
  plannedRaceId: string,
  fields: Partial<NewFieldsOf<'pacingPlan'>> = {},
) {
  return buildRecord(
    'pacingPlan',
    {
      plannedRaceId,
      effortType: 'pace',
      effortValue: 300,
      segments: [],
      finishSec: 3000,
      ...fields,
    },
    deriveRecordId('pacingPlan', plannedRaceId),
  );
}
