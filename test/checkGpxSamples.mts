// Checks the GPX reader against a directory of real files: `gpx/<name>` for each entry of
// `expected.json`'s `gpx` object. A file whose expected length is 0 must be refused.
import { CourseError, courseFromGpx } from '@taperline/domain/courses';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const TOLERANCE_M = 0.1;

interface ExpectedLengths {
  trackHaversineM: number;
  routeHaversineM: number;
}

async function checkSample(filePath: string, expected: ExpectedLengths) {
  const expectedM = expected.trackHaversineM || expected.routeHaversineM;
  try {
    const { totalKm } = await courseFromGpx(await readFile(filePath));
    const actualM = totalKm * 1000;
    return {
      isCorrect: Math.abs(actualM - expectedM) <= TOLERANCE_M,
      summary: `${actualM.toFixed(2)} m, expected ${expectedM} m`,
    };
  } catch (error) {
    if (!(error instanceof CourseError)) throw error;
    return { isCorrect: expectedM === 0, summary: `${error.code}, expected ${expectedM} m` };
  }
}

const sampleDirectory = process.argv[2];
if (!sampleDirectory) throw new Error('Usage: npm run test:gpx -- <sample directory>');

const manifest = JSON.parse(await readFile(path.join(sampleDirectory, 'expected.json'), 'utf8'));
for (const [fileName, expected] of Object.entries<ExpectedLengths>(manifest.gpx)) {
  const { isCorrect, summary } = await checkSample(
    path.join(sampleDirectory, 'gpx', fileName),
    expected,
  );
  console.log(`${isCorrect ? 'ok  ' : 'FAIL'} ${fileName}: ${summary}`);
  if (!isCorrect) process.exitCode = 1;
}
