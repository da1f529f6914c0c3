import type { UseQueryResult } from '@tanstack/react-query';
import { getTrailingRange } from '@taperline/domain/dates';
import {
  getMilestoneId,
  listMilestones,
  MILESTONE_HISTORY_DAYS,
} from '@taperline/domain/milestones';
import type { Milestone, PlannedRace, Poster } from '@taperline/domain/records';
import { readTrainingLog } from '@/db/trainingQueries';
import { useToday } from './useClock';
import { useRecordQuery } from './useRecords';
import { TRAINING_KINDS } from './useWorkouts';

export type PosterSubject =
  | { type: 'race'; id: string; race: PlannedRace; milestone: null }
  | { type: 'milestone'; id: string; race: PlannedRace | undefined; milestone: Milestone };

export interface PosterLibrary {
  /** Upcoming races come soonest first, and then past ones latest first. */
  subjects: PosterSubject[];
  /** The saved posters, newest first. */
  posters: Poster[];
}

function listSubjects(races: PlannedRace[], milestones: Milestone[]): PosterSubject[] {
  return [
    ...races.map((race) => ({ type: 'race' as const, id: race.id, race, milestone: null })),
    ...milestones.map((milestone) => ({
      type: 'milestone' as const,
      id: getMilestoneId(milestone),
      race: races.find((race) => race.id === milestone.raceId),
      milestone,
    })),
  ];
}

/** Lists what a poster can show: races, current milestones and the milestones of saved posters. */
export function usePosterLibrary(): UseQueryResult<PosterLibrary> {
  const today = useToday();
  return useRecordQuery({
    queryKey: ['posterLibrary', today],
    kinds: ['poster', ...TRAINING_KINDS],
    read: async (store) => {
      const posters = await store.listRecords('poster', { orderBy: 'updatedAt', descending: true });
      const racesByDate = await store.listRecords('plannedRace', {
        where: { status: ['planned', 'racing', 'finished'] },
        orderBy: 'date',
      });
      const races = [
        ...racesByDate.filter(({ date }) => date >= today),
        ...racesByDate.filter(({ date }) => date < today).reverse(),
      ];
      const plans = await store.listRecords('trainingPlan', {
        where: { id: races.flatMap((race) => race.activePlanId ?? []) },
      });
      const log = await readTrainingLog(store, getTrailingRange(today, MILESTONE_HISTORY_DAYS));
      const current = listMilestones({ ...log, races, plans }, today);
      const currentIds = new Set(current.map(getMilestoneId));
      const earlier = posters
        .filter((poster) => !currentIds.has(poster.subjectId))
        .flatMap((poster) => poster.milestone ?? []);
      return { subjects: listSubjects(races, [...current, ...earlier]), posters };
    },
  });
}
