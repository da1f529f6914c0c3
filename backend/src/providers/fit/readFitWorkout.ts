import type { Recording } from '@taperline/domain/analysis';
import { readFit } from './readFit';

/** Reads a workout's FIT file, and takes what the file lacks from the provider's `summary`. */
export async function readFitWorkout(bytes: Uint8Array, summary: Recording): Promise<Recording[]> {
  const legs = await readFit(bytes, summary.externalId);
  return legs.map((leg) => ({
    ...leg,
    title: summary.title,
    sport: leg.sport === 'other' && legs.length === 1 ? summary.sport : leg.sport,
    utcOffsetMin: summary.utcOffsetMin ?? leg.utcOffsetMin,
  }));
}
