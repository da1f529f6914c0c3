import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { REFUSAL_CODES, type RefusalCode } from '@taperline/domain/sync';
import { groups } from 'd3-array';
import { getRecordKey, type OutboxEntry, type RecordRef, type RecordStore } from '@/db';
import { useSyncStatus } from '@/stores/syncStatus';
import { useAccount } from './useServices';

export interface RefusedRecord extends RecordRef {
  /** Empty for a record without a name or title. */
  name: string;
  /** `unknown` is a code from a newer server. */
  reason: RefusalCode | 'unknown';
}

async function describeRefusal(
  store: RecordStore,
  { kind, id, fields, refusalCode }: OutboxEntry,
): Promise<RefusedRecord> {
  const values: Record<string, unknown> = { ...fields, ...(await store.getRecord(kind, id)) };
  const name = values.name ?? values.title ?? values.text;
  return {
    kind,
    id,
    name: typeof name === 'string' ? name : '',
    reason: REFUSAL_CODES.find((code) => code === refusalCode) ?? 'unknown',
  };
}

/** Lists each record that has refused changes once, with the reason for the first of them. */
export function useRefusedRecords(): UseQueryResult<RefusedRecord[]> {
  const { store, replica } = useAccount();
  const refusedCount = useSyncStatus((status) => status.refusedCount);
  return useQuery({
    queryKey: ['refusedRecords', refusedCount],
    gcTime: 0,
    async queryFn() {
      const entriesByRecord = groups(await replica.listChanges(['refused']), getRecordKey);
      const firstEntries = entriesByRecord.flatMap(([, entries]) => entries.slice(0, 1));
      return Promise.all(firstEntries.map((entry) => describeRefusal(store, entry)));
    },
  });
}
