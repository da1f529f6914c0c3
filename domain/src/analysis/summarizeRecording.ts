import {
  MAX_LAP_COUNT,
  sanitizeName,
  type ActivitySource,
  type FieldsOf,
  type Lap,
} from '../records';
import type { ZoneSettings } from '../zones';
import { getLocalStart } from './activityTime';
import { buildSamples } from './buildSamples';
import { validateReading } from './readings';
import type { RawLap, Recording } from './recording';
import type { Samples } from './samples';
import { scoreActivity, type ActivityMeasures } from './scoreActivity';
import { computeMean } from './series';
import { measureAscentM } from './terrain';
import { computeWeightedPower } from './weightedPower';

export type IdentifiedActivity = FieldsOf<'activity'> & { id: string };

function buildLaps(rawLaps: readonly RawLap[]): Lap[] {
  return rawLaps
    .filter((lap) => lap.durationSec > 0)
    .slice(0, MAX_LAP_COUNT)
    .map(({ durationSec, distanceM, avgHr, avgPowerW }) => ({
      durationSec,
      distanceM,
      avgHr: validateReading('hr', avgHr),
      avgPowerW: validateReading('power', avgPowerW) || null,
    }));
}

/** The device's own totals take precedence, so that they match what the athlete saw on it. */
function measureRecording(recording: Recording, samples: Samples): ActivityMeasures {
  const { t, hr, power, distanceM } = samples;
  return {
    sport: recording.sport,
    durationSec: recording.durationSec,
    distanceM: recording.distanceM ?? distanceM?.at(-1) ?? 0,
    avgHr: validateReading('hr', recording.avgHr) ?? computeMean(t, hr),
    avgPowerW: validateReading('power', recording.avgPowerW) || computeMean(t, power),
    weightedPowerW: computeWeightedPower(samples),
    effort: recording.effort ?? null,
  };
}

/** Returns the scored activity record of `recording`, and the samples to store beside it. */
export function summarizeRecording(
  provider: ActivitySource,
  recording: Recording,
  settings: ZoneSettings,
): { fields: FieldsOf<'activity'>; samples: Samples | null } {
  const { externalId, startTime, utcOffsetMin, durationSec, elapsedSec } = recording;
  const samples = buildSamples(recording);
  const measures = measureRecording(recording, samples ?? { t: [] });
  const fields = {
    provider,
    externalId,
    startTime,
    utcOffsetMin,
    localDate: getLocalStart(recording).date,
    title: sanitizeName(recording.title ?? ''),
    deviceName: sanitizeName(recording.deviceName ?? ''),
    elapsedSec: elapsedSec && elapsedSec > durationSec ? elapsedSec : null,
    ascentM: recording.ascentM ?? (samples && measureAscentM(samples)),
    laps: buildLaps(recording.laps),
    hasSamples: samples !== null,
    duplicateOfId: null,
    ...measures,
    ...scoreActivity(measures, samples, settings),
  };
  return { fields, samples };
}
