import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  applyUpcomingDefault,
  isRaceOpen,
  listPendingAspects,
  mergeRacePages,
  type CatalogueRace,
  type RaceFilter,
  type RaceSummary,
} from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import {
  loadCatalogueRace,
  loadNewerRace,
  prefetchUpcomingRaces,
  searchCatalogue,
  type CatalogueRaceResult,
  type RacePageResult,
} from '@/services/catalogue';
import { useToday } from './useClock';
import { useAccount } from './useServices';

const UPDATE_CHECK_INTERVAL_MS = 15 * 60_000;

interface RaceSearchResult {
  races: RaceSummary[];
  isFromCache: boolean;
}

export type RaceSearchQuery = UseInfiniteQueryResult<RaceSearchResult>;

function selectSearchResult({ pages }: { pages: RacePageResult[] }): RaceSearchResult {
  return { races: mergeRacePages(pages), isFromCache: pages.some((page) => page.isFromCache) };
}

/** Each filter is its own query, so a late answer cannot replace the answer to a newer filter. */
export function useRaceSearch(filter: RaceFilter): RaceSearchQuery {
  const services = useAccount();
  const today = useToday();
  const search = applyUpcomingDefault(filter, today);
  const result = useInfiniteQuery({
    queryKey: ['raceSearch', search],
    queryFn: ({ pageParam, signal }) =>
      searchCatalogue(services, { ...search, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
    select: selectSearchResult,
  });
  useQuery({
    queryKey: ['racePrefetch', today],
    queryFn: () => prefetchUpcomingRaces(services, today),
    enabled: result.data?.isFromCache === false,
    staleTime: Infinity,
  });
  return result;
}

export function useCatalogueRace(id: string): UseQueryResult<CatalogueRaceResult> {
  const services = useAccount();
  return useQuery({
    queryKey: ['catalogueRace', id],
    queryFn: () => loadCatalogueRace(services, id),
  });
}

/** Returns the catalogue's race when it has changes that the athlete has not reviewed. */
export function useCatalogueUpdate(race: PlannedRace): CatalogueRace | null {
  const services = useAccount();
  const id = isRaceOpen(race) ? race.catalogueRaceId : null;
  const knownVersion = race.catalogueVersion ?? 0;
  const { data: newerRace } = useQuery({
    queryKey: ['catalogueUpdate', id, knownVersion],
    queryFn: id === null ? skipToken : () => loadNewerRace(services, id, knownVersion),
    refetchInterval: UPDATE_CHECK_INTERVAL_MS,
  });
  return newerRace && listPendingAspects(race, newerRace).length > 0 ? newerRace : null;
}
