import type { Replica } from '@/db';
import { RequestError, type HttpClient } from './http';
import { convertToSyncChange } from './sync/engine';

const EXPORT_IDLE_TIMEOUT_MS = 60_000;
const OPENING_BRACE_BYTE = 0x7b;

/**
 * Streams the server's export, a JSON object, with `unsentChanges` added as its first key. It is
 * never parsed, because with years of activity samples it does not fit in a phone's memory.
 */
export async function streamExport(
  { http, replica }: { http: HttpClient; replica: Replica },
  appendBytes: (bytes: Uint8Array) => void,
): Promise<void> {
  const entries = await replica.listChanges(['pending', 'refused']);
  const prefix = `{"unsentChanges":${JSON.stringify(entries.map(convertToSyncChange))},`;
  appendBytes(new TextEncoder().encode(prefix));

  let isFirstChunk = true;
  await http.requestChunks({ path: '/me/export', timeoutMs: EXPORT_IDLE_TIMEOUT_MS }, (chunk) => {
    if (isFirstChunk && chunk[0] !== OPENING_BRACE_BYTE) {
      throw new RequestError('invalid_response', 'The export is not a JSON object');
    }
    appendBytes(isFirstChunk ? chunk.slice(1) : chunk);
    isFirstChunk = false;
  });
}
