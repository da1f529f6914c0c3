import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { deriveRecordId, type RecordKind, type RecordOf } from '@taperline/domain/records';
import { randomUUID } from 'expo-crypto';
import type { RecordQuery, RecordStore } from '@/db';
import { useAccount } from './useServices';

export interface RecordQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData'
> {
  queryKey: QueryKey;
  /** The kinds that `read` depends on. */
  kinds: readonly RecordKind[];
  read: (store: RecordStore) => Promise<Data>;
}

/** Runs `read` against the local database, and again after each write or pull of `kinds`. */
export function useRecordQuery<Data>({
  kinds,
  read,
  ...options
}: RecordQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useAccount();
  return useQuery({
    ...options,
    queryFn: () => read(store),
    staleTime: Infinity,
    meta: { recordKinds: kinds },
  });
}

/** `data` is null when `id` is null or the record is absent or deleted. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null,
): UseQueryResult<RecordOf<Kind> | null> {
  return useRecordQuery({
    queryKey: ['record', kind, id],
    kinds: [kind],
    read: async (store) => (id === null ? null : store.getRecord(kind, id)),
  });
}

export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  query: RecordQuery<Kind> = {},
): UseQueryResult<RecordOf<Kind>[]> {
  return useRecordQuery({
    queryKey: ['records', kind, query],
    kinds: [kind],
    read: (store) => store.listRecords(kind, query),
  });
}

/** The returned function resolves once the mounted queries hold the result of the write. */
export function useRecordWriter(): RecordStore['writeRecords'] {
  return useAccount().store.writeRecords;
}

export function createRecordId(): string {
  return randomUUID();
}

/** Reads the one record of `kind` that a race can have. */
export function useRaceRecord<Kind extends 'pacingPlan' | 'nutritionPlan'>(
  kind: Kind,
  raceId: string,
): UseQueryResult<RecordOf<Kind> | null> {
  return useRecord(kind, deriveRecordId(kind, raceId));
}
