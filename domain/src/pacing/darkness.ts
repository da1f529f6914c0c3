import { range } from 'd3-array';
import { addSeconds } from 'date-fns/addSeconds';
import { getPosition as getSunPosition } from 'suncalc';
import type { Position } from '../records';

/** The end of civil twilight, past which a runner needs a lamp. */
const DARK_SUN_ALTITUDE_DEG = -6;
const SAMPLE_INTERVAL_SEC = 300;

/** In seconds since the start of the race. */
interface DarkPeriod {
  startSec: number;
  endSec: number;
}

export function isDarkAt(instant: Date, { lat, lon }: Position): boolean {
  return getSunPosition(instant, lat, lon).altitude < DARK_SUN_ALTITUDE_DEG;
}

/** Returns when it is dark at `position` from `start` to `finishSec`, to about five minutes. */
export function listDarkPeriods(start: Date, finishSec: number, position: Position): DarkPeriod[] {
  const periods: DarkPeriod[] = [];
  for (const startSec of range(0, finishSec, SAMPLE_INTERVAL_SEC)) {
    if (!isDarkAt(addSeconds(start, startSec), position)) continue;
    const endSec = Math.min(startSec + SAMPLE_INTERVAL_SEC, finishSec);
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.endSec === startSec) lastPeriod.endSec = endSec;
    else periods.push({ startSec, endSec });
  }
  return periods;
}
