import type { ChangeSet, CollectionName, SyncedRecord, Timestamp } from '../../types/records';
import { isTransaction, mapChangeSet } from '../records/changeSets';
import type { RecordTables } from '../records/tables';

/** Returns 0 for a record that has no position. */
export function getPositionTimestamp(record: SyncedRecord): Timestamp {
  return isTransaction(record) ? record.positionUpdatedAt : 0;
}

function hasNewerContent(
  localRecord: SyncedRecord,
  remoteRecord: SyncedRecord,
  collectionName: CollectionName,
): boolean {
  // A deleted parent must never return without its rows or payments.
  const isParent = collectionName === 'accounts' || collectionName === 'bills';
  if (isParent && localRecord.deleted !== remoteRecord.deleted) {
    return localRecord.deleted;
  }
  return localRecord.updatedAt > remoteRecord.updatedAt;
}

/** Merges content and position separately. The remote record wins ties. */
function mergeRecord<T extends SyncedRecord>(
  localRecord: T,
  remoteRecord: T,
  collectionName: CollectionName,
): T {
  const keepsContent = hasNewerContent(localRecord, remoteRecord, collectionName);
  const keepsPosition = getPositionTimestamp(localRecord) > getPositionTimestamp(remoteRecord);
  const record = {
    ...(keepsContent ? localRecord : remoteRecord),
    dirty: keepsContent || keepsPosition,
  };
  const positionSource = keepsPosition ? localRecord : remoteRecord;
  if (!isTransaction(positionSource)) {
    return record;
  }
  const { position, positionUpdatedAt } = positionSource;
  return { ...record, position, positionUpdatedAt };
}

/** Returns the local records that change when `remoteRecords` are merged into `tables`. */
export function mergeRecords(tables: RecordTables, remoteRecords: ChangeSet): ChangeSet {
  return mapChangeSet(tables, remoteRecords, (remoteRecord, localRecord, collectionName) => {
    if (!localRecord) {
      return remoteRecord;
    }
    const record = mergeRecord(localRecord, remoteRecord, collectionName);
    const fields = Object.keys(record) as (keyof typeof record)[];
    return fields.every(field => record[field] === localRecord[field]) ? null : record;
  });
}
