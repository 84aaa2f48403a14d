import {
  COLLECTION_NAMES,
  type ChangeSet,
  type CollectionName,
  type SyncedRecord,
  type Timestamp,
  type Transaction,
} from '../../types/records';
import { findRecord, type RecordTables } from './tables';

/** The sync fields of a record that `stampChanges` has not stamped yet. */
export const NEW_RECORD_FIELDS = { updatedAt: 0, deleted: false, dirty: false } as const;

const NON_CONTENT_FIELDS = new Set(['updatedAt', 'dirty', 'position', 'positionUpdatedAt']);

/** `getRecords` must return records of the collection that it is given. */
export function buildChangeSet(
  getRecords: (name: CollectionName) => readonly SyncedRecord[],
): ChangeSet {
  return Object.fromEntries(COLLECTION_NAMES.map(name => [name, getRecords(name)]));
}

/** Maps a record and its version in the tables to a record of the same type; null drops it. */
export type RecordMapper = <T extends SyncedRecord>(
  record: T,
  storedRecord: T | undefined,
  collectionName: CollectionName,
) => T | null;

export function mapChangeSet(
  tables: RecordTables,
  changes: ChangeSet,
  mapRecord: RecordMapper,
): ChangeSet {
  return buildChangeSet(name => {
    const records: readonly SyncedRecord[] = changes[name] ?? [];
    return records
      .map(record => mapRecord(record, findRecord<SyncedRecord>(tables[name], record.id), name))
      .filter(record => record !== null);
  });
}

export function listChangedRecords(changes: ChangeSet): SyncedRecord[] {
  return COLLECTION_NAMES.flatMap<SyncedRecord>(name => changes[name] ?? []);
}

/** Returns the union of both sets; for a record in both, the version in `overrides` wins. */
export function combineChanges(changes: ChangeSet, overrides: ChangeSet): ChangeSet {
  return buildChangeSet(name => {
    const records = [...(changes[name] ?? []), ...(overrides[name] ?? [])];
    return [...new Map(records.map(record => [record.id, record])).values()];
  });
}

export function isTransaction(record: SyncedRecord): record is Transaction {
  return 'position' in record;
}

function hasSameContent<T extends SyncedRecord>(record: T, storedRecord: T): boolean {
  const fields = Object.keys(record) as (keyof T & string)[];
  return fields.every(
    field => NON_CONTENT_FIELDS.has(field) || record[field] === storedRecord[field],
  );
}

/** The result always exceeds `storedTimestamp` on a change, even when the clock was set back. */
function advanceTimestamp(
  hasChanged: boolean,
  currentTime: Timestamp,
  storedTimestamp: Timestamp = 0,
): Timestamp {
  return hasChanged ? Math.max(currentTime, storedTimestamp + 1) : storedTimestamp;
}

/**
 * Marks the records in `changes` dirty and advances `updatedAt` for a content change and
 * `positionUpdatedAt` for a move. Drops records that equal their stored version.
 */
export function stampChanges(
  tables: RecordTables,
  changes: ChangeSet,
  currentTime: Timestamp,
): ChangeSet {
  return mapChangeSet(tables, changes, (record, storedRecord) => {
    const isEdited = !storedRecord || !hasSameContent(record, storedRecord);
    const updatedAt = advanceTimestamp(isEdited, currentTime, storedRecord?.updatedAt);
    if (!isTransaction(record)) {
      return isEdited ? { ...record, updatedAt, dirty: true } : null;
    }
    const storedRow = storedRecord as Transaction | undefined;
    const isMoved = record.position !== storedRow?.position;
    const positionUpdatedAt = advanceTimestamp(isMoved, currentTime, storedRow?.positionUpdatedAt);
    return isEdited || isMoved ? { ...record, updatedAt, positionUpdatedAt, dirty: true } : null;
  });
}

/** Returns the changes that revert `changes`; a new record reverts to a deleted one. */
export function invertChanges(tables: RecordTables, changes: ChangeSet): ChangeSet {
  return mapChangeSet(
    tables,
    changes,
    (record, storedRecord) => storedRecord ?? { ...record, deleted: true },
  );
}
