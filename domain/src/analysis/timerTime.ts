import { median, pairs, sort, sum } from 'd3-array';
import type { Pause, RawSample } from './recording';

/** A gap can be a pause only if it is this many times the usual interval between samples. */
const MIN_PAUSE_INTERVAL_RATIO = 3;

export function sumPauses(pauses: readonly Pause[]): number {
  return sum(pauses, (pause) => pause.endSec - pause.startSec);
}

/** Attributes the time by which `samples` outlast `durationSec` to their longest gaps. */
export function inferPauses(samples: readonly RawSample[], durationSec: number): Pause[] {
  let excessSec = (samples.at(-1)?.t ?? 0) - Math.round(durationSec);
  if (excessSec <= 0) return [];

  const gaps = pairs(samples, (from, to) => ({ startSec: from.t, lengthSec: to.t - from.t }));
  const usualIntervalSec = Math.max(1, median(gaps, (gap) => gap.lengthSec) ?? 1);
  const longGaps = gaps.filter(
    (gap) => gap.lengthSec >= usualIntervalSec * MIN_PAUSE_INTERVAL_RATIO,
  );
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
