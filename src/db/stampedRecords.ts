import { KIND_DEFINITIONS, type RecordKind } from '@taperline/domain/records';
import { getLatestStamp, type StampedFields } from '@taperline/domain/sync';
import { group } from 'd3-array';
import { decodeFields, encodeFields, FIELD_COLUMNS } from './recordCodec';
import { IN_JSON_LIST, upsertRows, type OwnerScope, type SqlRow } from './sql';

export interface RecordRef {
  kind: RecordKind;
  id: string;
}

/** A record as sync sees it: deleted or not, with the stamp of each field. */
export type StampedRecord = RecordRef & StampedFields;

export function getRecordKey({ kind, id }: RecordRef): string {
  return `${kind}:${id}`;
}

export function indexByRecordKey<Item extends RecordRef>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [getRecordKey(item), item]));
}

/** Returns the parameter for `record_key ${IN_JSON_LIST}`. */
export function serializeRecordKeys(refs: readonly RecordRef[]): string {
  return JSON.stringify(refs.map(getRecordKey));
}

function decodeStampedRecord(kind: RecordKind, row: SqlRow): StampedRecord {
  return {
    kind,
    id: row.id as string,
    fields: decodeFields(kind, row),
    stamps: JSON.parse(row.stamps as string),
  };
}

export async function listStampedRecords(
  { connection, ownerId }: OwnerScope,
  kind: RecordKind,
): Promise<StampedRecord[]> {
  const rows = await connection.getAllAsync<SqlRow>(
    `SELECT * FROM ${KIND_DEFINITIONS[kind].table} WHERE owner_id = ?`,
    [ownerId],
  );
  return rows.map((row) => decodeStampedRecord(kind, row));
}

export async function findStampedRecords(
  { connection, ownerId }: OwnerScope,
  refs: readonly RecordRef[],
): Promise<StampedRecord[]> {
  const recordsByKind: StampedRecord[][] = [];
  for (const [kind, kindRefs] of group(refs, (ref) => ref.kind)) {
    const rows = await connection.getAllAsync<SqlRow>(
      `SELECT * FROM ${KIND_DEFINITIONS[kind].table} WHERE owner_id = ? AND id ${IN_JSON_LIST}`,
      [ownerId, JSON.stringify(kindRefs.map((ref) => ref.id))],
    );
    recordsByKind.push(rows.map((row) => decodeStampedRecord(kind, row)));
  }
  return recordsByKind.flat();
}

export async function saveStampedRecords(
  { connection, ownerId }: OwnerScope,
  records: readonly StampedRecord[],
): Promise<void> {
  for (const [kind, kindRecords] of group(records, (record) => record.kind)) {
    await upsertRows(
      connection,
      KIND_DEFINITIONS[kind].table,
      [
        'owner_id',
        'id',
        'updated_at',
        'stamps',
        ...FIELD_COLUMNS[kind].map(({ column }) => column),
      ],
      kindRecords.map(({ id, fields, stamps }) => [
        ownerId,
        id,
        getLatestStamp(stamps),
        JSON.stringify(stamps),
        ...encodeFields(kind, fields),
      ]),
    );
  }
}

/** Removes the rows themselves. An athlete's delete sets `deletedAt` instead. */
export async function purgeRecords(
  { connection, ownerId }: OwnerScope,
  refs: readonly RecordRef[],
): Promise<void> {
  for (const { kind, id } of refs) {
    await connection.runAsync(
      `DELETE FROM ${KIND_DEFINITIONS[kind].table} WHERE owner_id = ? AND id = ?`,
      [ownerId, id],
    );
  }
}
