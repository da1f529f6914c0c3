import type { UseQueryResult } from '@tanstack/react-query';
import { addCalendarDays } from '@taperline/domain/dates';
import {
  abbreviateCredit,
  findRecordedResult,
  getRaceStatus,
  type DerivedRaceStatus,
  type RecordedResult,
} from '@taperline/domain/races';
import type { Course, PlannedRace } from '@taperline/domain/records';
import { useMemo } from 'react';
import type { Loadable } from '@/components/common';
import { listCourseCredits } from '@/db/courseCredits';
import { useClockValue } from './useClock';
import { useRaceRecord, useRecord, useRecordQuery, useRecords } from './useRecords';

export function useRaceStatus(race: PlannedRace): DerivedRaceStatus {
  return useClockValue((now) => getRaceStatus(race, now));
}

/** Returns the races without an outcome whose current status is in `statuses`, soonest first. */
export function useOpenRaces(statuses: readonly DerivedRaceStatus[]): Loadable<PlannedRace[]> {
  const {
    data: openRaces,
    isError,
    refetch,
  } = useRecords('plannedRace', {
    where: { status: ['planned', 'racing'] },
    orderBy: 'date',
  });
  const matchingIds = useClockValue((now) =>
    (openRaces ?? [])
      .filter((race) => statuses.includes(getRaceStatus(race, now)))
      .map((race) => race.id)
      .join(),
  );
  const data = useMemo(
    () => openRaces?.filter((race) => matchingIds.includes(race.id)),
    [openRaces, matchingIds],
  );
  return { data, isError, refetch };
}

/** `data` is the course of the race's longest leg, or null when no leg has a course. */
export function useMainCourse(race: Pick<PlannedRace, 'id'>): UseQueryResult<Course | null> {
  return useRecordQuery({
    queryKey: ['mainCourse', race.id],
    kinds: ['course'],
    read: async (store) => {
      const [course] = await store.listRecords('course', {
        where: { plannedRaceId: race.id },
        orderBy: 'totalKm',
        descending: true,
        limit: 1,
      });
      return course ?? null;
    },
  });
}

/** Returns the distinct short credits of the athlete's courses. */
export function useCourseCredits(): string[] {
  const { data: credits = [] } = useRecordQuery({
    queryKey: ['courseCredits'],
    kinds: ['course'],
    read: listCourseCredits,
  });
  return [...new Set(credits.map(abbreviateCredit))];
}

/** Returns the finish time of the pacing plan, else the training plan's estimate, else null. */
export function usePredictedFinishSec(race: PlannedRace): number | null {
  const pacingPlan = useRaceRecord('pacingPlan', race.id).data;
  const trainingPlan = useRecord('trainingPlan', race.activePlanId).data;
  return pacingPlan?.finishSec ?? trainingPlan?.verdict?.predictedFinish?.likelySec ?? null;
}

/** Returns the result that the athlete's activities suggest for an open race, or null. */
export function useRecordedResult(race: PlannedRace): RecordedResult | null {
  const { data: activities = [] } = useRecords('activity', {
    where: { localDate: { from: race.date, to: addCalendarDays(race.date, 1) } },
  });
  return findRecordedResult(race, activities);
}
