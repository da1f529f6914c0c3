import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Samples } from '@taperline/domain/analysis';
import type { CalendarDate } from '@taperline/domain/dates';
import type { Activity, ActivitySport } from '@taperline/domain/records';
import {
  readActivityDetail,
  readActivityPage,
  type ActivityDetail,
  type ActivityPage,
} from '@/db/activityQueries';
import { loadSamples } from '@/services/activitySamples';
import { useRecordQuery } from './useRecords';
import { useEnabledWhileFocused } from './useScreenQuery';
import { useAccount } from './useServices';

const ACTIVITY_KINDS = ['activity', 'workout'] as const;

/** The counted activities in `sport`, or in every sport, in pages of whole weeks. */
export function useActivityPages(
  sport: ActivitySport | undefined,
): UseInfiniteQueryResult<InfiniteData<ActivityPage>> {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: ['activityPages', sport],
    queryFn: ({ pageParam }) => readActivityPage(store, sport, pageParam),
    initialPageParam: undefined as CalendarDate | undefined,
    getNextPageParam: (page) => page.nextEndDate,
    enabled: useEnabledWhileFocused(),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { recordKinds: ACTIVITY_KINDS },
  });
}

export function useActivityDetail(activityId: string): UseQueryResult<ActivityDetail | null> {
  return useRecordQuery({
    queryKey: ['activityDetail', activityId],
    kinds: ACTIVITY_KINDS,
    read: (store) => readActivityDetail(store, activityId),
  });
}

/** `data` is null for an activity that was recorded without samples. */
export function useSamples({ id, hasSamples }: Activity): UseQueryResult<Samples | null> {
  const services = useAccount();
  return useQuery({
    queryKey: ['activitySamples', id, hasSamples],
    queryFn: async () => (hasSamples ? loadSamples(services, id) : null),
    staleTime: Infinity,
    // The columns take megabytes, and SQLite already keeps them.
    gcTime: 0,
    structuralSharing: false,
  });
}
