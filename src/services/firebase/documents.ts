import type { DocumentData } from 'firebase/firestore/lite';
import { replaceUnpairedSurrogates } from '../../domain/text';
import type { SyncedRecord } from '../../types/records';

/** The document holds every field except `id`, which is its name, and the local-only `dirty`. */
export function toDocumentData(record: SyncedRecord, revision: number): DocumentData {
  const entries = Object.entries(record)
    .filter(([field]) => field !== 'id' && field !== 'dirty')
    .map(([field, value]) => [
      field,
      typeof value === 'string' ? replaceUnpairedSurrogates(value) : value,
    ]);
  return { ...Object.fromEntries(entries), revision };
}

/** The security rules guarantee the fields of `data`. */
export function toRecord(id: string, data: DocumentData): SyncedRecord {
  const entries = Object.entries(data).filter(([field]) => field !== 'revision');
  return { id, ...Object.fromEntries(entries), dirty: false } as SyncedRecord;
}
