import {
  buildFuelPlan,
  getPredictedTimeline,
  listGenericProducts,
  reconcilePlan,
  scaleTimeline,
  type FuelPlan,
  type Product,
  type RaceTimeline,
} from '@taperline/domain/nutrition';
import { predictRace } from '@taperline/domain/pacing';
import { getGoalTimeSec, hasLegTotals } from '@taperline/domain/races';
import {
  deriveRecordId,
  nutritionPlanFields,
  type DurationSource,
  type NutritionPlan,
  type PlannedRace,
} from '@taperline/domain/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { combineLoadables, type Loadable } from '@/components/common';
import { useRacePacing, type RacePacing } from './useRacePrediction';
import { useRecord, useRecords } from './useRecords';

export interface RaceFuel {
  /** Null until the athlete has built a plan. */
  plan: FuelPlan | null;
  /** The current timeline when the plan is edited and still uses an older one. */
  pendingTimeline: RaceTimeline | null;
  /** The race's legs and aid stations, to be scaled to the chosen duration. */
  baseTimeline: RaceTimeline;
  /** The duration in minutes that each source gives, or null when it gives none. */
  durations: Record<DurationSource, number | null>;
  /** The generic products, then the athlete's own. */
  products: Product[];
}

/** Returns `durationSec` in minutes, or null when it is outside the range that a plan can hold. */
function convertToPlanDuration(durationSec: number | null): number | null {
  const durationMin = durationSec === null ? null : durationSec / 60;
  return nutritionPlanFields.durationMin.isValidSync(durationMin) ? durationMin : null;
}

function resolveRaceFuel(
  pacing: RacePacing,
  storedPlan: NutritionPlan | null,
  products: Product[],
): RaceFuel {
  // Without a pacing plan, the suggested efforts still give the proportions of the legs.
  const prediction = predictRace(pacing, pacing.settings);
  const baseTimeline = getPredictedTimeline(prediction, hasLegTotals(pacing.race));
  const durations = {
    pacing: pacing.savedPlan && convertToPlanDuration(prediction.finishSec),
    goal: convertToPlanDuration(getGoalTimeSec(pacing.race)),
    typed: storedPlan && storedPlan.durationMin,
  };
  if (!storedPlan) return { plan: null, pendingTimeline: null, baseTimeline, durations, products };

  const durationMin = durations[storedPlan.durationSource] ?? storedPlan.durationMin;
  const { plan, pendingTimeline } = reconcilePlan(
    storedPlan,
    scaleTimeline(baseTimeline, durationMin),
  );
  return {
    plan: buildFuelPlan(plan, products),
    pendingTimeline,
    baseTimeline,
    durations,
    products,
  };
}

export function useFuelPlan(race: PlannedRace): Loadable<RaceFuel> {
  const { t } = useTranslation();
  const sources = combineLoadables({
    pacing: useRacePacing(race),
    storedPlan: useRecord('nutritionPlan', deriveRecordId('nutritionPlan', race.id)),
    ownProducts: useRecords('fuelProduct', { orderBy: 'name' }),
  });
  const { pacing, storedPlan = null, ownProducts } = sources.data ?? {};

  const data = useMemo(() => {
    if (!pacing || !ownProducts) return undefined;
    const genericProducts = listGenericProducts((id) => t(`nutrition.generic.${id}`));
    return resolveRaceFuel(pacing, storedPlan, [...genericProducts, ...ownProducts]);
  }, [pacing, storedPlan, ownProducts, t]);
  return { ...sources, data };
}
