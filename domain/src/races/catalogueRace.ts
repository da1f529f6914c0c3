import * as yup from 'yup';
import {
  defineEnum,
  defineFlag,
  defineId,
  defineInteger,
  defineList,
  defineText,
  legCourseFields,
  MAX_LEG_COUNT,
  MAX_NOTE_LENGTH,
  raceEventFields,
  type InferFields,
} from '../records';
import { COUNTRY_CODES } from './countries';

export type RaceEvent = InferFields<typeof raceEventFields>;

export const legCourseSchema = yup.object(legCourseFields);
export type LegCourse = yup.InferType<typeof legCourseSchema>;

/** Starts at 1 and increases with every saved change. */
export const catalogueVersionField = defineInteger(1, 1_000_000);

/** The fields that an editor writes. */
export const catalogueRaceFields = {
  ...raceEventFields,
  country: defineEnum(COUNTRY_CODES),
  isDateConfirmed: defineFlag(),
  website: defineText(500)
    .matches(/^https?:\/\/[^\s/]+\.\S+$/)
    .nullable()
    .default(null),
  info: defineText(MAX_NOTE_LENGTH).default(''),
  /** At most one per leg. */
  courses: defineList(legCourseSchema, MAX_LEG_COUNT).default([]),
};
export type CatalogueRaceFields = InferFields<typeof catalogueRaceFields>;

/** The aspects of a race that an athlete reviews separately when the catalogue changes. */
export const RACE_ASPECTS = [
  'name',
  'date',
  'start',
  'format',
  'cutoff',
  'ascent',
  'location',
  'course',
] as const;
export type RaceAspect = (typeof RACE_ASPECTS)[number];

/** The version in which `aspect` last changed. */
const revisionSchema = yup.object({
  aspect: defineEnum(RACE_ASPECTS),
  version: catalogueVersionField,
});

export const catalogueRaceSchema = yup.object({
  id: defineId(),
  version: catalogueVersionField,
  revisions: defineList(revisionSchema, RACE_ASPECTS.length),
  ...catalogueRaceFields,
});
export type CatalogueRace = yup.InferType<typeof catalogueRaceSchema>;

/** A row of the search results. */
export const raceSummarySchema = catalogueRaceSchema
  .pick([
    'id',
    'name',
    'date',
    'isDateConfirmed',
    'sport',
    'distanceKm',
    'disciplines',
    'ascentM',
    'city',
    'country',
  ])
  .shape({
    /** The course as written by `encodeOutline`; null without a course. */
    outline: defineText(MAX_NOTE_LENGTH).nullable(),
    outlineCredit: legCourseFields.credit,
  });
export type RaceSummary = yup.InferType<typeof raceSummarySchema>;

export const MAX_VERSION_ID_COUNT = 100;

export const raceVersionsSchema = yup.object({
  versions: defineList(catalogueRaceSchema.pick(['id', 'version']), MAX_VERSION_ID_COUNT),
});
export type RaceVersion = Pick<CatalogueRace, 'id' | 'version'>;

export const RACE_NOT_FOUND_CODE = 'race_not_found';
export const VERSION_CONFLICT_CODE = 'version_conflict';
