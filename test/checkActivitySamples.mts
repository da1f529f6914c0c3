// Imports real files through the API: `fit/<name>` and `tcx/<name>` for each entry of
// `expected.json`'s `fit` and `tcx` objects. A file with no calendar start must be refused.
import { ACTIVITY_FILE_ERROR_CODES } from '@taperline/domain/analysis';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { importFile, listStoredRecords } from './server/activityRequests';
import { startTestServer } from './server/testServer';

const TOTAL_TOLERANCE = 0.05;
const WEIGHTED_POWER_TOLERANCE = 0.03;
const SPORTS_BY_NAME = {
  running: 'run',
  cycling: 'bike',
  biking: 'bike',
  swimming: 'swim',
  training: 'strength',
};

function listExpectedActivities(entry) {
  return (entry.sessions ?? entry.activities)
    .filter(({ sport, start }) => sport !== 'transition' && typeof start === 'string')
    .map((session) => ({
      sport: SPORTS_BY_NAME[session.sport.toLowerCase()] ?? 'other',
      startTime: new Date(session.start).toISOString(),
      durationSec: session.timerSec ?? session.lapTimeSec,
      distanceM: session.distanceM ?? session.lapDistanceM,
      weightedPowerW: session.normalizedPower,
    }));
}

function listDifferences(expected, activities) {
  const actual = activities.find(
    ({ sport, startTime }) => sport === expected.sport && startTime === expected.startTime,
  );
  if (!actual) return [`no ${expected.sport} at ${expected.startTime}`];
  const tolerances = {
    durationSec: TOTAL_TOLERANCE,
    distanceM: TOTAL_TOLERANCE,
    weightedPowerW: expected.weightedPowerW * WEIGHTED_POWER_TOLERANCE,
  };
  return Object.keys(tolerances)
    .filter((name) => expected[name] != null)
    .filter((name) => Math.abs(actual[name] - expected[name]) > tolerances[name])
    .map((name) => `${name} is ${actual[name]}, expected ${expected[name]}`);
}

async function checkSample(server, filePath, expectedActivities) {
  const user = await server.createUser();
  const bytes = await readFile(filePath);
  await importFile(user, bytes);
  // The second import must add nothing.
  const { code } = (await importFile(user, bytes)).json();
  const activities = await listStoredRecords(server, user, 'activity');

  const problems = expectedActivities.flatMap((expected) => listDifferences(expected, activities));
  if (activities.length !== expectedActivities.length) {
    problems.push(`expected ${expectedActivities.length} activities`);
  }
  if (code && !ACTIVITY_FILE_ERROR_CODES.includes(code)) problems.push('unexpected error code');
  return { problems, summary: code ?? `${activities.length} stored` };
}

const sampleDirectory = process.argv[2];
if (!sampleDirectory) throw new Error('Usage: npm run test:activities -- <sample directory>');

const manifest = JSON.parse(await readFile(path.join(sampleDirectory, 'expected.json'), 'utf8'));
const server = await startTestServer();
try {
  for (const format of ['fit', 'tcx']) {
    for (const [fileName, entry] of Object.entries(manifest[format])) {
      const filePath = path.join(sampleDirectory, format, fileName);
      const { problems, summary } = await checkSample(
        server,
        filePath,
        listExpectedActivities(entry),
      );
      const status = problems.length === 0 ? 'ok  ' : 'FAIL';
      console.log(`${status} ${fileName}: ${[summary, ...problems].join('; ')}`);
      if (problems.length > 0) process.exitCode = 1;
    }
  }
} finally {
  await server.close();
}
