import {
  buildFuelPlan,
  getRaceTiming,
  listGenericProducts,
  reconcilePlan,
  selectTimeline,
  type FuelPlan,
  type Product,
  type RaceTimeline,
  type RaceTiming,
} from '@taperline/domain/nutrition';
import type { PlannedRace } from '@taperline/domain/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { combineLoadables, type Loadable } from '@/components/common';
import { useIsPro } from './useClock';
import { useRacePacing } from './useRacePrediction';
import { useRaceRecord, useRecords } from './useRecords';

export interface RaceFuel {
  /** Null until the athlete has built a plan. */
  plan: FuelPlan | null;
  /** The current timeline when the plan is edited and still uses an older one. */
  pendingTimeline: RaceTimeline | null;
  timing: RaceTiming;
  /** The generic products, then the athlete's own. */
  products: Product[];
}

/** Without Pro, the plan stays as it was saved. */
export function useFuelPlan(race: PlannedRace): Loadable<RaceFuel> {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const sources = combineLoadables({
    pacing: useRacePacing(race),
    storedPlan: useRaceRecord('nutritionPlan', race.id),
    ownProducts: useRecords('fuelProduct', { orderBy: 'name' }),
  });
  const { pacing, storedPlan, ownProducts } = sources.data ?? {};

  const data = useMemo((): RaceFuel | undefined => {
    if (!pacing || !ownProducts) return undefined;
    const timing = getRaceTiming(pacing);
    const products = [...listGenericProducts((id) => t(`nutrition.generic.${id}`)), ...ownProducts];
    if (!storedPlan) return { plan: null, pendingTimeline: null, timing, products };

    const { plan, pendingTimeline } = isPro
      ? reconcilePlan(storedPlan, selectTimeline(timing, storedPlan))
      : { plan: storedPlan, pendingTimeline: null };
    return { plan: buildFuelPlan(plan, products), pendingTimeline, timing, products };
  }, [isPro, pacing, storedPlan, ownProducts, t]);
  return { ...sources, data };
}
