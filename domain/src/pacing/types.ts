import type { Checkpoint, CoursePoint, EffortType, LegSport, Terrain } from '../records';
import type { ElevationProfile } from './profile';

/** With no `points` the course is flat; with no `totalKm` it is as long as its points. */
export interface PacingCourse {
  points?: readonly CoursePoint[];
  totalKm?: number;
  checkpoints?: readonly Checkpoint[];
}

export interface PacingLeg {
  sport: LegSport;
  course: PacingCourse;
  effortType: EffortType;
  /** Flat pace in s/km, power in W, or time in s with stops included. */
  effortValue: number;
  terrain?: Terrain;
}

export interface PacingInput {
  legs: readonly PacingLeg[];
  /** `transitionSec[index]` follows `legs[index]`. */
  transitionSec: readonly number[];
  weightKg?: number | null;
  /** Whether a leg's `time` is for that leg (the default) or for all the legs of its sport. */
  targetTimeScope?: 'leg' | 'sport';
  /** Scales every leg's flat pace by one factor to finish in this time. */
  targetFinishSec?: number | null;
  steepGroundPct?: number;
  fadePct?: number;
  includesStops?: boolean;
  topSpeedMps?: number;
}

export interface PacingSegment {
  legIndex: number;
  /** Distance from the start of the race to the end of the segment. */
  km: number;
  /** Distance from the start of the leg to the end of the segment. */
  legKm: number;
  lengthKm: number;
  gradePct: number;
  /** Includes every allowance. */
  timeSec: number;
  /** Excludes stops. */
  paceSecPerKm: number;
  /** Race time at the end of the segment. */
  elapsedSec: number;
}

/** Race time at a distance from the start of a leg. A stop is two entries with the same `km`. */
export interface TimelineEntry {
  km: number;
  elapsedSec: number;
  /** Time spent at this leg's stops so far. */
  stoppedSec: number;
}

export interface Stop {
  km: number;
  stopSec: number;
}

/** Seconds that each allowance adds. */
export interface AllowanceCosts {
  steepGround: number;
  fade: number;
  stops: number;
}

export interface PacedLeg {
  legIndex: number;
  sport: LegSport;
  startKm: number;
  distanceKm: number;
  startSec: number;
  endSec: number;
  flatPaceSecPerKm: number;
  /** Null for a sport that has no power model. */
  powerW: number | null;
  allowanceSec: AllowanceCosts;
  profile: ElevationProfile;
  timeline: TimelineEntry[];
}

export interface PacingResult {
  segments: PacingSegment[];
  finishSec: number;
  legs: PacedLeg[];
  allowanceSec: AllowanceCosts;
  warnings: { code: 'targetUnreachable' }[];
}
