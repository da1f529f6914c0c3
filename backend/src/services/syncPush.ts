import {
  isAthleteWritable,
  MAX_CLOCK_LEAD_MS,
  requiresPro,
  type ChangeResult,
  type PushResponse,
  type StampedFields,
  type SyncChange,
} from '@taperline/domain/sync';
import { millisecondsInDay } from 'date-fns/constants';
import type { User } from '../db/users';
import { isProUser } from './accounts';
import { reconcileActivities } from './activityReconciliation';
import { isRefusal, parseChange, type Refusal } from './changeValidation';
import type { ServerContext } from './context';
import { runRecordTransaction } from './recordTransaction';

// Phones choose their stamps, so without a deadline a backdated edit would be accepted for ever.
const OFFLINE_GRACE_PERIOD_MS = 30 * millisecondsInDay;

/** True for an edit that was made while Pro was active and arrives soon after the expiry. */
function isEditBeforeExpiry({ proExpiresAt }: User, change: SyncChange): boolean {
  if (proExpiresAt === null) return false;
  const expiryMs = proExpiresAt.getTime();
  return (
    Date.parse(change.updatedAt) <= expiryMs && Date.now() <= expiryMs + OFFLINE_GRACE_PERIOD_MS
  );
}

function authorizeChange(
  user: User,
  current: StampedFields,
  change: SyncChange,
): Refusal | undefined {
  if (!isAthleteWritable(change.kind, current.fields, change.fields)) {
    return { code: 'not_writable', message: `Only the server writes this ${change.kind}` };
  }
  if (Date.parse(change.updatedAt) > Date.now() + MAX_CLOCK_LEAD_MS) {
    const message = `updatedAt is more than ${MAX_CLOCK_LEAD_MS} ms ahead of serverTime`;
    return { code: 'clock_ahead', message };
  }
  if (!isProUser(user) && !isEditBeforeExpiry(user, change) && requiresPro(current, change)) {
    return { code: 'pro_required', message: `Writing a ${change.kind} requires Pro` };
  }
  return undefined;
}

function toResult(input: unknown, refusal: Refusal | undefined): ChangeResult {
  const inputId = (input as { id?: unknown } | null)?.id;
  const id = typeof inputId === 'string' ? inputId : '';
  return refusal ? { id, status: 'refused', ...refusal } : { id, status: 'applied' };
}

/** Applies `inputs` in order, in one transaction. A refused change does not affect the others. */
export async function pushChanges(
  { database }: ServerContext,
  user: User,
  inputs: unknown[],
): Promise<PushResponse> {
  const parsedChanges = inputs.map(parseChange);
  const validChanges = parsedChanges.filter((change): change is SyncChange => !isRefusal(change));

  const refusals = await runRecordTransaction(database, user.id, async (transaction) => {
    const batch = await transaction.loadBatch(validChanges);
    const outcomes = parsedChanges.map((change) => {
      if (isRefusal(change)) return change;
      return authorizeChange(user, batch.getState(change), change) ?? batch.applyChange(change);
    });
    await transaction.saveBatch(batch);
    await reconcileActivities(transaction, batch);
    return outcomes;
  });
  return {
    results: inputs.map((input, index) => toResult(input, refusals[index])),
    serverTime: new Date().toISOString(),
  };
}
