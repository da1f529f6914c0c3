import type { RawSample } from '@taperline/domain/analysis';
import { KM_PER_DEGREE } from '@taperline/domain/courses';
import { START_TIME } from './recordings';

function formatTime(startTime: string, offsetSec: number) {
  return new Date(Date.parse(startTime) + offsetSec * 1000).toISOString();
}

/** A track heading north, with one `trkseg` for each of `segments`. */
export function buildActivityGpx(
  segments: RawSample[][],
  { startTime = START_TIME, type = 'running', name = 'Morning Session' } = {},
) {
  const formatPoint = ({ t, distanceM, hr }: RawSample) =>
    `<trkpt lat="${(46 + distanceM! / 1000 / KM_PER_DEGREE).toFixed(8)}" lon="7.0">` +
    `<ele>100.0</ele><time>${formatTime(startTime, t)}</time>` +
    `<extensions><gpxtpx:hr>${hr ?? ''}</gpxtpx:hr></extensions></trkpt>\n`;
  const body = segments.map((segment) => `<trkseg>${segment.map(formatPoint).join('')}</trkseg>`);
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<trk><name>${name}</name><type>${type}</type>${body.join('')}</trk></gpx>`;
}

/** One activity, with a lap for each of `laps`. */
export function buildTcx(laps: RawSample[][], { startTime = START_TIME, sport = 'Running' } = {}) {
  const formatPoint = ({ t, distanceM, eleM, hr, power, speed }: RawSample) =>
    `<Trackpoint><Time>${formatTime(startTime, t)}</Time>` +
    `<AltitudeMeters>${eleM?.toFixed(1) ?? ''}</AltitudeMeters>` +
    `<DistanceMeters>${distanceM!.toFixed(2)}</DistanceMeters>` +
    `<HeartRateBpm><Value>${hr ?? ''}</Value></HeartRateBpm><Extensions><ns3:TPX>` +
    `<ns3:Speed>${speed?.toFixed(3) ?? ''}</ns3:Speed><ns3:Watts>${power ?? ''}</ns3:Watts>` +
    `</ns3:TPX></Extensions></Trackpoint>\n`;
  const formatLap = (samples: RawSample[]) =>
    `<Lap StartTime="${formatTime(startTime, samples[0]!.t)}">` +
    `<TotalTimeSeconds>${samples.at(-1)!.t - samples[0]!.t}</TotalTimeSeconds>` +
    `<DistanceMeters>${(samples.at(-1)!.distanceM! - samples[0]!.distanceM!).toFixed(2)}</DistanceMeters>` +
    `<Track>${samples.map(formatPoint).join('')}</Track></Lap>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="${sport}"><Id>${startTime}</Id>${laps.map(formatLap).join('')}
</Activity></Activities></TrainingCenterDatabase>`;
}
