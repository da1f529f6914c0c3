import { MAX_NAME_LENGTH, type Position } from '../records';
import type { RawPoint } from './buildCourse';
import { decodeEntities } from './xml';

export interface Waypoint extends Position {
  name: string;
  aid: boolean;
}

/** The spelling that nearly every device writes, which one match reads whole. */
const USUAL_POINT_PATTERN = /^ lat="([^"]+)" lon="([^"]+)">\s*<ele>([^<]+)/;
const LAT_PATTERN = /^[^>]*?\slat\s*=\s*["']([^"']*)/i;
const LON_PATTERN = /^[^>]*?\slon\s*=\s*["']([^"']*)/i;
const ELEVATION_PATTERN = /<ele(?:\s[^<>]*)?>([^<]*)/;
const NAME_PATTERN = /<name(?:\s[^<>]*)?>([^<]*)/;
const AID_PATTERN = /\b(aid|water|food|feed|drinks?|ravito|ravitaillement|verpflegung)\b/i;
/** Whitespace, control characters and unpaired surrogates. The server stores neither of the last two. */
const UNPRINTABLE_PATTERN = /[\s\0-\x1f\ud800-\udfff]+/gu;

/** Accepts a decimal comma. Returns `NaN` for absent or blank `text`. */
function parseDecimal(text = ''): number {
  return Number(text) || (text.trim() === '' ? NaN : Number(text.replace(',', '.')));
}

/** Cuts `source` at the end of its element, so that no later sibling's child is read as its own. */
function sliceElement(source: string, tagName: string): string {
  const tagEndIndex = source.indexOf('>');
  const isSelfClosing = source[tagEndIndex - 1] === '/';
  const endIndex = isSelfClosing ? tagEndIndex : source.indexOf(`</${tagName}`);
  return endIndex < 0 ? source : source.slice(0, endIndex);
}

function createPoint(latText?: string, lonText?: string, elevationText?: string): RawPoint | null {
  const lat = parseDecimal(latText);
  const lon = parseDecimal(lonText);
  const isValid = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  return isValid ? { lat, lon, eleM: parseDecimal(elevationText) } : null;
}

/**
 * Parses the element that starts `source`, which is the text after `<tagName`. Returns null when
 * its position is absent or out of range.
 */
export function parsePoint(source: string, tagName: string): RawPoint | null {
  const match = USUAL_POINT_PATTERN.exec(source);
  if (match) return createPoint(match[1], match[2], match[3]);

  const element = sliceElement(source, tagName);
  return createPoint(
    LAT_PATTERN.exec(element)?.[1],
    LON_PATTERN.exec(element)?.[1],
    ELEVATION_PATTERN.exec(element)?.[1],
  );
}

function parseName(element: string): string {
  const text = decodeEntities(NAME_PATTERN.exec(element)?.[1] ?? '').trim();
  return text.slice(0, MAX_NAME_LENGTH).replace(UNPRINTABLE_PATTERN, ' ').trim();
}

export function parseWaypoints(xml: string): Waypoint[] {
  const sources = xml.split('<wpt').slice(1);
  return sources.flatMap((source) => {
    const point = parsePoint(source, 'wpt');
    if (!point) return [];
    const element = sliceElement(source, 'wpt');
    return {
      lat: point.lat,
      lon: point.lon,
      name: parseName(element),
      aid: AID_PATTERN.test(element),
    };
  });
}
