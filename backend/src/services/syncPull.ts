import { CURSOR_INVALID_CODE, type PullResponse } from '@taperline/domain/sync';
import { AccountDeletedError, HttpError, InvalidFieldError } from '../core/errors';
import { readRecordPage } from '../db/recordPages';
import type { SyncPosition } from '../db/recordWrites';
import type { User } from '../db/users';
import type { ServerContext } from './context';

const CURSOR_PATTERN = /^(\d{1,15})\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/**
 * A restored backup reuses version numbers but never commit ids, so the commit id in a cursor
 * shows whether the phone has seen a history that the server has lost.
 */
function formatCursor({ syncVersion, syncCommitId }: SyncPosition): string {
  return `${syncVersion}.${syncCommitId}`;
}

function parseCursor(cursor: string): SyncPosition {
  const [, version, syncCommitId] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!syncCommitId) throw new InvalidFieldError('since', 'since is not a cursor');
  return { syncVersion: Number(version), syncCommitId };
}

export async function pullRecords(
  { pool }: ServerContext,
  user: User,
  since?: string,
): Promise<PullResponse> {
  // Authentication has read the user's position, so an up-to-date phone needs no second query.
  if (since === formatCursor(user)) {
    return { records: [], cursor: since, hasMore: false, remainingCount: 0 };
  }

  const position = since ? parseCursor(since) : undefined;
  const afterVersion = position?.syncVersion ?? 0;
  const page = await readRecordPage(pool, user.id, afterVersion, position?.syncCommitId);
  if (!page) throw new AccountDeletedError();
  if (page.isCommitUnknown || afterVersion > page.syncVersion) {
    const message = 'since is not in the history of this server. Push all records again.';
    throw new HttpError(409, CURSOR_INVALID_CODE, message);
  }

  const syncVersion = page.lastVersion ?? page.syncVersion;
  return {
    records: page.records,
    cursor: formatCursor({ syncVersion, syncCommitId: page.syncCommitId }),
    hasMore: syncVersion < page.syncVersion,
    remainingCount: page.remainingCount,
  };
}
