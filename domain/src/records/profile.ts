import { defineEnum, defineInteger, defineList, defineNumber } from './fields';
import { ENDURANCE_SPORTS, RACE_SPORTS } from './sports';

export const PROFILE_SPORTS = [...RACE_SPORTS, 'swim'] as const;

export const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Experience = (typeof EXPERIENCE_LEVELS)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const ZONE_METRICS = ['pace', 'power', 'hr'] as const;
export type ZoneMetric = (typeof ZONE_METRICS)[number];

/** Every pace in every record is in seconds per kilometre, swim paces included. */
export const profileFields = {
  sports: defineList(defineEnum(PROFILE_SPORTS), 10).default([]),
  experience: defineEnum(EXPERIENCE_LEVELS).nullable().default(null),
  weeklyHours: defineInteger(1, 25).nullable().default(null),
  weightKg: defineNumber(30, 200).nullable().default(null),
  thresholdPaceSecPerKm: defineNumber(120, 900).nullable().default(null),
  swimThresholdPaceSecPerKm: defineNumber(450, 3000).nullable().default(null),
  ftpW: defineInteger(30, 700).nullable().default(null),
  thresholdHr: defineInteger(80, 230).nullable().default(null),
  units: defineEnum(UNIT_SYSTEMS).default('metric'),
};

/** A zone that the athlete edited. `lower <= upper` always, so for pace `lower` is the fast end. */
export const zoneFields = {
  sport: defineEnum(ENDURANCE_SPORTS),
  metric: defineEnum(ZONE_METRICS),
  index: defineInteger(1, 5),
  lower: defineNumber(0, 10_000),
  upper: defineNumber(0, 10_000),
};
