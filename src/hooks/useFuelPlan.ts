import {
  buildFuelPlan,
  estimateTimeline,
  listGenericProducts,
  reconcilePlan,
  scaleTimeline,
  type FuelPlan,
  type Product,
  type RaceTimeline,
} from '@taperline/domain/nutrition';
import { deriveRecordId, type DurationSource, type PlannedRace } from '@taperline/domain/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { combineLoadables, type Loadable } from '@/components/common';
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

export function useFuelPlan(race: PlannedRace): Loadable<RaceFuel> {
  const { t } = useTranslation();
  const sources = combineLoadables({
    storedPlan: useRecord('nutritionPlan', deriveRecordId('nutritionPlan', race.id)),
    pacingPlan: useRecord('pacingPlan', deriveRecordId('pacingPlan', race.id)),
    courses: useRecords('course', { where: { plannedRaceId: race.id } }),
    ownProducts: useRecords('fuelProduct', { orderBy: 'name' }),
  });
  const { storedPlan, pacingPlan, courses, ownProducts } = sources.data ?? {};

  const data = useMemo((): RaceFuel | undefined => {
    if (!courses || !ownProducts) return undefined;
    const products = [...listGenericProducts((id) => t(`nutrition.generic.${id}`)), ...ownProducts];
    const baseTimeline = estimateTimeline(race, courses);
    const durations = {
      pacing: pacingPlan ? pacingPlan.finishSec / 60 : null,
      goal: race.goalTimeSec ? race.goalTimeSec / 60 : null,
      typed: storedPlan?.durationMin ?? null,
    };
    if (!storedPlan)
      return { plan: null, pendingTimeline: null, baseTimeline, durations, products };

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
  }, [race, storedPlan, pacingPlan, courses, ownProducts, t]);

  return { ...sources, data };
}
