import type { ActivitySport } from '../../records';

/** Strava's older GPX files give the type as a number: 1 for a ride and 9 for a run. */
const SPORT_PATTERNS: [ActivitySport, RegExp][] = [
  ['run', /\b(trail|virtual)?(run|running|jog|jogging)\b|^9$/i],
  ['bike', /\b(e|gravel|mountain|road|virtual)?(ride|bike|bikeride|biking|cycling)\b|^1$/i],
  ['swim', /\bswim(ming)?\b/i],
  ['strength', /\bstrength\b/i],
];

export function recognizeSport(text = ''): ActivitySport | undefined {
  const words = text.trim().replaceAll('_', ' ');
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}
