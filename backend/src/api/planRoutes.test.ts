import { generatePlan } from '@taperline/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildPlanRequest, buildRun } from '../../../test/plans/requests';
import { startTestServer, type TestServer, type TestUser } from '../../../test/server/testServer';

let server: TestServer;
let proAthlete: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  proAthlete = await server.createUser({ pro: true });
});
afterAll(() => server.close());

it('answers with the plan of generatePlan', async () => {
  const request = buildPlanRequest({ recent: undefined });
  expect((await proAthlete.request('POST', '/plans', request)).json()).toEqual(
    generatePlan(request),
  );
});

it('answers 403 without Pro', async () => {
  const athlete = await server.createUser();
  expect((await athlete.request('POST', '/plans', buildPlanRequest())).statusCode).toBe(403);
});

it.each([
  ['today', { today: '2027-02-30' }],
  ['profile.weeklyHours', { profile: { weeklyHours: 26 } }],
  ['profile.experience', { profile: { experience: 'elite' } }],
  ['race', { race: undefined }],
  ['race.date', { race: buildRun(10, -1) }],
  ['race.date', { race: buildRun(10, 200) }],
  ['race.disciplines', { race: { ...buildRun(10, 8), disciplines: [] } }],
  ['race.disciplines.0.km', { race: buildRun(0, 8) }],
  ['goal.timeSec', { goal: { type: 'time' } }],
  ['availableDays', { availableDays: [] }],
  ['availableDays.0', { availableDays: [0, 7] }],
  ['longSessionDay', { longSessionDay: 1 }],
  ['recent.weeklyHours', { recent: { weeklyHours: -1 } }],
  ['breaks', { breaks: [{ reason: 'travel', from: '2027-02-02', to: '2027-02-01' }] }],
])('answers 400 naming %s (case %#)', async (field, overrides) => {
  const response = await proAthlete.request('POST', '/plans', buildPlanRequest(overrides));
  expect(response.statusCode).toBe(400);
  expect(response.json()).toMatchObject({ field, message: expect.stringContaining(field) });
});
