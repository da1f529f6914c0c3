import type { Course, PlannedRace, Position, SavedLocation } from '@taperline/domain/records';
import type { MapMarker } from '@/device';

/** What the maps of a race's locations show. */
export interface RaceMapContent {
  race: PlannedRace;
  courses: readonly Course[];
  locations: readonly SavedLocation[];
}

const PIN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function getPinLabel(locationIndex: number): string {
  return PIN_LETTERS[locationIndex] ?? String(locationIndex + 1);
}

export function listLocationMarkers(locations: readonly SavedLocation[]): MapMarker[] {
  return locations.map(({ id, name, lat, lon }, index) => ({
    id,
    variant: 'pin',
    label: getPinLabel(index),
    accessibilityLabel: name,
    position: { lat, lon },
  }));
}

export function getRacePosition({ lat, lon }: PlannedRace): Position | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}
