import type { CalendarDate } from '@taperline/domain/dates';
import {
  MAX_RACE_PAGE_SIZE,
  RACE_NOT_FOUND_CODE,
  type CatalogueRace,
  type RacePage,
  type RaceSearch,
} from '@taperline/domain/races';
import { cacheRacePage, searchCachedRaces } from '@/db/catalogueSummaries';
import type { AccountServices } from './accountServices';
import { isConnectionError, RequestError } from './http';
import { fetchRace, fetchRacePage, fetchRaceVersion } from './racesApi';

type CatalogueServices = Pick<AccountServices, 'http' | 'store' | 'cache'>;

export interface RacePageResult extends RacePage {
  isFromCache: boolean;
}

export interface CatalogueRaceResult {
  /** Null when an editor has deleted the race. */
  race: CatalogueRace | null;
  isFromCache: boolean;
}

/** True when no answer came from the API: no connection, an outage or a captive portal's page. */
function isApiUnreachable(error: unknown): boolean {
  if (isConnectionError(error)) return true;
  return (
    error instanceof RequestError && (error.code === 'invalid_response' || error.status === 503)
  );
}

/** Asks the server and caches its answer. Without the server, searches the cache by the same rules. */
export async function searchCatalogue(
  { http, store }: CatalogueServices,
  search: RaceSearch,
  signal?: AbortSignal,
): Promise<RacePageResult> {
  try {
    const page = await fetchRacePage(http, search, signal);
    await cacheRacePage(store.database, search, page);
    return { ...page, isFromCache: false };
  } catch (error) {
    if (!isApiUnreachable(error)) throw error;
    return { ...(await searchCachedRaces(store.database, search)), isFromCache: true };
  }
}

/** Caches the soonest races, so that an offline search finds more than the pages that were seen. */
export function prefetchUpcomingRaces(
  services: CatalogueServices,
  today: CalendarDate,
): Promise<RacePageResult> {
  return searchCatalogue(services, { from: today, limit: MAX_RACE_PAGE_SIZE });
}

/** Fetches a race with its courses and caches it. Without the server, returns the cached copy. */
export async function loadCatalogueRace(
  { http, cache }: CatalogueServices,
  id: string,
): Promise<CatalogueRaceResult> {
  const cacheKey = `catalogueRace:${id}`;
  try {
    const race = await fetchRace(http, id);
    await cache.write(cacheKey, race);
    return { race, isFromCache: false };
  } catch (error) {
    if (error instanceof RequestError && error.code === RACE_NOT_FOUND_CODE) {
      await cache.remove(cacheKey);
      return { race: null, isFromCache: false };
    }
    const cachedRace = isApiUnreachable(error) ? await cache.read<CatalogueRace>(cacheKey) : null;
    if (!cachedRace) throw error;
    return { race: cachedRace, isFromCache: true };
  }
}

/** Resolves to null, without downloading the courses, unless the race is past `knownVersion`. */
export async function loadNewerRace(
  services: CatalogueServices,
  id: string,
  knownVersion: number,
): Promise<CatalogueRace | null> {
  const version = await fetchRaceVersion(services.http, id);
  if (version === undefined || version <= knownVersion) return null;
  return (await loadCatalogueRace(services, id)).race;
}
