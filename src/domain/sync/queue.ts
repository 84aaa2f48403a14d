import type { ChangeSet, CollectionName, SyncedRecord } from '../../types/records';
import { buildChangeSet, listChangedRecords, mapChangeSet } from '../records/changeSets';
import type { RecordTable, RecordTables } from '../records/tables';
import { getPositionTimestamp } from './merge';

// The sync queue is the set of dirty records.

const MAX_BATCH_SIZE = 200;

/**
 * Payments go before bills. A device that received a reopened bill without the deletion of its
 * payment would advance the bill again.
 */
const UPLOAD_ORDER: readonly CollectionName[] = [
  'accounts',
  'billPayments',
  'bills',
  'transactions',
  'quickfill',
];

function collectDirtyRecords(tables: RecordTables, maxCount: number): ChangeSet {
  const recordsByCollection: Partial<Record<CollectionName, SyncedRecord[]>> = {};
  let remainingCount = maxCount;
  for (const name of UPLOAD_ORDER) {
    const table: RecordTable<SyncedRecord> = tables[name];
    for (let bucketIndex = 0; bucketIndex < table.length && remainingCount > 0; bucketIndex++) {
      const records = table[bucketIndex].filter(record => record.dirty).slice(0, remainingCount);
      (recordsByCollection[name] ??= []).push(...records);
      remainingCount -= records.length;
    }
  }
  return buildChangeSet(name => recordsByCollection[name] ?? []);
}

/** Returns null when the queue is empty. */
export function getNextBatch(tables: RecordTables): ChangeSet | null {
  const batch = collectDirtyRecords(tables, MAX_BATCH_SIZE);
  return listChangedRecords(batch).length > 0 ? batch : null;
}

export function countDirtyRecords(tables: RecordTables): number {
  return listChangedRecords(collectDirtyRecords(tables, Infinity)).length;
}

/** Returns the records of `batch` that were not edited during the upload, marked clean. */
export function markBatchUploaded(tables: RecordTables, batch: ChangeSet): ChangeSet {
  return mapChangeSet(tables, batch, (sentRecord, record) => {
    const isUnchanged =
      record?.updatedAt === sentRecord.updatedAt &&
      getPositionTimestamp(record) === getPositionTimestamp(sentRecord);
    return isUnchanged ? { ...record, dirty: false } : null;
  });
}

export function markAllDirty(tables: RecordTables): ChangeSet {
  return buildChangeSet(name => tables[name].flat().map(record => ({ ...record, dirty: true })));
}
