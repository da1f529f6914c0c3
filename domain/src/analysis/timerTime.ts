import { median, pairs, sort, sum } from 'd3-array';
import type { Pause, RawSample } from './recording';

const MIN_GAP_INTERVAL_RATIO = 3;

/** Returns the shortest time between two samples that the device's sampling rate does not explain. */
export function computeMinGapSec(samples: readonly RawSample[]): number {
  const usualIntervalSec = median(pairs(samples, (from, to) => to.t - from.t)) ?? 1;
  return Math.max(1, usualIntervalSec) * MIN_GAP_INTERVAL_RATIO;
}

export function sumPauses(pauses: readonly Pause[]): number {
  return sum(pauses, (pause) => pause.endSec - pause.startSec);
}

/** Attributes the time by which `samples` outlast `durationSec` to their longest gaps. */
export function inferPauses(samples: readonly RawSample[], durationSec: number): Pause[] {
  let excessSec = (samples.at(-1)?.t ?? 0) - Math.round(durationSec);
  if (excessSec <= 0) return [];

  const gaps = pairs(samples, (from, to) => ({ startSec: from.t, lengthSec: to.t - from.t }));
  const minGapSec = computeMinGapSec(samples);
  const longGaps = gaps.filter((gap) => gap.lengthSec >= minGapSec);
  const pauses: Pause[] = [];
  for (const { startSec, lengthSec } of sort(longGaps, (gap) => -gap.lengthSec)) {
    if (excessSec <= 0) break;
    pauses.push({ startSec, endSec: startSec + Math.min(lengthSec, excessSec) });
    excessSec -= lengthSec;
  }
  return sort(pauses, (pause) => pause.startSec);
}

/** Splits `samples` at each pause and converts `t` to timer time. Samples in a pause are dropped. */
export function splitAtPauses(
  samples: readonly RawSample[],
  pauses: readonly Pause[],
): RawSample[][] {
  const segments: RawSample[][] = [[]];
  let pauseIndex = 0;
  let pausedSec = 0;
  for (const sample of samples) {
    let pause = pauses[pauseIndex];
    while (pause && sample.t >= pause.endSec) {
      pausedSec += pause.endSec - pause.startSec;
      segments.push([]);
      pause = pauses[++pauseIndex];
    }
    const isPaused = pause !== undefined && sample.t > pause.startSec;
    if (!isPaused) segments[pauseIndex]!.push({ ...sample, t: Math.round(sample.t - pausedSec) });
  }
  return segments;
}
