import { BUCKET_COUNT, EMPTY_TABLES, type RecordTables } from '../../domain/records/tables';
import { COLLECTION_NAMES } from '../../types/records';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Values that stay on the device. Each is one JSON object under a key of the same name. */
export const DOCUMENT_NAMES = [
  'settings',
  'statements',
  'calculator',
  'passcodeAttempts',
  'syncCheckpoint',
] as const;
export type DocumentName = (typeof DOCUMENT_NAMES)[number];

/** Everything that is persisted. Unchanged parts keep their identity between snapshots. */
export interface StorageSnapshot {
  tables: RecordTables;
  documents: Partial<Record<DocumentName, object>>;
}

const BUCKET_KEYS = Array.from(
  { length: BUCKET_COUNT },
  (_, bucketIndex) => `records/${bucketIndex.toString(16).padStart(2, '0')}`,
);

export const STORAGE_KEYS = [SCHEMA_VERSION_KEY, ...DOCUMENT_NAMES, ...BUCKET_KEYS];

export class NewerSchemaError extends Error {}

/** Returns the entries that differ from `savedSnapshot`, which is null for an empty store. */
export function serializeChanges(
  savedSnapshot: StorageSnapshot | null,
  { tables, documents }: StorageSnapshot,
): Record<string, string> {
  const entries: Record<string, string> = {};
  if (savedSnapshot === null) {
    entries[SCHEMA_VERSION_KEY] = String(SCHEMA_VERSION);
  }
  for (const name of DOCUMENT_NAMES) {
    if (documents[name] !== savedSnapshot?.documents[name]) {
      entries[name] = JSON.stringify(documents[name]);
    }
  }
  const savedTables = savedSnapshot?.tables ?? EMPTY_TABLES;
  for (const name of COLLECTION_NAMES) {
    const table = tables[name];
    const savedTable = savedTables[name];
    if (table === savedTable) {
      continue;
    }
    for (let bucketIndex = 0; bucketIndex < table.length; bucketIndex++) {
      if (!Object.is(table[bucketIndex], savedTable[bucketIndex])) {
        entries[BUCKET_KEYS[bucketIndex]] ??= serializeBucket(tables, bucketIndex);
      }
    }
  }
  return entries;
}

function serializeBucket(tables: RecordTables, bucketIndex: number): string {
  const collections = COLLECTION_NAMES.map(name => [name, tables[name][bucketIndex]]);
  return JSON.stringify(Object.fromEntries(collections));
}

/** Returns null for an empty store. Throws when any stored value cannot be read. */
export function parseSnapshot(entries: Record<string, string | null>): StorageSnapshot | null {
  if (STORAGE_KEYS.every(key => entries[key] === null)) {
    return null;
  }
  const schemaVersion = Number(entries[SCHEMA_VERSION_KEY]);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(`schemaVersion ${schemaVersion} is above ${SCHEMA_VERSION}`);
  }
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`schemaVersion ${entries[SCHEMA_VERSION_KEY]} is invalid`);
  }

  const buckets = BUCKET_KEYS.map(key => parseObject(key, entries[key]));
  const tables = COLLECTION_NAMES.map(name => [
    name,
    buckets.map((bucket, bucketIndex) => {
      const records = bucket ? bucket[name] : [];
      if (!Array.isArray(records)) {
        throw new Error(`key ${BUCKET_KEYS[bucketIndex]} has no ${name} array`);
      }
      return records;
    }),
  ]);
  const documents = DOCUMENT_NAMES.map(name => [name, parseObject(name, entries[name])]);
  return { tables: Object.fromEntries(tables), documents: Object.fromEntries(documents) };
}

function parseObject(key: string, json: string | null): Record<string, unknown> | undefined {
  if (json === null) {
    return undefined;
  }
  const value = JSON.parse(json);
  if (typeof value !== 'object' || value === null) {
    throw new Error(`key ${key} is not a JSON object`);
  }
  return value;
}
