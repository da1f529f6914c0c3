import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { courseFromGpx, CourseError, MAX_GPX_BYTES } from '.';

const createPoint = (lat, eleM, lon = -0.0009) =>
  `<trkpt lat="${lat}" lon="${lon}"><ele>${eleM}</ele></trkpt>`;
const createTrack = (points) => `<trk><trkseg>${points.join('\n')}</trkseg></trk>`;
const createWaypoint = (lat, name, lon = -0.0009) =>
  `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`;
const createGpx = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">${body}</gpx>`;
const convertToRoute = (xml) => xml.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte');
const readText = (text) => courseFromGpx(Buffer.from(text));

const TRACK = createTrack([
  createPoint(46, 1000),
  createPoint(46.001, 1005),
  createPoint(46.002, 1010),
]);
const CLEAN_GPX = createGpx(TRACK);

describe('spellings of one course', () => {
  it.each([
    ['a decimal comma', CLEAN_GPX.replace('46.001', '46,001')],
    ['an exponent', CLEAN_GPX.replaceAll('-0.0009', '-9.0E-4')],
    ['single quotes', CLEAN_GPX.replaceAll('"', "'")],
    ['lon before lat', CLEAN_GPX.replace(/(lat="\S+") (lon="\S+?")/g, '$2 $1')],
    ['line breaks in a tag', CLEAN_GPX.replaceAll(' lon=', '\r\n\tlon = ')],
    ['a prefix on every tag', CLEAN_GPX.replace(/<(\/?)(\w)/g, '<$1g:$2')],
    ['a prefix on points only', CLEAN_GPX.replaceAll('trkpt', 'g:trkpt')],
    ['an empty elevation', CLEAN_GPX.replace('1005', '')],
    ['a blank elevation', CLEAN_GPX.replace('1005', ' ')],
    ['a self-closing elevation', CLEAN_GPX.replace('<ele>1005</ele>', '<ele/>')],
    ['an elevation in CDATA', CLEAN_GPX.replace('1010', '<![CDATA[1010]]>')],
    ['a time before the elevation', CLEAN_GPX.replaceAll('<ele>', '<time>2027</time><ele>')],
    [
      'a point in a comment',
      CLEAN_GPX.replace('<trkseg>', `<trkseg><!-- ${createPoint(50, 1)} -->`),
    ],
    [
      'a point in CDATA',
      CLEAN_GPX.replace('<trk>', `<trk><desc><![CDATA[${createPoint(50, 1)}]]></desc>`),
    ],
    ['a blank line before the declaration', `\n${CLEAN_GPX}`],
    ['a UTF-8 byte order mark', `\ufeff${CLEAN_GPX}`],
    ['UTF-16LE', Buffer.from(`\ufeff${CLEAN_GPX}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CLEAN_GPX}`, 'utf16le').swap16()],
    ['a route', convertToRoute(CLEAN_GPX)],
    ['a route beside an empty track', createGpx(convertToRoute(TRACK) + createTrack([]))],
    ['a route beside the track', createGpx(convertToRoute(TRACK.replace('46.002', '47')) + TRACK)],
  ])('reads %s like the clean file', async (_name, content) => {
    const expected = await readText(CLEAN_GPX);
    const points = expected.points.map((point) => ({ ...point, eleM: expect.closeTo(point.eleM) }));
    expect(await readText(content)).toEqual({ ...expected, points });
  });
});

describe('files with no course', () => {
  it.each([
    ['emptyFile', ' \n'],
    ['notXml', 'Shopping list: gels'],
    ['htmlPage', '<!DOCTYPE html><html><body>Sign in</body></html>'],
    ['notGpx', '<?xml version="1.0"?><kml></kml>'],
    ['truncatedFile', CLEAN_GPX.slice(0, -25)],
    ['truncatedFile', `${CLEAN_GPX.slice(0, -25)}<extensions><gpxtpx:hr>140</gpxtpx:hr>`],
    ['waypointsOnly', createGpx(createWaypoint(46, 'A') + createWaypoint(47, 'B'))],
    ['noPoints', '<gpx version="1.1"/>'],
    ['singlePoint', createGpx(createTrack([createPoint(46, 1)]))],
    ['zeroLength', createGpx(createTrack([createPoint(46, 1), createPoint(46, 2)]))],
    ['invalidCoordinates', createGpx(createTrack([createPoint(146, 1), createPoint('north', 2)]))],
  ])('rejects with %s', async (code, text) => {
    await expect(readText(text)).rejects.toMatchObject({ code });
  });

  it('rejects a file over 20 MB', async () => {
    await expect(courseFromGpx(new Uint8Array(MAX_GPX_BYTES + 1))).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  });
});

describe('tracks', () => {
  it('reads every track without the gap between them', async () => {
    const course = await readText(createGpx(TRACK + TRACK.replaceAll('"46', '"47')));
    expect(course.totalKm).toBeCloseTo(0.4448, 4);
  });

  it('warns about a skipped point', async () => {
    const { warnings } = await readText(CLEAN_GPX.replace('46.001', ''));
    expect(warnings).toEqual([{ code: 'invalidPoints', pointCount: 1 }]);
  });

  const longGpx = Buffer.from(
    createGpx(
      createTrack(Array.from({ length: 85_000 }, (_, index) => createPoint(46 + index / 1e5, 1))),
    ),
  );

  it('reports progress through a long track', async () => {
    const onProgress = vi.fn();
    await courseFromGpx(longGpx, { onProgress });
    expect(onProgress.mock.calls).toEqual([[expect.closeTo(0.4, 1)], [expect.closeTo(0.8, 1)]]);
  });

  it('lets timers run while it reads a long track', async () => {
    const onTimeout = vi.fn();
    setTimeout(onTimeout, 0);
    await courseFromGpx(longGpx);
    expect(onTimeout).toHaveBeenCalled();
  });
});

