import { CourseBuilder, type BuiltCourse } from './buildCourse';
import { CourseError } from './courseError';
import { readGpxDocument } from './gpxDocument';
import { parsePoint, parseWaypoints } from './gpxPoints';
import { matchWaypoints } from './matchWaypoints';

const POINTS_PER_BATCH = 10_000;

export interface GpxOptions {
  /** Receives the fraction of the document that has been read, after each batch of points. */
  onProgress?: (fraction: number) => void;
}

interface PathSyntax {
  pointTagName: string;
  segmentDelimiter: string;
}

/** `kseg>` ends both `trkseg` tags, and its rare first letter makes the search quick. */
const TRACK_SYNTAX: PathSyntax = { pointTagName: 'trkpt', segmentDelimiter: 'kseg>' };
const ROUTE_SYNTAX: PathSyntax = { pointTagName: 'rtept', segmentDelimiter: '</rte>' };

interface ParsedPath {
  builder: CourseBuilder;
  pointCount: number;
  invalidPointCount: number;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Adds up to `POINTS_PER_BATCH` points of `segment` to `path`, starting at the tag at `startIndex`.
 * Returns the index of the next point's tag, or -1. It jumps from tag to tag with `indexOf`, because
 * Hermes has no JIT and a loop over characters is several times slower.
 */
function readBatch(segment: string, startIndex: number, tagName: string, path: ParsedPath): number {
  const startTag = `<${tagName}`;
  let index = startIndex;
  do {
    const point = parsePoint(segment, index, tagName);
    if (point) path.builder.addPoint(point);
    else path.invalidPointCount++;
    path.pointCount++;
    index = segment.indexOf(startTag, index + 1);
  } while (index >= 0 && path.pointCount % POINTS_PER_BATCH !== 0);
  return index;
}

async function readPath(
  xml: string,
  { pointTagName, segmentDelimiter }: PathSyntax,
  { onProgress }: GpxOptions,
): Promise<ParsedPath> {
  const path = { builder: new CourseBuilder(), pointCount: 0, invalidPointCount: 0 };
  let segmentOffset = 0;
  for (const segment of xml.split(segmentDelimiter)) {
    let index = segment.indexOf(`<${pointTagName}`);
    while (index >= 0) {
      index = readBatch(segment, index, pointTagName, path);
      if (path.pointCount % POINTS_PER_BATCH === 0) {
        onProgress?.((segmentOffset + (index < 0 ? segment.length : index)) / xml.length);
        await yieldToEventLoop();
      }
    }
    path.builder.endSegment();
    segmentOffset += segment.length + segmentDelimiter.length;
  }
  return path;
}

/** Reads the tracks or, when they have no length and the file has a route, the routes. */
async function readCoursePath(xml: string, options: GpxOptions): Promise<ParsedPath> {
  const track = await readPath(xml, TRACK_SYNTAX, options);
  const usesRoute = track.builder.totalKm === 0 && xml.includes(`<${ROUTE_SYNTAX.pointTagName}`);
  return usesRoute ? readPath(xml, ROUTE_SYNTAX, options) : track;
}

function assertEnoughPoints(
  { pointCount, invalidPointCount }: ParsedPath,
  waypointCount: number,
): void {
  if (pointCount - invalidPointCount >= 2) return;
  if (invalidPointCount > 0) {
    throw new CourseError(
      'invalidCoordinates',
      `${invalidPointCount} of ${pointCount} points have an invalid lat or lon`,
    );
  }
  if (pointCount === 1) throw new CourseError('singlePoint', 'A course needs at least 2 points');
  if (waypointCount > 0) throw new CourseError('waypointsOnly', 'The file has only <wpt> elements');
  throw new CourseError('noPoints', 'The file has no <trkpt> or <rtept> element');
}

/** Reads a GPX file into a course that is ready to store. Rejects with a `CourseError`. */
export async function courseFromGpx(
  bytes: Uint8Array,
  options: GpxOptions = {},
): Promise<BuiltCourse> {
  const xml = readGpxDocument(bytes);
  const path = await readCoursePath(xml, options);
  const waypoints = parseWaypoints(xml);
  assertEnoughPoints(path, waypoints.length);

  const course = path.builder.build();
  const { checkpoints, isTruncated } = matchWaypoints(course.points, waypoints);
  if (path.invalidPointCount > 0) {
    course.warnings.push({ code: 'invalidPoints', pointCount: path.invalidPointCount });
  }
  if (isTruncated) course.warnings.push({ code: 'tooManyCheckpoints' });
  return { ...course, checkpoints };
}
