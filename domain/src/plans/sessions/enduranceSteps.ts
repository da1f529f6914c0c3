import { clampValue, interpolateValue } from '../../math';
import type {
  EnduranceSport,
  EnduranceStep,
  StepType,
  UnitSystem,
  WorkoutStep,
} from '../../records';
import { convertToDisplay, convertToStored, getUnit } from '../../units';
import { estimateStep } from '../../workouts';
import { roundDownToStep } from '../arithmetic';
import type { EnduranceTemplate, MainSet, Segment } from './sessionTemplate';
import { resolveTarget, type TargetSettings } from './stepTargets';

export interface SessionSize {
  durationMin: number;
  /** From 0 for a main set's fewest repeats to 1 for its most. */
  progress: number;
  /** The most time above zone 2. */
  maxIntenseSec?: number;
}

export interface BuiltSteps {
  steps: WorkoutStep[];
  /** Such as `4 × 5 min`. Null when the session has no main set, or no room for it. */
  setLabel: string | null;
  /** Time above zone 2. */
  intenseSec: number;
}

interface FittedSet {
  work: EnduranceStep;
  rest?: EnduranceStep;
  repeats: number;
  totalSec: number;
  intenseSec: number;
}

const MIN_WORK_SEC = 60;
/** Two lengths, in metres or yards, so that a step ends where it began. */
const POOL_LAP_DISTANCE = 50;
/** A shorter remainder joins the cool-down. */
const MIN_EASY_STEP_SEC = 300;
const FUELLING_FROM_MIN = 90;
const EASY_NOTE = 'Easy enough to talk in full sentences';
const FUELLING_NOTE = 'Practise race fuelling: eat and drink every 20–30 minutes';

function getWarmupSec(durationMin: number): number {
  return clampValue(roundDownToStep(durationMin / 3.5), 5, 15) * 60;
}

function getCooldownSec(durationMin: number): number {
  return clampValue(roundDownToStep(durationMin / 8), 3, 10) * 60;
}

function createStep(
  type: StepType,
  segment: Segment,
  sport: EnduranceSport,
  settings: TargetSettings,
): EnduranceStep {
  const target = resolveTarget(segment, sport, settings);
  const step: EnduranceStep = segment.poolDistance
    ? {
        type,
        distanceM: convertToStored('swimDistance', segment.poolDistance, settings.units),
        target,
      }
    : { type, durationSec: segment.sec, target };
  if (segment.note) step.note = segment.note;
  return step;
}

/** Returns `segment` at about half its length, or null when it is as short as it gets. */
function halveSegment(segment: Segment): Segment | null {
  const { sec = 0, poolDistance = 0 } = segment;
  const halveLength = (length: number, unit: number): number => Math.ceil(length / 2 / unit) * unit;
  if (poolDistance > POOL_LAP_DISTANCE)
    return { ...segment, poolDistance: halveLength(poolDistance, POOL_LAP_DISTANCE) };
  return sec > MIN_WORK_SEC ? { ...segment, sec: halveLength(sec, MIN_WORK_SEC) } : null;
}

/** Drops repeats until `mainSet` fits `size`, and shortens them when fewer than two fit. */
function fitMainSet(
  mainSet: MainSet,
  sport: EnduranceSport,
  size: SessionSize,
  settings: TargetSettings,
): FittedSet | null {
  const { durationMin, progress, maxIntenseSec = Infinity } = size;
  const work = createStep('interval', mainSet.work, sport, settings);
  const estimate = estimateStep(work, sport, settings.zoneSettings);
  const repeatSec = estimate.durationSec + (mainSet.rest?.sec ?? 0);
  const isIntense = estimate.zoneIndex > 2;
  const availableSec = durationMin * 60 - getWarmupSec(durationMin) - getCooldownSec(durationMin);
  const maxRepeats = Math.min(
    Math.floor(availableSec / repeatSec),
    isIntense ? Math.floor(maxIntenseSec / estimate.durationSec) : Infinity,
  );

  const shorterWork = maxRepeats < 2 && halveSegment(mainSet.work);
  if (shorterWork) return fitMainSet({ ...mainSet, work: shorterWork }, sport, size, settings);
  if (maxRepeats === 0) return null;
  const repeats = Math.min(Math.round(interpolateValue(...mainSet.repeats, progress)), maxRepeats);
  return {
    work,
    rest: mainSet.rest && createStep('recovery', mainSet.rest, sport, settings),
    repeats,
    totalSec: repeats * repeatSec,
    intenseSec: isIntense ? repeats * estimate.durationSec : 0,
  };
}

