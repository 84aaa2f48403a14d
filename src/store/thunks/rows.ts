import { v4 as createUuid } from 'uuid';
import { updateLinkedPayment } from '../../domain/paymentLinks';
import { findLiveRecord } from '../../domain/records/tables';
import { anchorDrafts, toSavedIndex } from '../../domain/register/drafts';
import { insertRowAt, moveRowTo } from '../../domain/register/positions';
import { updateQuickfillEntries } from '../../domain/register/quickfill';
import { createBlankRow, hasAmount, toggleRowFlag, type RowFlag } from '../../domain/register/rows';
import type { Transaction } from '../../types/records';
import {
  selectDisplayedRows,
  selectSavedRows,
  selectSelectedIndex,
  selectSelectedRow,
} from '../selectors/register';
import { selectToday } from '../slices/app';
import { selectTables } from '../slices/records';
import {
  recordMove,
  selectDrafts,
  selectRegisterAccountId,
  setDrafts,
  setSelectedRow,
} from '../slices/register';
import type { AppThunk } from '../types';
import { commitUndoableChanges } from './undo';

export type InsertLocation = 'end' | 'above' | 'below';

/** Inserts and selects a draft. `above` and `below` are relative to the selected row. */
export function insertDraft(location: InsertLocation): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const rows = selectDisplayedRows(state).slice();
    const neighborRow = location === 'end' ? undefined : selectSelectedRow(state);
    const index = neighborRow
      ? selectSelectedIndex(state) + (location === 'below' ? 1 : 0)
      : rows.length;
    const date = neighborRow?.date ?? selectToday(state);
    const row = createBlankRow(createUuid(), selectRegisterAccountId(state), date);
    rows.splice(index, 0, row);
    dispatch(setDrafts(anchorDrafts(rows, [...selectDrafts(state), { row }])));
    dispatch(setSelectedRow(row.id));
  };
}

/** Commits `row` together with its Quickfill entries and its linked payment. */
function commitRow(row: Transaction, renumberedRows: Transaction[] = []): AppThunk {
  return (dispatch, getState, { clock }) => {
    const tables = selectTables(getState());
    const storedRow = findLiveRecord(tables.transactions, row.id);
    dispatch(
      commitUndoableChanges({
        transactions: [row, ...renumberedRows],
        quickfill: updateQuickfillEntries(tables, storedRow, row, clock.getCurrentTime()),
        billPayments: updateLinkedPayment(tables, row),
      }),
    );
  };
}

/** Applies `updateRow` to the selected row. A draft is saved as soon as it has an amount. */
export function updateSelectedRow(updateRow: (row: Transaction) => Transaction): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const selectedRow = selectSelectedRow(state);
    if (!selectedRow) {
      return;
    }
    const row = updateRow(selectedRow);
    if (hasAmount(selectedRow)) {
      dispatch(commitRow(row));
      return;
    }

    if (!hasAmount(row)) {
      dispatch(
        setDrafts(
          selectDrafts(state).map(draft => (draft.row === selectedRow ? { ...draft, row } : draft)),
        ),
      );
      return;
    }

    const index = selectSelectedIndex(state);
    const rows = selectDisplayedRows(state).slice();
    rows[index] = row;
    const drafts = anchorDrafts(rows, selectDrafts(state));
    const savedIndex = toSavedIndex(rows, drafts, index);
    const [newRow, ...renumberedRows] = insertRowAt(selectSavedRows(state), savedIndex, row);
    dispatch(setDrafts(drafts));
    dispatch(commitRow(newRow, renumberedRows));
  };
}

export function toggleSelectedRow(flag: RowFlag): AppThunk {
  return updateSelectedRow(row => toggleRowFlag(row, flag));
}

/** Moves the selected row to `targetIndex` of the displayed rows, and returns whether it moved. */
export function moveSelectedRow(targetIndex: number, gestureId?: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const rows = selectDisplayedRows(state).slice();
    const sourceIndex = selectSelectedIndex(state);
    if (sourceIndex === -1 || sourceIndex === targetIndex || rows[targetIndex] === undefined) {
      return false;
    }
    const [row] = rows.splice(sourceIndex, 1);
    rows.splice(targetIndex, 0, row);
    const drafts = anchorDrafts(rows, selectDrafts(state));
    if (hasAmount(row)) {
      const savedRows = selectSavedRows(state);
      const savedTargetIndex = toSavedIndex(rows, drafts, targetIndex);
      const transactions = moveRowTo(savedRows, savedRows.indexOf(row), savedTargetIndex);
      dispatch(commitUndoableChanges({ transactions }, gestureId ?? createUuid()));
    }
    dispatch(setDrafts(drafts));
    dispatch(recordMove());
    return true;
  };
}

export function deleteSelectedRow(): AppThunk {
  return (dispatch, getState) => {
    const row = selectSelectedRow(getState());
    if (row && hasAmount(row)) {
      dispatch(commitUndoableChanges({ transactions: [{ ...row, deleted: true }] }));
    } else {
      dispatch(setDrafts(selectDrafts(getState()).filter(draft => draft.row !== row)));
    }
    dispatch(setSelectedRow(null));
  };
}
