import type { RecordKind } from '@taperline/domain/records';
import type { PullResponse, PushResponse, SyncRecord } from '@taperline/domain/sync';
import { requestDevJson } from '../../dev/common/requestDevJson';
import { buildCreateChange, type TestRecord } from '../support/records';

export const APP_URL = process.env.E2E_APP_URL!;
export const API_URL = process.env.E2E_API_URL!;

export type AccountApi = Awaited<ReturnType<typeof createAccountApi>>;

/** Signs `email` in on the dev server, and returns an API client for that account. */
export async function createAccountApi(login: { email: string; pro?: boolean; editor?: boolean }) {
  const { token } = await requestDevJson<{ token: string }>(`${API_URL}/dev/session`, {
    method: 'POST',
    body: JSON.stringify(login),
  });

  function requestJson<Result = any>(method: string, path: string, body?: unknown) {
    return requestDevJson<Result>(API_URL + path, {
      method,
      headers: { authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
  }

  async function createRecords(records: TestRecord[]) {
    if (records.length === 0) return;
    const { results } = await requestJson<PushResponse>('POST', '/sync', {
      changes: records.map(buildCreateChange),
    });
    const refusals = results.filter(({ status }) => status === 'refused');
    if (refusals.length > 0) throw new Error(`POST /sync refused: ${JSON.stringify(refusals)}`);
  }

  /** Returns the server's undeleted records of `kind`, each as `{id, ...fields}`. */
  async function listRecords(kind: RecordKind): Promise<Record<string, any>[]> {
    const records: SyncRecord[] = [];
    let page: PullResponse | undefined;
    do {
      page = await requestJson<PullResponse>(
        'GET',
        page ? `/sync?since=${encodeURIComponent(page.cursor)}` : '/sync',
      );
      records.push(...page.records);
    } while (page.hasMore);
    return records
      .filter((record) => record.kind === kind && !record.fields.deletedAt)
      .map(({ id, fields }) => ({ id, ...fields }));
  }

  return { token, requestJson, createRecords, listRecords };
}

/** Returns the code in the newest mail to `email`, or undefined if none has arrived. */
export async function readMailedCode(email: string) {
  const { messages } = await requestDevJson<{ messages: { code: string }[] }>(
    `${API_URL}/dev/mail?to=${encodeURIComponent(email)}`,
  );
  return messages[0]?.code;
}
