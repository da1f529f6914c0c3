import { sort } from 'd3-array';
import { computeSimilarity } from '../math';
import type { Activity, ActivitySource } from '../records';
import { getElapsedSec, getEndMs, getStartMs, type ActivitySpan } from './activityTime';

export type ActivityIdentity = ActivitySpan & Pick<Activity, 'provider' | 'externalId' | 'sport'>;
type ActivityCopy = ActivityIdentity & Pick<Activity, 'id' | 'hasSamples'>;

const MAX_START_DIFFERENCE_MS = 10 * 60_000;
const MIN_DURATION_RATIO = 0.75;
const MIN_OVERLAP_SHARE = 0.5;

/** A device's own recording comes before a copy that passed through Strava, and estimates last. */
const SOURCE_PRECEDENCE: ActivitySource[] = ['suunto', 'wahoo', 'file', 'strava', 'oura', 'manual'];

/** Returns whether `a` and `b` are two records of one session. */
export function isSameSession(a: ActivityIdentity, b: ActivityIdentity): boolean {
  // This holds for the legs of one recording, and for any two manual entries.
  if (a.provider === b.provider && a.externalId === b.externalId) return false;
  if (a.sport !== b.sport && a.sport !== 'other' && b.sport !== 'other') return false;
  if (Math.abs(getStartMs(a) - getStartMs(b)) > MAX_START_DIFFERENCE_MS) return false;

  const overlapMs = Math.min(getEndMs(a), getEndMs(b)) - Math.max(getStartMs(a), getStartMs(b));
  const shorterMs = Math.min(getElapsedSec(a), getElapsedSec(b)) * 1000;
  // Sources disagree on what a pause is, so either measure of length may match.
  const durationRatio = Math.max(
    computeSimilarity(a.durationSec, b.durationSec),
    computeSimilarity(getElapsedSec(a), getElapsedSec(b)),
  );
  return overlapMs >= shorterMs * MIN_OVERLAP_SHARE && durationRatio >= MIN_DURATION_RATIO;
}

/**
 * Maps the id of each activity to the id of the copy that counts for its session, which may be its
 * own. Between copies of equal precedence, the earlier in `activities` counts.
 */
export function resolveDuplicates(activities: readonly ActivityCopy[]): Map<string, string> {
  const rankedActivities = sort(
    activities,
    (activity) => (activity.hasSamples ? 0 : 1),
    (activity) => (activity.sport === 'other' ? 1 : 0),
    (activity) => SOURCE_PRECEDENCE.indexOf(activity.provider),
  );
  const countedCopies: ActivityCopy[] = [];
  const countedIds = new Map<string, string>();
  for (const activity of rankedActivities) {
    const countedCopy = countedCopies.find((copy) => isSameSession(copy, activity));
    if (!countedCopy) countedCopies.push(activity);
    countedIds.set(activity.id, (countedCopy ?? activity).id);
  }
  return countedIds;
}
