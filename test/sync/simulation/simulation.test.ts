import { range } from 'd3-array';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { listStampedRecords } from '@/db/stampedRecords';
import { startTestServer } from '../../server/testServer';
import { createUserBackup } from '../syncBackends';
import { generateHistory } from './history';
import { createLedger } from './ledger';
import { createSimulatedPhone, FAILING_PATH_PREFIX } from './simulatedPhone';

// At worst: find that a creation was lost, resend it, resend the edits after it, and pull them.
const FINAL_ROUND_COUNT = 4;
const QUICK_HISTORY_COUNT = 12;
const historyCount = Number(process.env.HISTORY_COUNT ?? QUICK_HISTORY_COUNT);

const eventCounts = {};
let server;
let baseUrl;

beforeAll(async () => {
  server = await startTestServer();
  server.app.route({
    method: ['GET', 'POST'],
    url: `${FAILING_PATH_PREFIX}/sync`,
    handler: (_request, reply) => reply.code(500).send({ code: 'injected_error' }),
  });
  baseUrl = await server.listen();
});

afterEach(() => vi.useRealTimers());

afterAll(async () => {
  if (process.env.HISTORY_COUNT) console.table(eventCounts);
  await server.close();
});

async function playSteps(steps, phones, ledger) {
  let restoreBackup = await createUserBackup(server, phones[0].userId);
  for (const { phoneIndex, delayMs, action } of steps) {
    const phone = phones[phoneIndex];
    vi.setSystemTime(Date.now() + delayMs);
    switch (action.type) {
      case 'edit':
        await phone.applyEdit(action.edit);
        break;
      case 'sync':
        await phone.runSync(action.requestPlans);
        break;
      case 'setClock':
        phone.settings.clockSkewMs = action.clockSkewMs;
        break;
      case 'createBackup':
        restoreBackup = await createUserBackup(server, phone.userId);
        break;
      case 'restoreBackup':
        ledger.countEvent('restoreBackup');
        await restoreBackup();
    }
  }
}

function indexFieldsById(records) {
  return Object.fromEntries(records.map(({ id, fields }) => [id, fields]));
}

function listAllWorkouts({ database, ownerId }) {
  return database.read((connection) => listStampedRecords({ connection, ownerId }, 'workout'));
}

it.each(range(1, historyCount + 1))(
  'three phones converge and lose nothing in history %d',
  async (seed) => {
    vi.setSystemTime(Date.now());
    const { initialClockSkewsMs, steps } = generateHistory(seed);
    const ledger = createLedger(eventCounts);
    const email = `history-${seed}@example.com`;
    const phones = [];
    for (const clockSkewMs of initialClockSkewsMs) {
      phones.push(await createSimulatedPhone({ server, baseUrl, email, clockSkewMs, ledger }));
    }

    await playSteps(steps, phones, ledger);

    vi.setSystemTime(Date.now() + 1000);
    for (const phone of range(FINAL_ROUND_COUNT).flatMap(() => phones)) await phone.runSync();

    expect(ledger.listLostEdits()).toEqual([]);
    expect(ledger.listMisorderedEdits()).toEqual([]);
    expect(ledger.listRestampedEdits()).toEqual([]);
    const expectedFields = ledger.getExpectedFields();
    expect(indexFieldsById((await phones[0].transport.pullRecords(null)).records)).toEqual(
      expectedFields,
    );
    for (const phone of phones) {
      expect(indexFieldsById(await listAllWorkouts(phone))).toEqual(expectedFields);
      expect(await phone.replica.listChanges(['pending', 'acknowledged', 'refused'])).toEqual([]);
    }
  },
);
