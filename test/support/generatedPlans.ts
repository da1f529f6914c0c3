import { convertToPlanRace, generatePlan } from '@taperline/domain/plans';
import { buildPlanRequest } from '../plans/requests';
import { buildRecord, getRelativeDate } from './records';

export const RUNNER = { experience: 'intermediate', weeklyHours: 9, thresholdPaceSecPerKm: 255 };

export const TRIATHLETE = {
  ...RUNNER,
  units: 'imperial',
  weeklyHours: 16,
  weightKg: 70,
  swimThresholdPaceSecPerKm: 1050,
  ftpW: 245,
};

const MARATHON = {
  name: 'City Marathon',
  sport: 'run',
  distanceKm: 42.195,
  goalType: 'time',
  goalTimeSec: 11_700,
};

const FULL_TRIATHLON = {
  sport: 'tri',
  distanceKm: 226,
  disciplines: [
    { sport: 'swim', km: 3.8 },
    { sport: 'bike', km: 180 },
    { sport: 'run', km: 42.2 },
  ],
  goalTimeSec: 11.25 * 3600,
};

/**
 * Builds `RUNNER`'s marathon in 100 days, with a plan that was generated 40 days ago and followed
 * until `lastDoneDay` days from today.
 */
export function buildGeneratedPlan({ raceFields = {}, requestFields = {}, lastDoneDay = -1 } = {}) {
  const race = buildRecord('plannedRace', {
    ...MARATHON,
    date: getRelativeDate(100),
    ...raceFields,
  });
  const request = buildPlanRequest({
    today: getRelativeDate(-40),
    profile: RUNNER,
    race: convertToPlanRace(race.fields),
    goal: { type: 'time', timeSec: race.fields.goalTimeSec },
    ...requestFields,
  });
  const { workouts, ...planFields } = generatePlan(request);
  const plan = buildRecord('trainingPlan', {
    ...planFields,
    request,
    plannedRaceId: race.id,
    createdAt: `${request.today}T12:00:00.000Z`,
    startDate: planFields.blocks[0].startDate,
  });
  race.fields.activePlanId = plan.id;
  const workoutRecords = workouts.map((workout) =>
    buildRecord('workout', {
      ...workout,
      planId: plan.id,
      status: workout.date <= getRelativeDate(lastDoneDay) ? 'done' : 'planned',
    }),
  );
  return { race, records: [race, plan, ...workoutRecords] };
}

/** Builds `TRIATHLETE`'s full-distance race, with a plan of six days a week. */
export function buildTriathlonPlan(name: string) {
  return buildGeneratedPlan({
    raceFields: { ...FULL_TRIATHLON, name },
    requestFields: {
      profile: TRIATHLETE,
      availableDays: [2, 3, 4, 5, 6, 7],
      recent: { weeklyHours: 11, longestRunMin: 100, longestRideMin: 200 },
    },
  });
}
