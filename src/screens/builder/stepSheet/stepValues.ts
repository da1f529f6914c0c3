import {
  defineEnum,
  defineInteger,
  defineNumber,
  defineText,
  MAX_NAME_LENGTH,
  MAX_REPEAT_COUNT,
  MAX_STEP_DISTANCE_M,
  MAX_STEP_DURATION_SEC,
  STEP_TYPES,
  ZONE_METRICS,
  type EnduranceSport,
  type EnduranceStep,
  type StepType,
  type ZoneMetric,
} from '@taperline/domain/records';
import * as yup from 'yup';
import type { Draft, FormHandle } from '@/components/forms';

export const DEFAULT_ZONE = 2;
export const LENGTH_KINDS = ['duration', 'distance'] as const;
export type TargetKind = 'zone' | ZoneMetric;

/** A step as its sheet edits it. A field that the two kinds do not select is ignored. */
export interface StepValues {
  type: StepType;
  lengthKind: (typeof LENGTH_KINDS)[number];
  durationSec: number;
  /** In metres for a swim and in kilometres otherwise. */
  distance: number;
  targetKind: TargetKind;
  zone: number;
  /** The ends of a range, in either order. */
  from: number;
  to: number;
  repeats: number;
  note: string;
}

type StepSchema = yup.ObjectSchema<StepValues>;
export type StepForm = FormHandle<StepSchema>;

function getMetresPerUnit(sport: EnduranceSport): number {
  return sport === 'swim' ? 1 : 1000;
}

function defineTargetValue(sport: EnduranceSport, metric: ZoneMetric): yup.NumberSchema<number> {
  if (metric === 'hr') return defineNumber(40, 240);
  if (metric === 'power') return defineNumber(10, 2500);
  return sport === 'swim' ? defineNumber(400, 4200) : defineNumber(90, 1800);
}

export function buildStepSchema(sport: EnduranceSport): StepSchema {
  const ignoredValue = yup.mixed().nullable();
  const metresPerUnit = getMetresPerUnit(sport);
  const defineLength = (
    kind: StepValues['lengthKind'],
    min: number,
    max: number,
  ): yup.NumberSchema<number> =>
    defineNumber(min, max).when('lengthKind', ([lengthKind], schema) =>
      lengthKind === kind ? schema : ignoredValue,
    );
  const rangeEnd = yup
    .number()
    .defined()
    .when('targetKind', ([kind]) =>
      kind === 'zone' ? ignoredValue : defineTargetValue(sport, kind),
    );

  return yup.object({
    type: defineEnum(STEP_TYPES),
    lengthKind: defineEnum(LENGTH_KINDS),
    durationSec: defineLength('duration', 1, MAX_STEP_DURATION_SEC),
    distance: defineLength('distance', 1 / metresPerUnit, MAX_STEP_DISTANCE_M / metresPerUnit),
    targetKind: defineEnum(['zone', ...ZONE_METRICS] as const),
    zone: yup.number().defined(),
    from: rangeEnd,
    to: rangeEnd,
    repeats: defineInteger(1, MAX_REPEAT_COUNT),
    note: defineText(MAX_NAME_LENGTH).trim(),
  });
}

export function convertStepToValues(step: EnduranceStep, sport: EnduranceSport): Draft<StepValues> {
  const { type, durationSec = null, distanceM, target, repeats = 1, note = '' } = step;
  const targetValues =
    'zone' in target
      ? { targetKind: 'zone' as const, zone: target.zone, from: null, to: null }
      : { targetKind: target.metric, zone: DEFAULT_ZONE, from: target.lower, to: target.upper };
  return {
    type,
    lengthKind: durationSec === null ? 'distance' : 'duration',
    durationSec,
    distance: distanceM === undefined ? null : distanceM / getMetresPerUnit(sport),
    ...targetValues,
    repeats,
    note,
  };
}

export function convertValuesToStep(values: StepValues, sport: EnduranceSport): EnduranceStep {
  const { type, targetKind, zone, from, to, repeats, note } = values;
  const target =
    targetKind === 'zone'
      ? { zone }
      : { metric: targetKind, lower: Math.min(from, to), upper: Math.max(from, to) };
  const step: EnduranceStep = { type, target };
  if (values.lengthKind === 'duration') step.durationSec = values.durationSec;
  else step.distanceM = values.distance * getMetresPerUnit(sport);
  if (repeats > 1) step.repeats = repeats;
  if (note !== '') step.note = note;
  return step;
}
