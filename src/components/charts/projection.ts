import { wrapLongitude } from '@taperline/domain/courses';
import type { Position } from '@taperline/domain/records';
import { extent } from 'd3-array';

export interface Viewport {
  width: number;
  height: number;
  padding: number;
}

export type Projection = (position: Position) => [x: number, y: number];

/** Returns an equirectangular projection that fits and centres `positions` in `viewport`. */
export function fitProjection(
  positions: readonly Position[],
  { width, height, padding }: Viewport,
): Projection {
  const origin = positions[0] ?? { lat: 0, lon: 0 };
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  const getEasting = ({ lon }: Position): number =>
    wrapLongitude(lon - origin.lon) * longitudeScale;

  const [west = 0, east = 0] = extent(positions, getEasting);
  const [south = 0, north = 0] = extent(positions, ({ lat }) => lat);
  const degreesPerPixel =
    Math.max((east - west) / (width - 2 * padding), (north - south) / (height - 2 * padding)) || 1;

  return (position) => [
    width / 2 + (getEasting(position) - (west + east) / 2) / degreesPerPixel,
    height / 2 - (position.lat - (south + north) / 2) / degreesPerPixel,
  ];
}
