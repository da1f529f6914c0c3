import { group, sort } from 'd3-array';
import type { RacePrediction } from '../pacing';
import type { RaceTimeline } from './timeline';

/**
 * Returns the timeline of `prediction`. With `hasLegTotals`, the order of the legs is unknown, so
 * the timeline has only a duration.
 */
export function getPredictedTimeline(
  prediction: RacePrediction,
  hasLegTotals: boolean,
): RaceTimeline {
  const durationMin = prediction.finishSec / 60;
  if (hasLegTotals) return { durationMin, legs: [], aidStations: [] };

  const { segments, checkpoints } = prediction;
  const timedPoints = [
    ...segments.map((segment) => ({ ...segment, km: segment.legKm })),
    ...checkpoints,
  ];
  const pointsByLegIndex = group(
    sort(timedPoints, ({ elapsedSec }) => elapsedSec),
    ({ legIndex }) => legIndex,
  );

  return {
    durationMin,
    legs: prediction.legs.map(({ legIndex, sport, startSec, endSec }) => ({
      sport,
      startMin: startSec / 60,
      endMin: endSec / 60,
      splits: (pointsByLegIndex.get(legIndex) ?? []).map(({ elapsedSec, km }) => ({
        minute: elapsedSec / 60,
        km,
      })),
    })),
    aidStations: checkpoints
      .filter(({ aid }) => aid)
      .map(({ name, elapsedSec }) => ({ name, minute: elapsedSec / 60 })),
  };
}
