import { deriveRecordId } from '@taperline/domain/records';
import { expect, onTestFinished } from 'vitest';
import { initializeDatabase } from '@/db';
import { createHttpClient, RequestError } from '@/services/http';
import { createSyncEngine } from '@/services/sync/engine';
import { createSyncTransport } from '@/services/sync/transport';
import { SAMPLE_WORKOUT } from '../../support/sampleFields';
import { openSqlJsDriver } from '../../support/sqlJsDriver';
import { createTestPhone } from '../../support/testPhone';

/** Under this prefix, the simulation's server answers every request with a 500. */
export const FAILING_PATH_PREFIX = '/failing';

const EXPECTED_ERROR_CODES = ['offline', 'injected_error', 'unauthenticated'];

/** Each edit writes values of its own, so that a value identifies its edit. */
function buildUniqueFields(editNumber: number) {
  return { title: `Title ${editNumber}`, note: `Note ${editNumber}`, estLoad: editNumber };
}

/** A phone whose network can be made to fail. It reports its edits and pushes to `ledger`. */
export async function createSimulatedPhone({ server, baseUrl, email, clockSkewMs, ledger }) {
  const driver = await openSqlJsDriver();
  onTestFinished(() => driver.closeAsync());
  const phone = await createTestPhone({ clockSkewMs, database: await initializeDatabase(driver) });
  let user = await server.createUser({ email });
  let requestPlans = [];
  let abandonRun;
  let engine = startEngine();

  function createTransport(pathPrefix: string) {
    return createSyncTransport(
      createHttpClient({ baseUrl: baseUrl + pathPrefix, getToken: () => user.token }),
    );
  }

  async function sendRequest(request) {
    const { fault, editInFlight } = requestPlans.shift() ?? {};
    if (fault) ledger.countEvent(fault);
    if (fault === 'lostRequest') throw new RequestError('offline', 'The request was lost');
    if (fault === 'unauthorized') await user.request('DELETE', '/auth/session');
    const response = await request(
      createTransport(fault === 'serverError' ? FAILING_PATH_PREFIX : ''),
    );
    if (editInFlight) {
      ledger.countEvent('editInFlight');
      await applyEdit(editInFlight);
    }
    if (fault === 'lostResponse') throw new RequestError('offline', 'The response was lost');
    if (fault !== 'restart') return response;
    engine = startEngine();
    abandonRun();
    // A killed process runs no error handling, so the old engine waits for ever.
    return new Promise(() => undefined);
  }

  function startEngine() {
    return createSyncEngine({
      replica: phone.replica,
      getNowMs: () => Date.now() + phone.settings.clockSkewMs,
      transport: {
        pullRecords: (cursor) => sendRequest((transport) => transport.pullRecords(cursor)),
        pushChanges: (changes) =>
          sendRequest(async (transport) => {
            const response = await transport.pushChanges(changes);
            ledger.recordPush(changes, response.results);
            return response;
          }),
      },
    });
  }

  async function applyEdit({ recordIndex, operation }) {
    const id = deriveRecordId('workout', recordIndex);
    const previousRecord = await phone.getRecord('workout', id);
    ledger.countEvent('edit');
    if (previousRecord && operation === 'delete') {
      await phone.deleteRecord('workout', id);
      const { fields } = (await phone.replica.listChanges(['pending'])).at(-1);
      ledger.recordEdit({ id, fields, previousRecord: null });
      return;
    }
    const uniqueFields = buildUniqueFields(ledger.edits.length);
    const isUpdate = previousRecord && operation !== 'create';
    const fields = isUpdate ? { [operation]: uniqueFields[operation] } : uniqueFields;
    if (isUpdate) await phone.updateRecord('workout', id, fields);
    else await phone.createRecord('workout', { ...SAMPLE_WORKOUT, ...fields }, id);
    expect(await phone.getRecord('workout', id), 'the record after its edit').toMatchObject(fields);
    ledger.recordEdit({ id, fields, previousRecord });
  }

  async function runSync(plans = []) {
    requestPlans = [...plans];
    try {
      await new Promise((resolve, reject) => {
        abandonRun = resolve;
        engine.runSync().then(resolve, reject);
      });
    } catch (error) {
      if (plans.length === 0 || !EXPECTED_ERROR_CODES.includes(error.code)) throw error;
      if (error.status === 401) user = await server.createUser({ email });
    }
  }

  return { ...phone, userId: user.id, transport: createTransport(''), applyEdit, runSync };
}
