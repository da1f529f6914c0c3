import { wrapLongitude } from '@taperline/domain/courses';
import type { Position } from '@taperline/domain/records';
import { extent } from 'd3-array';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapMarker {
  id: string;
  position: Position;
  /** `distance` is a dark disc with a figure, `pin` a light disc with a letter, `vertex` a handle. */
  variant: 'start' | 'finish' | 'distance' | 'pin' | 'vertex';
  label?: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
}

export interface MapProps {
  accessibilityLabel: string;
  /** A route has the theme's route colour unless it names another. */
  routes?: readonly { points: readonly Position[]; color?: string }[];
  markers?: readonly MapMarker[];
  /** The initial view when there are no routes or markers to fit. */
  initialCenter?: Position;
  /** The view fits its content on mount, and again whenever this value changes. */
  fitKey?: string;
  /** False inside a scrolling page, where the map must not take the pan gesture. */
  isInteractive: boolean;
  onPress?: (position: Position) => void;
  onMarkerPress?: (markerId: string) => void;
  /** When set, `vertex` and `pin` markers can be dragged. */
  onMarkerDragEnd?: (markerId: string, position: Position) => void;
  style?: StyleProp<ViewStyle>;
}

type MapContent = Pick<MapProps, 'routes' | 'markers' | 'initialCenter'>;

export interface MapRegion {
  center: Position;
  latitudeSpan: number;
  longitudeSpan: number;
}

const WORLD_REGION: MapRegion = {
  center: { lat: 30, lon: 0 },
  latitudeSpan: 100,
  longitudeSpan: 100,
};
const MARGIN_FACTOR = 1.25;
/** About 1 km, the view around a single position. */
const MIN_SPAN_DEGREES = 0.01;

/** With pins, only the ends of the routes count: at the scale of a long loop, pins would overlap. */
function listFittedPositions({ routes = [], markers = [] }: MapContent): Position[] {
  const pins = markers.filter(({ variant }) => variant === 'pin');
  if (pins.length === 0)
    return [...routes.flatMap(({ points }) => points), ...markers.map(({ position }) => position)];
  const routeEnds = routes.flatMap(({ points }) => [...points.slice(0, 1), ...points.slice(-1)]);
  return [...routeEnds, ...pins.map(({ position }) => position)];
}

/** Returns the region that shows `content`, with a margin. */
export function computeContentRegion(content: MapContent): MapRegion {
  const positions = listFittedPositions(content);
  const origin = positions[0] ?? content.initialCenter;
  if (!origin) return WORLD_REGION;

  const [south = origin.lat, north = origin.lat] = extent(positions, ({ lat }) => lat);
  // Offsets from `origin` keep content that crosses the antimeridian contiguous.
  const [west = 0, east = 0] = extent(positions, ({ lon }) => wrapLongitude(lon - origin.lon));
  return {
    center: { lat: (south + north) / 2, lon: wrapLongitude(origin.lon + (west + east) / 2) },
    latitudeSpan: Math.max((north - south) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
    longitudeSpan: Math.max((east - west) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}

export function isDraggableMarker({ variant }: MapMarker): boolean {
  return variant === 'vertex' || variant === 'pin';
}
