import { getRaceLegs, hasLegTotals, type RaceFormat } from '../races';
import type { AidStation, Course, LegSport, PlannedRace, RaceLeg, TimedLeg } from '../records';
import type { RaceTimeline } from './timeline';

/** Only the ratios matter, as the timeline is then scaled to the athlete's duration. */
const TYPICAL_MINUTES_PER_KM: Record<LegSport, number> = { swim: 21, bike: 2, run: 6, other: 6 };

/**
 * Returns a timeline at typical speeds, for a race without a pacing plan. When the legs are only
 * totals, their order is unknown and the race counts as one leg.
 */
export function estimateTimeline(
  race: RaceFormat & Pick<PlannedRace, 'legsAreTotals'>,
  courses: readonly Pick<Course, 'legIndex' | 'totalKm' | 'checkpoints'>[],
): RaceTimeline {
  const raceLegs: RaceLeg[] = hasLegTotals(race)
    ? [{ sport: 'other', km: race.distanceKm }]
    : getRaceLegs(race);
  const legs: TimedLeg[] = [];
  const aidStations: AidStation[] = [];

  raceLegs.forEach(({ sport, km: officialKm }, legIndex) => {
    const course = courses.find((candidate) => candidate.legIndex === legIndex);
    const km = course?.totalKm ?? officialKm;
    const startMin = legs.at(-1)?.endMin ?? 0;
    const getMinute = (legKm: number): number => startMin + legKm * TYPICAL_MINUTES_PER_KM[sport];

    legs.push({ sport, startMin, endMin: getMinute(km), splits: [{ minute: getMinute(km), km }] });
    for (const checkpoint of course?.checkpoints ?? []) {
      if (checkpoint.aid)
        aidStations.push({ name: checkpoint.name, minute: getMinute(checkpoint.km) });
    }
  });

  aidStations.sort((first, second) => first.minute - second.minute);
  return { durationMin: legs.at(-1)?.endMin ?? 0, legs, aidStations };
}
