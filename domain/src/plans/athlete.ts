import { clampValue } from '../math';
import type { EnduranceSport, Experience, PlanRace, PlanRequest } from '../records';
import {
  computeEventDemands,
  EXPERIENCE_INDEXES,
  type EventDemands,
  type SportDemand,
} from './event/eventDemands';
import type { ByExperience } from './event/eventTables';

/** An amount of training: a week's minutes, and the longest session in each sport. */
export interface TrainingLevel {
  weekMin: number;
  longestMin: Record<EnduranceSport, number>;
}

const ASSUMED_VOLUME_FRACTION = 0.6;
const ASSUMED_LONGEST_RUN_MIN: ByExperience = [30, 60, 90];
const ASSUMED_LONGEST_RIDE_MIN: ByExperience = [60, 120, 180];

const MARATHON_LONG_RUN_KM: ByExperience = [28, 32, 34];
const MIN_MARATHON_KM = 40;
const EASY_FRACTION_OF_THRESHOLD_SPEED = 0.82;
const GRAN_FONDO_RIDE_FRACTION = 0.7;
const MAX_GRAN_FONDO_RIDE_MIN = 360;

/** Returns the whole hours a week that the race's range starts at. */
export function suggestWeeklyHours(race: PlanRace, experience: Experience): number {
  return Math.ceil(computeEventDemands(race, experience).lowWeekMin / 60);
}

/** Returns the weekly hours assumed for an athlete who does not state their recent training. */
export function assumeRecentHours(race: PlanRace, profile: PlanRequest['profile']): number {
  const { topWeekMin } = computeEventDemands(race, profile.experience);
  return ASSUMED_VOLUME_FRACTION * Math.min(profile.weeklyHours, topWeekMin / 60);
}

/** Returns what the athlete does now, with assumptions for whatever `request.recent` omits. */
export function getStartingLevel({ race, profile, recent }: PlanRequest): TrainingLevel {
  const experienceIndex = EXPERIENCE_INDEXES[profile.experience];
  return {
    weekMin: (recent?.weeklyHours ?? assumeRecentHours(race, profile)) * 60,
    longestMin: {
      swim: 0,
      bike: recent?.longestRideMin ?? ASSUMED_LONGEST_RIDE_MIN[experienceIndex],
      run: recent?.longestRunMin ?? ASSUMED_LONGEST_RUN_MIN[experienceIndex],
    },
  };
}

/** Returns the longest session to aim for, where it depends on how fast the athlete is. */
export function computeSessionAim(
  { floorSessionMin, aimSessionMin }: SportDemand,
  demands: EventDemands,
  profile: PlanRequest['profile'],
  raceDurationMin: number,
): number {
  if (demands.family === 'granFondo') {
    const rideMin = GRAN_FONDO_RIDE_FRACTION * raceDurationMin;
    return clampValue(rideMin, aimSessionMin, MAX_GRAN_FONDO_RIDE_MIN);
  }
  const isMarathon = demands.family === 'marathon' && demands.distanceKm >= MIN_MARATHON_KM;
  if (isMarathon && profile.thresholdPaceSecPerKm) {
    const easyMinPerKm = profile.thresholdPaceSecPerKm / EASY_FRACTION_OF_THRESHOLD_SPEED / 60;
    const longRunKm = MARATHON_LONG_RUN_KM[EXPERIENCE_INDEXES[profile.experience]];
    return Math.max(floorSessionMin, longRunKm * easyMinPerKm);
  }
  return aimSessionMin;
}

export function scaleLevel({ weekMin, longestMin }: TrainingLevel, factor: number): TrainingLevel {
  const { swim, bike, run } = longestMin;
  return {
    weekMin: weekMin * factor,
    longestMin: { swim: swim * factor, bike: bike * factor, run: run * factor },
  };
}

export function getMinLevel(first: TrainingLevel, second: TrainingLevel): TrainingLevel {
  const getMinDuration = (sport: EnduranceSport): number =>
    Math.min(first.longestMin[sport], second.longestMin[sport]);
  return {
    weekMin: Math.min(first.weekMin, second.weekMin),
    longestMin: {
      swim: getMinDuration('swim'),
      bike: getMinDuration('bike'),
      run: getMinDuration('run'),
    },
  };
}
