import maxBy from 'lodash-es/maxBy';
import { parse as parseUuid, v5 as createNameUuid } from 'uuid';
import type { QuickfillEntry, Timestamp, Transaction } from '../../types/records';
import { NEW_RECORD_FIELDS } from '../records/changeSets';
import {
  findLiveRecord,
  listLiveRecords,
  type RecordTable,
  type RecordTables,
} from '../records/tables';
import { hasAmount } from './rows';

const MAX_SUGGESTION_COUNT = 5;
const ID_NAMESPACE = parseUuid('6f1d7c52-93b4-4e0a-8a57-2c9e41b0d6f3');

function toEntryKey(description: string): string {
  return description.normalize('NFC').toLowerCase();
}

export function createEntryId(description: string): string {
  // uuid throws on a string with an unpaired surrogate; TextEncoder replaces it.
  const bytes = new TextEncoder().encode(toEntryKey(description));
  return createNameUuid(bytes, ID_NAMESPACE);
}

type LastUse = Pick<
  QuickfillEntry,
  'description' | 'lastDeposit' | 'lastDeduction' | 'lastTransactionId'
>;

function toLastUse({ id, description, deposit, deduction }: Transaction): LastUse {
  return { description, lastDeposit: deposit, lastDeduction: deduction, lastTransactionId: id };
}

/** Removes the use of `entry` by a row whose description changed, so that typos do not persist. */
function removeUse(
  entry: QuickfillEntry,
  rowId: string,
  table: RecordTable<Transaction>,
): QuickfillEntry {
  const useCount = Math.max(1, entry.useCount - 1);
  if (entry.lastTransactionId !== rowId) {
    return { ...entry, useCount };
  }
  if (entry.useCount === 1) {
    return { ...entry, deleted: true };
  }
  const otherRows = listLiveRecords(table).filter(
    row => row.description === entry.description && row.id !== rowId,
  );
  const latestRow = maxBy(otherRows, row => row.date);
  return { ...entry, ...(latestRow && toLastUse(latestRow)), useCount };
}

/** Returns the entries that change when `row` is saved; `storedRow` is undefined for a new row. */
export function updateQuickfillEntries(
  { quickfill: table, transactions }: RecordTables,
  storedRow: Transaction | undefined,
  row: Transaction,
  currentTime: Timestamp,
): QuickfillEntry[] {
  const id = createEntryId(row.description);
  const entry = findLiveRecord(table, id);
  const lastUse = toLastUse(row);
  const storedDescription = storedRow?.description ?? '';
  if (toEntryKey(storedDescription) === toEntryKey(row.description)) {
    return entry?.lastTransactionId === row.id ? [{ ...entry, ...lastUse }] : [];
  }

  const previousEntry = storedRow && findLiveRecord(table, createEntryId(storedDescription));
  const entries = previousEntry ? [removeUse(previousEntry, row.id, transactions)] : [];
  if (row.description !== '') {
    const useCount = (entry?.useCount ?? 0) + 1;
    entries.push({ id, ...lastUse, useCount, lastUsedAt: currentTime, ...NEW_RECORD_FIELDS });
  }
  return entries;
}

function compareEntries(first: QuickfillEntry, second: QuickfillEntry): number {
  return second.useCount - first.useCount || second.lastUsedAt - first.lastUsedAt;
}

/** Returns the entries that start with `text`: most used first, then most recently used. */
export function findSuggestions(
  table: RecordTable<QuickfillEntry>,
  text: string,
): QuickfillEntry[] {
  const prefix = text.replace(/\s+/g, ' ').trimStart().toLowerCase();
  let suggestions: QuickfillEntry[] = [];
  if (prefix === '') {
    return suggestions;
  }
  for (const bucket of table) {
    for (const entry of bucket) {
      const isMatch = !entry.deleted && entry.description.toLowerCase().startsWith(prefix);
      const lastSuggestion = suggestions[MAX_SUGGESTION_COUNT - 1];
      if (isMatch && (!lastSuggestion || compareEntries(entry, lastSuggestion) < 0)) {
        suggestions = [...suggestions, entry].sort(compareEntries).slice(0, MAX_SUGGESTION_COUNT);
      }
    }
  }
  return suggestions;
}

/** Fills the description, and the last amount unless `row` already has one. */
export function applySuggestion(row: Transaction, entry: QuickfillEntry): Transaction {
  const { description, lastDeposit, lastDeduction } = entry;
  return hasAmount(row)
    ? { ...row, description }
    : { ...row, description, deposit: lastDeposit, deduction: lastDeduction };
}
