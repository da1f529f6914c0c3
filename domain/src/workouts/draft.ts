import { sum } from 'd3-array';
import type { EnduranceSport, FieldsOf, Workout, WorkoutPurpose, WorkoutSport } from '../records';
import { areValuesEqual } from '../sync';
import { computeStrengthLoad, type ZoneSettings } from '../zones';
import { estimateWorkout, type WorkoutEstimate } from './estimate';

/** What the athlete enters for a workout. Its other fields are derived. */
export interface WorkoutDraft extends Pick<Workout, 'title' | 'sport' | 'date' | 'steps' | 'note'> {
  /** Replaces the estimated duration of a strength session. */
  customDurationMin: number | null;
}

export type WorkoutTemplate = Pick<
  Workout,
  'title' | 'sport' | 'steps' | 'note' | 'estDurationMin'
>;
type WorkoutContent = Pick<Workout, 'sport' | 'steps' | 'estDurationMin' | 'estLoad' | 'purpose'>;

/** A workout is hard when it reaches one of these times in `zoneIndex` and above. */
const HARD_THRESHOLDS = [
  { zoneIndex: 4, durationSec: 4 * 60 },
  { zoneIndex: 3, durationSec: 10 * 60 },
];

const LONG_DURATION_MIN: Record<EnduranceSport, number> = { swim: 75, bike: 120, run: 90 };

function classifyPurpose(sport: WorkoutSport, estimate: WorkoutEstimate): WorkoutPurpose {
  if (sport === 'strength') return 'strength';
  const isHard = HARD_THRESHOLDS.some(
    ({ zoneIndex, durationSec }) => sum(estimate.zoneSec.slice(zoneIndex - 1)) >= durationSec,
  );
  if (isHard) return 'hard';
  return estimate.durationSec >= LONG_DURATION_MIN[sport] * 60 ? 'long' : 'easy';
}

export function createDraft(template: WorkoutTemplate, date: string): WorkoutDraft {
  const { title, sport, steps, note, estDurationMin } = template;
  const hasCustomDuration =
    sport === 'strength' &&
    Math.abs(estimateWorkout(template, {}).durationSec - estDurationMin * 60) >= 1;
  return {
    title,
    sport,
    date,
    steps,
    note,
    customDurationMin: hasCustomDuration ? estDurationMin : null,
  };
}

export function estimateDraft(
  draft: Pick<WorkoutDraft, 'sport' | 'steps' | 'customDurationMin'>,
  settings: ZoneSettings,
): WorkoutEstimate {
  const estimate = estimateWorkout(draft, settings);
  if (draft.sport !== 'strength' || !draft.customDurationMin) return estimate;
  const durationSec = draft.customDurationMin * 60;
  return { ...estimate, durationSec, load: computeStrengthLoad(durationSec) };
}

function buildContent(draft: WorkoutDraft, settings: ZoneSettings): WorkoutContent {
  const estimate = estimateDraft(draft, settings);
  return {
    sport: draft.sport,
    steps: draft.steps,
    estDurationMin: estimate.durationSec / 60,
    estLoad: estimate.load,
    purpose: classifyPurpose(draft.sport, estimate),
  };
}

export function buildWorkoutFields(
  draft: WorkoutDraft,
  settings: ZoneSettings,
): WorkoutContent & Pick<Workout, 'title' | 'date' | 'note'> {
  return {
    title: draft.title,
    date: draft.date,
    note: draft.note,
    ...buildContent(draft, settings),
  };
}

/**
 * Returns only the fields in which `draft` differs from `original`, so that saving does not revert
 * a change that another device made to any other field in the meantime.
 */
export function buildWorkoutUpdate(
  original: Workout,
  draft: WorkoutDraft,
  settings: ZoneSettings,
): Partial<FieldsOf<'workout'>> {
  const originalDraft = createDraft(original, original.date);
  const hasChanged = (name: keyof WorkoutDraft): boolean =>
    !areValuesEqual(draft[name], originalDraft[name]);

  const hasNewContent =
    hasChanged('sport') || hasChanged('steps') || hasChanged('customDurationMin');
  const update: Partial<FieldsOf<'workout'>> = hasNewContent ? buildContent(draft, settings) : {};
  for (const name of ['title', 'date', 'note'] as const) {
    if (hasChanged(name)) update[name] = draft[name];
  }
  if (original.planId && Object.keys(update).length > 0) update.isEdited = true;
  return update;
}

/** Returns the estimates that saving `draft` gives `original`, or a new workout if that is null. */
export function getSavedEstimates(
  original: Workout | null,
  draft: WorkoutDraft,
  settings: ZoneSettings,
): Pick<Workout, 'estDurationMin' | 'estLoad'> {
  return original
    ? { ...original, ...buildWorkoutUpdate(original, draft, settings) }
    : buildContent(draft, settings);
}
