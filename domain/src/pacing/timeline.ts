import { bisector } from 'd3-array';
import { interpolateValue } from '../math';
import type { TimedStep } from './legModel';
import { getSegmentLengthKm, splitProfile } from './profile';
import type { PacedLeg, PacingSegment, Stop, TimelineEntry } from './types';

const kmBisector = bisector((entry: TimelineEntry) => entry.km);
const timeBisector = bisector((entry: TimelineEntry) => entry.elapsedSec);

function interpolateEntry(from: TimelineEntry, to: TimelineEntry, fraction: number): TimelineEntry {
  return {
    km: interpolateValue(from.km, to.km, fraction),
    elapsedSec: interpolateValue(from.elapsedSec, to.elapsedSec, fraction),
    stoppedSec: interpolateValue(from.stoppedSec, to.stoppedSec, fraction),
  };
}

/** `stops` must be sorted by `km` and lie within `steps`. */
export function createTimeline(
  steps: TimedStep[],
  stops: Stop[],
  startSec: number,
): TimelineEntry[] {
  const timeline: TimelineEntry[] = [{ km: 0, elapsedSec: startSec, stoppedSec: 0 }];
  let stepStartKm = 0;
  let movingSec = 0;
  let stoppedSec = 0;
  let stopIndex = 0;
  for (const { endKm, timeSec } of steps) {
    for (let stop = stops[stopIndex]; stop && stop.km <= endKm; stop = stops[++stopIndex]) {
      const fraction = (stop.km - stepStartKm) / (endKm - stepStartKm);
      const arrivalSec = startSec + movingSec + timeSec * fraction + stoppedSec;
      timeline.push({ km: stop.km, elapsedSec: arrivalSec, stoppedSec });
      stoppedSec += stop.stopSec;
      timeline.push({ km: stop.km, elapsedSec: arrivalSec + stop.stopSec, stoppedSec });
    }
    movingSec += timeSec;
    stepStartKm = endKm;
    timeline.push({ km: endKm, elapsedSec: startSec + movingSec + stoppedSec, stoppedSec });
  }
  return timeline;
}

/** Returns the first moment at which `key` reaches `value`, clamped to the ends of the leg. */
function findEntry({ timeline }: PacedLeg, key: 'km' | 'elapsedSec', value: number): TimelineEntry {
  const index = (key === 'km' ? kmBisector : timeBisector).left(timeline, value);
  const before = timeline[index - 1];
  const after = timeline[index];
  if (before && after) {
    return interpolateEntry(before, after, (value - before[key]) / (after[key] - before[key]));
  }
  const endEntry = before ?? after;
  if (!endEntry) throw new RangeError('timeline must not be empty');
  return endEntry;
}

/** Returns the race time of arrival at `legKm`, before any stop there. */
export function getArrivalSec(leg: PacedLeg, legKm: number): number {
  return findEntry(leg, 'km', legKm).elapsedSec;
}

/** Returns the race time of arrival at `km` from the start of the race. */
export function getElapsedSecAtKm(legs: readonly PacedLeg[], km: number): number {
  const leg = legs.find(({ startKm, distanceKm }) => km <= startKm + distanceKm) ?? legs.at(-1);
  return leg ? getArrivalSec(leg, km - leg.startKm) : 0;
}

/** Returns the distance from the start of the race at `elapsedSec`. */
export function getKmAtElapsedSec(legs: readonly PacedLeg[], elapsedSec: number): number {
  const leg = legs.find(({ endSec }) => elapsedSec <= endSec) ?? legs.at(-1);
  return leg ? leg.startKm + findEntry(leg, 'elapsedSec', elapsedSec).km : 0;
}

/** Reads a leg's prediction in segments of `unitKm`, so that miles and kilometres always agree. */
export function listLegSegments(leg: PacedLeg, unitKm = 1): PacingSegment[] {
  const intervals = splitProfile(leg.profile, getSegmentLengthKm(leg.profile, unitKm));
  let start = findEntry(leg, 'km', 0);
  return intervals.map(({ endKm, lengthKm, gradePct }, index) => {
    // The last segment also takes a stop at the very end of the leg.
    const end = findEntry(leg, 'km', index === intervals.length - 1 ? Infinity : endKm);
    const timeSec = end.elapsedSec - start.elapsedSec;
    const movingSec = timeSec - (end.stoppedSec - start.stoppedSec);
    start = end;
    return {
      legIndex: leg.legIndex,
      km: leg.startKm + endKm,
      legKm: endKm,
      lengthKm,
      gradePct: leg.sport === 'swim' ? 0 : gradePct,
      timeSec,
      paceSecPerKm: movingSec / lengthKm,
      elapsedSec: end.elapsedSec,
    };
  });
}
