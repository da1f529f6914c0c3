import type { RawLap, RawSample, Recording } from '@taperline/domain/analysis';
import { defineInstant } from '@taperline/domain/records';
import * as yup from 'yup';
import {
  compileParser,
  findSport,
  optionalNumber,
  optionalText,
  type SportCodes,
} from '../providerParsing';

const SPORT_TYPES: SportCodes<string> = {
  swim: ['Swim'],
  bike: [
    'Ride',
    'MountainBikeRide',
    'GravelRide',
    'VirtualRide',
    'EBikeRide',
    'EMountainBikeRide',
    'Handcycle',
    'Velomobile',
  ],
  run: ['Run', 'TrailRun', 'VirtualRun'],
  strength: ['WeightTraining', 'Crossfit'],
};

const totalsSchema = yup.object({
  moving_time: yup.number().defined(),
  elapsed_time: yup.number().defined(),
  distance: optionalNumber,
  average_heartrate: optionalNumber,
  average_watts: optionalNumber,
});

const parseActivity = compileParser(
  totalsSchema.shape({
    id: yup.string().required(),
    name: optionalText,
    sport_type: yup.string().defined(),
    start_date: defineInstant(),
    utc_offset: optionalNumber,
    total_elevation_gain: optionalNumber,
    device_watts: yup.boolean().nullable(),
    device_name: optionalText,
    laps: yup.array(totalsSchema).nullable(),
  }),
);

const streamSchema = yup.object({ data: yup.array(optionalNumber).defined() }).optional();
const streamsSchema = yup.object({
  time: streamSchema,
  distance: streamSchema,
  heartrate: streamSchema,
  velocity_smooth: streamSchema,
  watts: streamSchema,
  altitude: streamSchema,
});
const parseStreams = compileParser(streamsSchema);

export const STREAM_KEYS = Object.keys(streamsSchema.fields);

function toSamples(streams: ReturnType<typeof parseStreams>, hasPowerMeter: boolean): RawSample[] {
  return (streams.time?.data ?? []).map((offsetSec, index) => ({
    t: offsetSec ?? 0,
    hr: streams.heartrate?.data[index],
    speed: streams.velocity_smooth?.data[index],
    power: hasPowerMeter ? streams.watts?.data[index] : null,
    eleM: streams.altitude?.data[index],
    distanceM: streams.distance?.data[index],
  }));
}

export function convertStravaActivity(activityJson: unknown, streamsJson: unknown): Recording {
  const activity = parseActivity(activityJson);
  // Without a power meter, Strava reports its own estimate in the same fields.
  const hasPowerMeter = activity.device_watts === true;
  const convertTotals = (totals: yup.InferType<typeof totalsSchema>): RawLap => ({
    durationSec: totals.moving_time || totals.elapsed_time,
    distanceM: totals.distance ?? 0,
    avgHr: totals.average_heartrate,
    avgPowerW: hasPowerMeter ? totals.average_watts : null,
  });
  return {
    ...convertTotals(activity),
    externalId: activity.id,
    sport: findSport(SPORT_TYPES, activity.sport_type),
    title: activity.name,
    startTime: new Date(activity.start_date).toISOString(),
    utcOffsetMin: activity.utc_offset == null ? null : Math.round(activity.utc_offset / 60),
    elapsedSec: activity.elapsed_time,
    ascentM: activity.total_elevation_gain,
    deviceName: activity.device_name,
    samples: toSamples(parseStreams(streamsJson), hasPowerMeter),
    laps: (activity.laps ?? []).map(convertTotals),
  };
}
