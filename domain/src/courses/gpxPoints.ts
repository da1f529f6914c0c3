import { pairs } from 'd3-array';
import { sanitizeName, type Position } from '../records';
import type { RawPoint } from './buildCourse';
import { decodeEntities, parseDecimal, sliceElement } from './xml';

export interface Waypoint extends Position {
  name: string;
  aid: boolean;
}

/** The spelling that nearly every device writes, which one match reads whole. */
const USUAL_POINT_PATTERN =
  /<\w+ lat="(-?\d+\.\d+)" lon="(-?\d+\.\d+)">\s*<ele>(-?\d+(?:\.\d+)?)</y;
const LAT_PATTERN = /^[^>]*?\slat\s*=\s*["']([^"']*)/i;
const LON_PATTERN = /^[^>]*?\slon\s*=\s*["']([^"']*)/i;
const ELEVATION_PATTERN = /<ele(?:\s[^<>]*)?>([^<]*)/;
const NAME_PATTERN = /<name(?:\s[^<>]*)?>([^<]*)/;
const AID_PATTERN = /\b(aid|water|food|feed|drinks?|ravito|ravitaillement|verpflegung)\b/i;

/** Some watches write 30 digits. Those past a double's 15 only make the conversion slow. */
function parsePlainDecimal(text = ''): number {
  return parseFloat(text.length > 16 ? text.slice(0, 16) : text);
}

function createPoint(lat: number, lon: number, eleM: number): RawPoint | null {
  const isValid = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  return isValid ? { lat, lon, eleM } : null;
}

export function parsePointElement(element: string): RawPoint | null {
  return createPoint(
    parseDecimal(LAT_PATTERN.exec(element)?.[1]),
    parseDecimal(LON_PATTERN.exec(element)?.[1]),
    parseDecimal(ELEVATION_PATTERN.exec(element)?.[1]),
  );
}

/** Parses the `tagName` element at `startIndex`. Returns null when its position is absent or out of range. */
export function parsePoint(xml: string, startIndex: number, tagName: string): RawPoint | null {
  USUAL_POINT_PATTERN.lastIndex = startIndex;
  const match = USUAL_POINT_PATTERN.exec(xml);
  if (match)
    return createPoint(
      parsePlainDecimal(match[1]),
      parsePlainDecimal(match[2]),
      parsePlainDecimal(match[3]),
    );

  const nextIndex = xml.indexOf(`<${tagName}`, startIndex + 1);
  return parsePointElement(
    sliceElement(xml.slice(startIndex, nextIndex < 0 ? undefined : nextIndex), tagName),
  );
}

export function parseName(element: string): string {
  return sanitizeName(decodeEntities(NAME_PATTERN.exec(element)?.[1] ?? ''));
}

/** A search that starts with the rare `w` is far quicker than one that stops at every `<`. */
function findWaypointIndexes(xml: string): number[] {
  const indexes: number[] = [];
  for (let index = xml.indexOf('wpt'); index >= 0; index = xml.indexOf('wpt', index + 1)) {
    if (xml[index - 1] === '<') indexes.push(index);
  }
  return indexes;
}

export function parseWaypoints(xml: string): Waypoint[] {
  return pairs([...findWaypointIndexes(xml), xml.length]).flatMap(([startIndex, endIndex]) => {
    const element = sliceElement(xml.slice(startIndex, endIndex), 'wpt');
    const point = parsePointElement(element);
    if (!point) return [];
    return {
      lat: point.lat,
      lon: point.lon,
      name: parseName(element),
      aid: AID_PATTERN.test(element),
    };
  });
}