function createSetStep({ work, rest, repeats, totalSec }: FittedSet): WorkoutStep {
  return rest ? { repeats, steps: [work, rest] } : { ...work, durationSec: totalSec };
}

function formatSetLabel({ work, repeats }: FittedSet, units: UnitSystem): string {
  const { distanceM, durationSec = 0 } = work;
  if (distanceM) {
    const poolDistance = Math.round(convertToDisplay('swimDistance', distanceM, units));
    return `${repeats} × ${poolDistance} ${getUnit('swimDistance', units).symbol}`;
  }
  return durationSec < 60
    ? `${repeats} × ${durationSec} s`
    : `${repeats} × ${durationSec / 60} min`;
}

function createEasySegment(template: EnduranceTemplate, durationMin: number, sec: number): Segment {
  if (template.roles.includes('runWalk')) {
    return { sec, effort: 1, isByFeel: true, note: template.easyNote };
  }
  const needsFuel = template.sport !== 'swim' && durationMin >= FUELLING_FROM_MIN;
  const easyNote = template.easyNote ?? (template.sport !== 'swim' && EASY_NOTE);
  const note = [easyNote, needsFuel && FUELLING_NOTE].filter(Boolean).join('. ');
  return { sec, effort: 2, note };
}

/** Converts the timed steps to pool distances. Each rounding error carries over to the next step. */
function convertToPoolSteps(
  steps: WorkoutStep[],
  { units, zoneSettings }: TargetSettings,
): WorkoutStep[] {
  const lapM = convertToStored('swimDistance', POOL_LAP_DISTANCE, units);
  let carriedSec = 0;
  return steps.map((step) => {
    if (!('target' in step)) return step;
    const { durationSec = 0, ...untimedStep } = step;
    const lapSec = estimateStep(
      { ...untimedStep, distanceM: lapM },
      'swim',
      zoneSettings,
    ).durationSec;
    const lapCount = Math.max(Math.round((durationSec + carriedSec) / lapSec), 1);
    carriedSec += durationSec - lapCount * lapSec;
    return { ...untimedStep, distanceM: lapCount * lapM };
  });
}

/** Returns steps that last `size.durationMin`: easy time fills what the main set leaves. */
export function buildEnduranceSteps(
  template: EnduranceTemplate,
  size: SessionSize,
  settings: TargetSettings,
): BuiltSteps {
  const { sport, mainSet } = template;
  const { durationMin } = size;
  const fittedSet = mainSet ? fitMainSet(mainSet, sport, size, settings) : null;
  const warmupSec = fittedSet ? getWarmupSec(durationMin) : MIN_EASY_STEP_SEC;
  const remainingSec = Math.round(durationMin * 60 - warmupSec - (fittedSet?.totalSec ?? 0));
  const unallocatedSec =
    remainingSec - (fittedSet ? getCooldownSec(durationMin) : MIN_EASY_STEP_SEC);
  const easySec = unallocatedSec >= MIN_EASY_STEP_SEC ? Math.floor(unallocatedSec / 60) * 60 : 0;

  const easySegment = createEasySegment(template, durationMin, easySec);
  const lightSegment: Segment = easySegment.effort === 1 ? easySegment : { effort: 1 };
  const middleSteps = [
    ...(fittedSet ? [createSetStep(fittedSet)] : []),
    ...(easySec > 0 ? [createStep('interval', easySegment, sport, settings)] : []),
  ];
  // Hard work needs a brisker warm-up than an easy session does.
  const warmupEffort = fittedSet?.intenseSec && !mainSet?.isLate ? 2 : 1;
  const warmup: Segment = { ...lightSegment, effort: warmupEffort, sec: warmupSec };
  const steps = [
    createStep('warmup', warmup, sport, settings),
    ...(mainSet?.isLate ? middleSteps.reverse() : middleSteps),
    createStep('cooldown', { ...lightSegment, sec: remainingSec - easySec }, sport, settings),
  ];
  return {
    steps: mainSet?.work.poolDistance ? convertToPoolSteps(steps, settings) : steps,
    setLabel: fittedSet && formatSetLabel(fittedSet, settings.units),
    intenseSec: fittedSet?.intenseSec ?? 0,
  };
}
