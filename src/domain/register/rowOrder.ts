import type { Transaction } from '../../types/records';
import { findLiveRecord, listLiveRecords, type RecordTable } from '../records/tables';
import { compareStrings } from '../text';

/** The rows of each account that are not deleted, ordered by `(position, id)`. */
export type RowsByAccountId = Readonly<Partial<Record<string, readonly Transaction[]>>>;

/** Above this many changed rows, one sort is faster than a splice for each row. */
const MAX_INCREMENTAL_CHANGE_COUNT = 2000;

function compareRows(first: Transaction, second: Transaction): number {
  return first.position - second.position || compareStrings(first.id, second.id);
}

/** Binary search: returns the index of `row` in `rows`, or the index at which it belongs. */
export function findSortedIndex(rows: readonly Transaction[], row: Transaction): number {
  let lowIndex = 0;
  let highIndex = rows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareRows(rows[middleIndex], row) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Compares a compact array of positions, because reading the rows misses the CPU cache. */
function sortRows(rows: readonly Transaction[]): Transaction[] {
  const positions = rows.map(row => row.position);
  return [...rows.keys()]
    .sort(
      (first, second) =>
        positions[first] - positions[second] || compareRows(rows[first], rows[second]),
    )
    .map(index => rows[index]);
}

export function groupRowsByAccount(table: RecordTable<Transaction>): RowsByAccountId {
  const rowsByAccountId = new Map<string, Transaction[]>();
  listLiveRecords(table).forEach(row => {
    const rows = rowsByAccountId.get(row.accountId);
    if (rows) {
      rows.push(row);
    } else {
      rowsByAccountId.set(row.accountId, [row]);
    }
  });
  return Object.fromEntries(
    Array.from(rowsByAccountId, ([accountId, rows]) => [accountId, sortRows(rows)]),
  );
}

interface TableUpdate {
  previousTable: RecordTable<Transaction>;
  nextTable: RecordTable<Transaction>;
  changedRows: readonly Transaction[];
}

/** Equivalent to `groupRowsByAccount(nextTable)`, but copies only the accounts that changed. */
export function updateRowsByAccount(
  rowsByAccountId: RowsByAccountId,
  { previousTable, nextTable, changedRows }: TableUpdate,
): RowsByAccountId {
  if (changedRows.length === 0) {
    return rowsByAccountId;
  }
  if (changedRows.length > MAX_INCREMENTAL_CHANGE_COUNT) {
    return groupRowsByAccount(nextTable);
  }
  const copiedRows: Record<string, Transaction[]> = {};
  const getCopiedRows = (accountId: string): Transaction[] =>
    (copiedRows[accountId] ??= rowsByAccountId[accountId]?.slice() ?? []);

  for (const id of new Set(changedRows.map(row => row.id))) {
    const previousRow = findLiveRecord(previousTable, id);
    if (previousRow) {
      const rows = getCopiedRows(previousRow.accountId);
      rows.splice(findSortedIndex(rows, previousRow), 1);
    }
    const nextRow = findLiveRecord(nextTable, id);
    if (nextRow) {
      const rows = getCopiedRows(nextRow.accountId);
      rows.splice(findSortedIndex(rows, nextRow), 0, nextRow);
    }
  }
  return { ...rowsByAccountId, ...copiedRows };
}
