import { addCalendarDays, getWeekStart, type CalendarDate } from '@taperline/domain/dates';
import { PROFILE_ID, type EnduranceStep, type StepType } from '@taperline/domain/records';
import { buildWorkoutFields, type WorkoutDraft } from '@taperline/domain/workouts';
import { range } from 'd3-array';
import { readFit } from '../../../backend/src/providers/fit/readFit';
import {
  prepareActivity,
  type PreparedActivity,
} from '../../../backend/src/services/activityPreparation';
import { saveActivities } from '../../../backend/src/services/activityStorage';
import type {
  RecordTransaction,
  RecordWrite,
} from '../../../backend/src/services/recordTransaction';
import { encodeSessionFit } from '../providers/sessionFit';
import { getUtcOffsetMin } from '../providers/trainingLog';
import { addDemoRace } from './raceCopies';
import { simulateWorkout } from './workoutSessions';

const PROFILE = {
  experience: 'intermediate',
  weeklyHours: 4,
  weightKg: 62,
  thresholdHr: 170,
} as const;

const GOAL_SEC = 105 * 60;
const PAST_WEEK_COUNT = 3;
const TOTAL_WEEK_COUNT = 6;

function createStep(type: StepType, durationMin: number, zone: number): EnduranceStep {
  return { type, durationSec: durationMin * 60, target: { zone } };
}

function listWeekDrafts(firstMonday: CalendarDate, weekIndex: number): WorkoutDraft[] {
  const getDate = (dayIndex: number): CalendarDate =>
    addCalendarDays(firstMonday, 7 * weekIndex + dayIndex);
  const defaults = { sport: 'run', note: '', customDurationMin: null } as const;
  return [
    {
      ...defaults,
      date: getDate(1),
      title: 'Club intervals',
      steps: [
        createStep('warmup', 12, 2),
        { repeats: 5, steps: [createStep('interval', 3, 4), createStep('recovery', 2, 1)] },
        createStep('cooldown', 8, 1),
      ],
    },
    { ...defaults, date: getDate(3), title: 'River loop', steps: [createStep('interval', 40, 2)] },
    {
      ...defaults,
      date: getDate(5),
      sport: 'strength',
      title: 'Legs and core',
      steps: [
        { exercise: 'Goblet squat', sets: 3, reps: 10, loadKg: 16 },
        { exercise: 'Step-up', sets: 3, reps: 10, loadKg: 8 },
        { exercise: 'Calf raise', sets: 3, reps: 15, loadKg: 0 },
      ],
    },
    {
      ...defaults,
      date: getDate(6),
      title: 'Long run',
      steps: [createStep('interval', 70 + 5 * weekIndex, 2)],
    },
  ];
}

/** Imports a FIT file for each run before `today`. */
async function importPastRuns(transaction: RecordTransaction, today: CalendarDate): Promise<void> {
  const runs = await transaction.listRecords('workout', { where: { sport: 'run' } });
  const candidates: PreparedActivity[] = [];
  for (const run of runs.filter(({ date }) => date < today)) {
    const session = simulateWorkout(run, PROFILE);
    for (const recording of await readFit(encodeSessionFit(session), run.id)) {
      const metadata = { title: run.title, utcOffsetMin: getUtcOffsetMin(session) };
      candidates.push(await prepareActivity('file', { ...recording, ...metadata }, PROFILE));
    }
  }
  await saveActivities(transaction, candidates);
}

/** Writes a half marathon, some weeks of the athlete's own workouts, and the runs done so far. */
export async function seedRunner(
  transaction: RecordTransaction,
  today: CalendarDate,
): Promise<void> {
  const firstMonday = addCalendarDays(getWeekStart(today), -7 * PAST_WEEK_COUNT);
  const drafts = range(TOTAL_WEEK_COUNT).flatMap((index) => listWeekDrafts(firstMonday, index));
  await transaction.writeRecords([
    { kind: 'profile', id: PROFILE_ID, fields: { ...PROFILE, sports: ['run'] } },
    ...drafts.map((draft): RecordWrite => ({
      kind: 'workout',
      id: crypto.randomUUID(),
      fields: buildWorkoutFields(draft, PROFILE),
    })),
  ]);
  await addDemoRace(transaction, 'halfMarathon', today, {
    goalType: 'time',
    goalTimeSec: GOAL_SEC,
  });
  await importPastRuns(transaction, today);
}
