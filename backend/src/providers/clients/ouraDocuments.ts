import {
  ACTIVITY_EFFORTS,
  defineInstant,
  readinessFields,
  type FieldsOf,
} from '@taperline/domain/records';
import { rollup, sum, union } from 'd3-array';
import { secondsInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import * as yup from 'yup';
import { compileValidator } from '../../core/validation';
import type { ProviderActivity } from '../providerClient';
import {
  compileParser,
  findSport,
  optionalNumber,
  optionalText,
  type SportCodes,
} from '../providerParsing';

/** Oura publishes no list of activities, so they are compared in lower case without underscores. */
const ACTIVITY_NAMES: SportCodes<string> = {
  swim: ['swimming'],
  bike: ['cycling', 'indoorcycling', 'mountainbiking'],
  run: ['running', 'trailrunning'],
  strength: ['strengthtraining', 'weightlifting'],
};

const parseWorkout = compileParser(
  yup.object({
    id: yup.string().required(),
    activity: yup.string().defined(),
    start_datetime: defineInstant(),
    end_datetime: defineInstant(),
    intensity: optionalText,
    source: optionalText,
    distance: optionalNumber,
    label: optionalText,
  }),
);

const isScore = compileValidator(
  yup.object({ day: readinessFields.date, score: readinessFields.readinessScore }),
);
const isSleepPeriod = compileValidator(
  yup.object({
    day: readinessFields.date,
    type: optionalText,
    total_sleep_duration: readinessFields.sleepSec,
  }),
);

function readUtcOffsetMin(instant: string): number {
  return differenceInMinutes(instant.replace(/[+-]\d\d:\d\d$/, 'Z'), instant);
}

/** Returns undefined for everyday movement that the ring detected, such as housework. */
export function convertOuraWorkout(entry: unknown): ProviderActivity | undefined {
  const workout = parseWorkout(entry);
  const sport = findSport(ACTIVITY_NAMES, workout.activity.toLowerCase().replaceAll('_', ''));
  if (sport === 'other' && workout.source === 'autodetected') return undefined;
  return {
    recording: {
      externalId: workout.id,
      sport,
      title: workout.label,
      startTime: new Date(workout.start_datetime).toISOString(),
      utcOffsetMin: readUtcOffsetMin(workout.start_datetime),
      durationSec: differenceInSeconds(workout.end_datetime, workout.start_datetime),
      distanceM: workout.distance ?? null,
      effort: ACTIVITY_EFFORTS.find((effort) => effort === workout.intensity),
      samples: [],
      laps: [],
    },
  };
}

function indexScoresByDate(entries: unknown[]): Map<string, number | null> {
  return new Map(entries.filter((entry) => isScore(entry)).map(({ day, score }) => [day, score]));
}

/** Joins the three collections by day. A malformed entry is left out. */
export function convertOuraDays(
  readinessEntries: unknown[],
  dailySleepEntries: unknown[],
  sleepEntries: unknown[],
): FieldsOf<'readiness'>[] {
  const readinessScores = indexScoresByDate(readinessEntries);
  const sleepScores = indexScoresByDate(dailySleepEntries);
  const sleepSecByDate = rollup(
    sleepEntries
      .filter((entry) => isSleepPeriod(entry))
      .filter(({ type }) => type !== 'deleted' && type !== 'rest'),
    (periods) =>
      Math.min(
        secondsInDay,
        sum(periods, (period) => period.total_sleep_duration),
      ),
    (period) => period.day,
  );
  return [...union(readinessScores.keys(), sleepScores.keys())].map((date) => ({
    date,
    readinessScore: readinessScores.get(date) ?? null,
    sleepScore: sleepScores.get(date) ?? null,
    sleepSec: sleepSecByDate.get(date) || null,
  }));
}
