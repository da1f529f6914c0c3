import { CourseBuilder, type BuiltCourse } from './buildCourse';
import { CourseError } from './courseError';
import { readGpxDocument } from './gpxDocument';
import { parsePoint, parseWaypoints } from './gpxPoints';
import { matchWaypoints } from './matchWaypoints';

const CHARACTERS_PER_BATCH = 2_000_000;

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
  pointTagName: string;
  builder: CourseBuilder;
  pointCount: number;
  invalidPointCount: number;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Adds to `path` the points of `segment` whose tags start from `startIndex` up to `endIndex`. Returns
 * the index of the next point's tag, or -1. It jumps from tag to tag with `indexOf`, because Hermes
 * has no JIT and a loop over characters is several times slower.
 */
function readBatch(
  path: ParsedPath,
  segment: string,
  startIndex: number,
  endIndex: number,
): number {
  const startTag = `<${path.pointTagName}`;
  let index = segment.indexOf(startTag, startIndex);
  while (index >= 0 && index < endIndex) {
    const point = parsePoint(segment, index, path.pointTagName);
    if (point) path.builder.addPoint(point);
    else path.invalidPointCount++;
    path.pointCount++;
    index = segment.indexOf(startTag, index + 1);
  }
  return index;
}

async function readPath(
  xml: string,
  { pointTagName, segmentDelimiter }: PathSyntax,
  { onProgress }: GpxOptions,
): Promise<ParsedPath> {
  const path = { pointTagName, builder: new CourseBuilder(), pointCount: 0, invalidPointCount: 0 };
  let segmentOffset = 0;
  let batchEndOffset = CHARACTERS_PER_BATCH;
  for (const segment of xml.split(segmentDelimiter)) {
    let nextIndex = readBatch(path, segment, 0, batchEndOffset - segmentOffset);
    while (nextIndex >= 0) {
      onProgress?.(batchEndOffset / xml.length);
      await yieldToEventLoop();
      batchEndOffset += CHARACTERS_PER_BATCH;
      nextIndex = readBatch(path, segment, nextIndex, batchEndOffset - segmentOffset);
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
