import { assertInRange, assertOneOf, assertPositive } from '../assertions';
import {
  EFFORT_TYPES,
  LEG_SPORTS,
  MAX_DISTANCE_KM,
  MAX_DURATION_SEC,
  TERRAINS,
  type CoursePoint,
} from '../records';
import { getProfile } from './profile';
import type { PacingCourse, PacingInput } from './types';

function isFinitePoint({ lat, lon, eleM }: CoursePoint): boolean {
  return Number.isFinite(lat) && Number.isFinite(lon) && Number.isFinite(eleM);
}

function validateCourse(name: string, course: PacingCourse): void {
  if (course.points && !course.points.every(isFinitePoint)) {
    throw new RangeError(`${name}.points must each have a finite lat, lon and eleM`);
  }
  const { totalKm } = getProfile(course.points, course.totalKm);
  assertPositive(`${name}.totalKm`, totalKm);
  assertInRange(`${name}.totalKm`, totalKm, 0, MAX_DISTANCE_KM);
}

/** Throws a `RangeError` that names the invalid value. */
export function validatePacingInput({ legs, transitionSec, weightKg }: PacingInput): void {
  assertPositive('legs.length', legs.length);
  for (const [index, leg] of legs.entries()) {
    assertOneOf(`legs[${index}].sport`, leg.sport, LEG_SPORTS);
    assertOneOf(`legs[${index}].terrain`, leg.terrain ?? 'road', TERRAINS);
    assertOneOf(`legs[${index}].effortType`, leg.effortType, EFFORT_TYPES);
    assertPositive(`legs[${index}].effortValue`, leg.effortValue);
    validateCourse(`legs[${index}].course`, leg.course);
  }
  for (const [index, durationSec] of transitionSec.entries()) {
    assertInRange(`transitionSec[${index}]`, durationSec, 0, MAX_DURATION_SEC);
  }
  if (weightKg != null) assertPositive('weightKg', weightKg);
}
