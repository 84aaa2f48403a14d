import type { Transaction } from '../../types/records';
import { findRecord, type RecordTable } from '../records/tables';
import { findSortedIndex } from './rowOrder';
import { hasAmount } from './rows';

/** A new row that has no amount yet, and so is shown but not stored. */
export interface RowDraft {
  row: Transaction;
  /** The next saved row, or null at the end. An anchor, unlike an index, survives a sync. */
  nextRowId: string | null;
}

/** Returns the displayed rows: the saved `rows` with each draft before its anchor. */
export function mergeDrafts(
  rows: readonly Transaction[],
  drafts: readonly RowDraft[],
  table: RecordTable<Transaction>,
): readonly Transaction[] {
  if (drafts.length === 0) {
    return rows;
  }
  const insertions = drafts.map(({ row, nextRowId }, draftIndex) => {
    const nextRow = nextRowId === null ? undefined : findRecord(table, nextRowId);
    return { row, draftIndex, index: nextRow ? findSortedIndex(rows, nextRow) : rows.length };
  });
  const displayedRows = rows.slice();
  insertions
    .sort((first, second) => first.index - second.index || first.draftIndex - second.draftIndex)
    .forEach(({ row, index }, insertedCount) =>
      displayedRows.splice(index + insertedCount, 0, row),
    );
  return displayedRows;
}

/** Returns those of `drafts` that are in `displayedRows`, in order and with new anchors. */
export function anchorDrafts(
  displayedRows: readonly Transaction[],
  drafts: readonly Pick<RowDraft, 'row'>[],
): RowDraft[] {
  return drafts
    .map(({ row }) => displayedRows.indexOf(row))
    .filter(index => index !== -1)
    .sort((first, second) => first - second)
    .map(index => ({
      row: displayedRows[index],
      nextRowId: displayedRows.slice(index).find(hasAmount)?.id ?? null,
    }));
}

/** Converts an index of `displayedRows` to an index of the saved rows. */
export function toSavedIndex(
  displayedRows: readonly Transaction[],
  drafts: readonly RowDraft[],
  displayedIndex: number,
): number {
  const earlierDrafts = drafts.filter(({ row }) => displayedRows.indexOf(row) < displayedIndex);
  return displayedIndex - earlierDrafts.length;
}
