import {
  COLLECTION_NAMES,
  type ChangeSet,
  type CollectionName,
  type RecordByCollection,
  type SyncedRecord,
} from '../../types/records';

export const BUCKET_COUNT = 256;

/**
 * An immutable hash table of one collection, deleted records included. Its buckets are also the
 * storage buckets, so an edit copies and serializes 1/256 of the records.
 */
export type RecordTable<T extends SyncedRecord> = readonly (readonly T[])[];

export type RecordTables = {
  readonly [Name in CollectionName]: RecordTable<RecordByCollection[Name]>;
};

const EMPTY_TABLE: RecordTable<never> = new Array(BUCKET_COUNT).fill([]);

export const EMPTY_TABLES: RecordTables = {
  accounts: EMPTY_TABLE,
  transactions: EMPTY_TABLE,
  quickfill: EMPTY_TABLE,
  bills: EMPTY_TABLE,
  billPayments: EMPTY_TABLE,
};

/** Returns the value of the first two hexadecimal digits of the UUID `id`. */
function getBucketIndex(id: string): number {
  return parseInt(id.slice(0, 2), 16);
}

/** Finds a record by `id`, deleted or not. */
export function findRecord<T extends SyncedRecord>(
  table: RecordTable<T>,
  id: string,
): T | undefined {
  return table[getBucketIndex(id)].find(record => record.id === id);
}

/** Returns undefined when `id` is null or the record is missing or deleted. */
export function findLiveRecord<T extends SyncedRecord>(
  table: RecordTable<T>,
  id: string | null,
): T | undefined {
  const record = id === null ? undefined : findRecord(table, id);
  return record?.deleted ? undefined : record;
}

export function listLiveRecords<T extends SyncedRecord>(table: RecordTable<T>): T[] {
  // concat copies whole buckets, whereas flat inspects each element.
  return ([] as T[]).concat(...table).filter(record => !record.deleted);
}

function upsertRecords<T extends SyncedRecord>(
  table: RecordTable<T>,
  records: readonly T[],
): RecordTable<T> {
  const changedBuckets = new Map<number, Map<string, T>>();
  for (const record of records) {
    const bucketIndex = getBucketIndex(record.id);
    const recordsById = changedBuckets.get(bucketIndex) ?? new Map<string, T>();
    changedBuckets.set(bucketIndex, recordsById.set(record.id, record));
  }
  const nextTable = table.slice();
  changedBuckets.forEach((recordsById, bucketIndex) => {
    const unchangedRecords = table[bucketIndex].filter(record => !recordsById.has(record.id));
    nextTable[bucketIndex] = [...unchangedRecords, ...recordsById.values()];
  });
  return nextTable;
}

export function applyChangeSet(tables: RecordTables, changes: ChangeSet): RecordTables {
  return COLLECTION_NAMES.reduce((nextTables, name) => {
    const records = changes[name];
    return records?.length
      ? { ...nextTables, [name]: upsertRecords<SyncedRecord>(tables[name], records) }
      : nextTables;
  }, tables);
}
