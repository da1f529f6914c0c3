import { RADIANS_PER_DEGREE, wrapLongitude } from '@taperline/domain/courses';
import { clampValue } from '@taperline/domain/math';
import type { Position } from '@taperline/domain/records';
import type { MapRegion } from '../map';

/** An offset in pixels from the centre of the map. `y` increases downwards. */
export interface PixelOffset {
  x: number;
  y: number;
}

/** A Web Mercator view. */
export interface Camera {
  center: Position;
  pixelsPerDegree: number;
}

const MAX_LATITUDE = 85;
const MIN_PIXELS_PER_DEGREE = 1;
const MAX_PIXELS_PER_DEGREE = 500_000;

function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(northing: number): number {
  const lat = Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE);
}

export function projectPosition(
  { center, pixelsPerDegree }: Camera,
  position: Position,
): PixelOffset {
  return {
    x: wrapLongitude(position.lon - center.lon) * pixelsPerDegree,
    y: (projectLatitude(center.lat) - projectLatitude(position.lat)) * pixelsPerDegree,
  };
}

export function unprojectOffset(
  { center, pixelsPerDegree }: Camera,
  { x, y }: PixelOffset,
): Position {
  return {
    lat: unprojectLatitude(projectLatitude(center.lat) - y / pixelsPerDegree),
    lon: wrapLongitude(center.lon + x / pixelsPerDegree),
  };
}

/** Returns the position that is `delta` pixels away from `position`. */
export function translatePosition(
  camera: Camera,
  position: Position,
  delta: PixelOffset,
): Position {
  return unprojectOffset({ ...camera, center: position }, delta);
}

export function fitCamera(region: MapRegion, size: { width: number; height: number }): Camera {
  const { center, latitudeSpan, longitudeSpan } = region;
  const northingSpan = latitudeSpan / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    center,
    pixelsPerDegree: Math.min(size.width / longitudeSpan, size.height / northingSpan),
  };
}

/** Moves the content by `delta` pixels. */
export function panCamera(camera: Camera, delta: PixelOffset): Camera {
  return { ...camera, center: unprojectOffset(camera, { x: -delta.x, y: -delta.y }) };
}

/** Scales the view by `factor`, keeping the position under `anchor` fixed. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  anchor: PixelOffset = { x: 0, y: 0 },
): Camera {
  const pixelsPerDegree = clampValue(
    camera.pixelsPerDegree * factor,
    MIN_PIXELS_PER_DEGREE,
    MAX_PIXELS_PER_DEGREE,
  );
  return panCamera({ center: unprojectOffset(camera, anchor), pixelsPerDegree }, anchor);
}
