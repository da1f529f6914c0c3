import type { Query, QueryClient } from '@tanstack/react-query';
import type { RecordKind } from '@taperline/domain/records';
import { belongsToRace } from '@/db';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { recordKinds?: readonly RecordKind[] };
  }
}

/** Marks the queries that depend on `changedKinds` as stale, and refetches the enabled ones. */
export async function refreshRecordQueries(
  queryClient: QueryClient,
  changedKinds: ReadonlySet<RecordKind>,
): Promise<void> {
  const isAffected = (kind: RecordKind): boolean =>
    changedKinds.has(kind) || (changedKinds.has('plannedRace') && belongsToRace(kind));
  const predicate = (query: Query): boolean => query.meta?.recordKinds?.some(isAffected) ?? false;
  // Invalidation alone would reuse a first fetch that began before the change.
  await queryClient.cancelQueries({ predicate });
  // Unmounted results are dropped, so that no form opens with outdated initial values.
  queryClient.removeQueries({
    predicate: (query) => predicate(query) && query.getObserversCount() === 0,
  });
  await queryClient.invalidateQueries({ predicate });
}

/** Refetches the enabled record queries that became stale while they were disabled. */
export function refetchStaleRecordQueries(queryClient: QueryClient): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.recordKinds !== undefined && query.isStaleByTime(Infinity);
  return queryClient.refetchQueries({ predicate, type: 'active' }, { cancelRefetch: false });
}
