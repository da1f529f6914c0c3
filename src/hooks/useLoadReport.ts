import { addCalendarDays } from '@taperline/domain/dates';
import { buildLoadReport, getLoadReportRange, type LoadReport } from '@taperline/domain/load';
import { MAX_PLAN_DAY_COUNT } from '@taperline/domain/plans';
import type { PlannedRace } from '@taperline/domain/records';
import type { Loadable } from '@/components/common';
import { readTrainingLog } from '@/db/trainingQueries';
import { useToday } from './useClock';
import { useZoneSettings } from './useProfile';
import { useScreenQuery } from './useScreenQuery';
import { TRAINING_KINDS } from './useWorkouts';

/** The report projects to `race`: the next one that has a plan, or else the next one. */
export function useLoadReport(): Loadable<LoadReport & { race: PlannedRace | undefined }> {
  const today = useToday();
  const settings = useZoneSettings();
  return useScreenQuery({
    queryKey: ['loadReport', today, settings],
    kinds: TRAINING_KINDS,
    async read(store) {
      const date = {
        from: addCalendarDays(today, 1),
        to: addCalendarDays(today, MAX_PLAN_DAY_COUNT),
      };
      const races = await store.listRecords('plannedRace', {
        where: { date, status: 'planned' },
        orderBy: 'date',
      });
      const race = races.find(({ activePlanId }) => activePlanId) ?? races[0];
      const dates = { today, raceDate: race?.date };
      const log = await readTrainingLog(store, getLoadReportRange(dates));
      return { ...buildLoadReport(log, dates, settings), race };
    },
  });
}