describe('waypoints', () => {
  const readCheckpoints = async (body) => (await readText(createGpx(body))).checkpoints;

  it('projects a nearby waypoint between two points', async () => {
    expect(await readCheckpoints(createWaypoint(46.0015, 'Bridge', -0.0005) + TRACK)).toEqual([
      { name: 'Bridge', km: expect.closeTo(0.1668, 4), aid: false },
    ]);
  });

  it('ignores a distant waypoint', async () => {
    expect(await readCheckpoints(createWaypoint(46.001, 'Hotel', 0.02) + TRACK)).toEqual([]);
  });

  it('ignores a waypoint at the finish', async () => {
    expect(await readCheckpoints(createWaypoint(46.002, 'FINISH') + TRACK)).toEqual([]);
  });

  it.each(['Turn left onto Main St', 'Turn sligh', 'Right'])(
    'ignores the turn instruction "%s"',
    async (name) => {
      expect(await readCheckpoints(createWaypoint(46.001, name) + TRACK)).toEqual([]);
    },
  );

  it('lists both passes of an out-and-back course', async () => {
    const track = createTrack([createPoint(46, 1), createPoint(46.1, 2), createPoint(46, 1)]);
    const checkpoints = await readCheckpoints(createWaypoint(46.05, 'Hut') + track);
    expect(checkpoints.map(({ km }) => km)).toEqual([expect.closeTo(5.56), expect.closeTo(16.68)]);
  });

  it('recognises an aid station by its name', async () => {
    expect(await readCheckpoints(createWaypoint(46.001, 'Aid 1') + TRACK)).toMatchObject([
      { aid: true },
    ]);
  });

  it.each([
    ['Caf&#233; &amp; bar &#x1F3C1;', 'Café & bar 🏁'],
    ['<![CDATA[A <b> &amp; c]]>', 'A <b> &amp; c'],
    ['A&#0;B&#xD83C;', 'A B'],
  ])('reads the name %s as %s', async (name, expected) => {
    expect(await readCheckpoints(createWaypoint(46.001, name) + TRACK)).toMatchObject([
      { name: expected },
    ]);
  });

  it('leaves an entity from the DOCTYPE unexpanded', async () => {
    const text = `<!DOCTYPE gpx [<!ENTITY hut "Hut">]><gpx>${createWaypoint(46.001, '&hut;')}${TRACK}</gpx>`;
    expect((await readText(text)).checkpoints).toMatchObject([{ name: '&hut;' }]);
  });

  it('warns when there are more than it can store', async () => {
    const { warnings } = await readText(
      createGpx(createWaypoint(46.001, 'Turn').repeat(201) + TRACK),
    );
    expect(warnings).toEqual([{ code: 'tooManyCheckpoints' }]);
  });
});

describe('damaged files', () => {
  const pointArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 300 }), fc.integer({ min: -5, max: 3000 }))
    .map(([offset, eleM]) => createPoint(46 + offset / 10_000, eleM));
  const gpxArbitrary = fc
    .array(fc.array(pointArbitrary).map(createTrack), { minLength: 1, maxLength: 3 })
    .map((tracks) => createGpx(createWaypoint(46.01, 'Aid') + tracks.join('')));
  const mutationArbitrary = fc.record({
    offset: fc.nat(),
    deleteCount: fc.nat(12),
    insertion: fc.oneof(
      fc.string(),
      fc.constantFrom(
        '<!--',
        '<![CDATA[',
        '<!',
        '"',
        '<trkpt',
        '</trkseg>',
        'e999',
        'NaN',
        '-',
        '&#99999999;',
      ),
    ),
  });

  function applyMutation(text, { offset, deleteCount, insertion }) {
    const index = offset % text.length;
    return text.slice(0, index) + insertion + text.slice(index + deleteCount);
  }

  function isFiniteCourse({ totalKm, ascentM, points, checkpoints }) {
    const values = [
      totalKm,
      ascentM,
      ...points.flatMap(Object.values),
      ...checkpoints.map(({ km }) => km),
    ];
    return totalKm > 0 && points.length >= 2 && values.every(Number.isFinite);
  }

  it('rejects a file that is cut anywhere before its end tag', async () => {
    const property = fc.asyncProperty(gpxArbitrary, fc.nat(), async (text, offset) => {
      await expect(readText(text.slice(0, offset % (text.length - 1)))).rejects.toThrow(
        CourseError,
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('gives a finite course or a CourseError for a mutated file', async () => {
    const property = fc.asyncProperty(
      gpxArbitrary,
      fc.array(mutationArbitrary),
      (text, mutations) =>
        readText(mutations.reduce(applyMutation, text)).then(
          isFiniteCourse,
          (error) => error instanceof CourseError,
        ),
    );
    await fc.assert(property, { seed: 2, numRuns: 1000 });
  });
});
