import {
  catalogueRaceSchema,
  legCourseSchema,
  racePageSchema,
  raceVersionsSchema,
  type CatalogueRace,
  type RacePage,
  type RaceSearch,
} from '@taperline/domain/races';
import type { CoursePoint } from '@taperline/domain/records';
import * as yup from 'yup';
import type { HttpClient } from './http';

/** Shorter than the default, because the cache can answer instead. */
const SEARCH_TIMEOUT_MS = 8000;

function isCoursePointList(value: unknown): value is CoursePoint[] {
  return (
    Array.isArray(value) &&
    value.every((point) => [point?.lat, point?.lon, point?.eleM].every(Number.isFinite))
  );
}

// A yup schema per point would block the JavaScript thread on a course of thousands of points.
export const courseResponseSchema = legCourseSchema.shape({
  points: yup.mixed(isCoursePointList).defined(),
});
export const raceResponseSchema = catalogueRaceSchema.shape({
  courses: yup.array(courseResponseSchema).defined(),
});

export function fetchRacePage(
  http: HttpClient,
  search: RaceSearch,
  signal?: AbortSignal,
): Promise<RacePage> {
  return http.requestJson({
    path: '/races',
    query: search,
    schema: racePageSchema,
    timeoutMs: SEARCH_TIMEOUT_MS,
    signal,
  });
}

export function fetchRace(http: HttpClient, id: string): Promise<CatalogueRace> {
  return http.requestJson({ path: `/races/${encodeURIComponent(id)}`, schema: raceResponseSchema });
}

/** Resolves to undefined when the race was deleted. */
export async function fetchRaceVersion(http: HttpClient, id: string): Promise<number | undefined> {
  const { versions } = await http.requestJson({
    path: '/races/versions',
    query: { id },
    schema: raceVersionsSchema,
  });
  return versions[0]?.version;
}
