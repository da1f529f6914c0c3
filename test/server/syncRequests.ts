import type { RecordKind } from '@taperline/domain/records';
import type { FieldValues, PullResponse, PushResponse, SyncChange } from '@taperline/domain/sync';
import type { TestUser } from './testServer';

const RACE_ID = crypto.randomUUID();

/** By kind, a valid record that holds only the fields without a default. */
export const MINIMAL_FIELDS: Partial<Record<RecordKind, FieldValues>> = {
  profile: { experience: 'beginner' },
  zone: { sport: 'run', metric: 'hr', index: 1, lower: 100, upper: 130 },
  plannedRace: { name: 'Spring 10K', date: '2031-04-19', sport: 'run', distanceKm: 10 },
  course: {
    plannedRaceId: RACE_ID,
    source: 'drawn',
    points: [
      { lat: 42, lon: -71, eleM: 0 },
      { lat: 42.1, lon: -71, eleM: 5.5 },
    ],
    totalKm: 11.119,
    ascentM: 6,
  },
  trainingPlan: {
    plannedRaceId: RACE_ID,
    createdAt: '2026-01-05T10:00:00.000Z',
    startDate: '2026-01-05',
    blocks: [],
  },
  workout: {
    date: '2026-01-06',
    sport: 'run',
    title: 'Easy run',
    steps: [{ type: 'interval', durationSec: 3600, target: { zone: 2 } }],
    estDurationMin: 60,
    estLoad: 49,
  },
  pacingPlan: {
    plannedRaceId: RACE_ID,
    effortType: 'pace',
    effortValue: 300,
    segments: [{ km: 1, gradePct: 0, timeSec: 300 }],
    finishSec: 300,
  },
  nutritionPlan: {
    plannedRaceId: RACE_ID,
    durationMin: 240,
    intensity: 'hard',
    sweat: 'low',
    hourly: [],
  },
  checklistItem: { plannedRaceId: RACE_ID, text: 'Pin the bib' },
  savedLocation: { plannedRaceId: RACE_ID, name: 'Hotel', category: 'hotel', lat: 42, lon: -71 },
  poster: { subjectType: 'race', subjectId: RACE_ID, template: 'ember' },
};

export function createStamp(offsetSec = 0): string {
  return new Date(Date.now() + offsetSec * 1000).toISOString();
}

export function createChange(
  kind: RecordKind,
  fields = {},
  updatedAt = createStamp(-3600),
): SyncChange {
  return {
    kind,
    id: crypto.randomUUID(),
    updatedAt,
    fields: { ...MINIMAL_FIELDS[kind], ...fields },
  };
}

export function createUpdate(
  { kind, id }: SyncChange,
  fields: FieldValues,
  updatedAt = createStamp(),
) {
  return { kind, id, updatedAt, fields };
}

/** Returns, for each change, `applied` or the code of its refusal. */
export async function pushChanges(user: TestUser, ...changes: unknown[]): Promise<string[]> {
  const response = await user.request('POST', '/sync', { changes });
  return response.json<PushResponse>().results.map((result) => result.code ?? result.status);
}

export async function pullPage(user: TestUser, since = '') {
  return (await user.request('GET', `/sync?since=${since}`)).json<PullResponse>();
}

export async function pullFirstRecord(user: TestUser) {
  return (await pullPage(user)).records[0];
}
