import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  applyUpcomingDefault,
  mergeRacePages,
  type RaceFilter,
  type RaceSummary,
} from '@taperline/domain/races';
import {
  loadCatalogueRace,
  prefetchUpcomingRaces,
  searchCatalogue,
  type CatalogueRaceResult,
  type RacePageResult,
} from '@/services/catalogue';
import { useToday } from './useClock';
import { useAccount } from './useServices';

export interface RaceSearchResult {
  races: RaceSummary[];
  isFromCache: boolean;
}

function selectSearchResult({ pages }: { pages: RacePageResult[] }): RaceSearchResult {
  return { races: mergeRacePages(pages), isFromCache: pages.some((page) => page.isFromCache) };
}

/** Each filter is its own query, so a late answer cannot replace the answer to a newer filter. */
export function useRaceSearch(filter: RaceFilter): UseInfiniteQueryResult<RaceSearchResult> {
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
