import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { combineChanges, listChangedRecords } from '../../domain/records/changeSets';
import type { RowDraft } from '../../domain/register/drafts';
import type { ChangeSet } from '../../types/records';
import { applyLocalChanges, applyRemoteChanges, clearRecords } from './records';
import { closeRegister, openRegister } from './register';

const MAX_UNDO_COUNT = 50;

interface UndoEntry {
  /** The earlier version of every record that the action changed. */
  inverseChanges: ChangeSet;
  /** The row to select after undoing. */
  rowId: string | null;
  /** The drafts before the action, whose anchors a move changes. */
  drafts: RowDraft[];
  /** Consecutive entries with the same `gestureId`, such as a held move, merge into one. */
  gestureId?: string;
}

const initialState: readonly UndoEntry[] = [];

export const undoHistorySlice = createSlice({
  name: 'undoHistory',
  initialState,
  reducers: {
    pushUndoEntry(draft, { payload: entry }: PayloadAction<UndoEntry>) {
      const entries = original(draft) as readonly UndoEntry[];
      const lastEntry = entries.at(-1);
      if (entry.gestureId !== undefined && entry.gestureId === lastEntry?.gestureId) {
        const inverseChanges = combineChanges(entry.inverseChanges, lastEntry.inverseChanges);
        return [...entries.slice(0, -1), { ...entry, inverseChanges }];
      }
      return [...entries, entry].slice(-MAX_UNDO_COUNT);
    },
    popUndoEntry(entries) {
      entries.pop();
    },
  },
  // Undo must never overwrite a change made outside the register.
  extraReducers: builder => {
    builder
      .addCase(applyRemoteChanges, (draft, action) => {
        const entries = original(draft) as readonly UndoEntry[];
        const pulledIds = new Set(listChangedRecords(action.payload).map(record => record.id));
        const hasConflict = entries.some(entry =>
          listChangedRecords(entry.inverseChanges).some(record => pulledIds.has(record.id)),
        );
        return hasConflict ? initialState : entries;
      })
      .addCase(applyLocalChanges, (entries, action) =>
        action.payload.billPayments?.some(payment => payment.deleted) ? initialState : entries,
      )
      .addCase(clearRecords, () => initialState)
      .addCase(openRegister, () => initialState)
      .addCase(closeRegister, () => initialState);
  },
  selectors: {
    selectLastUndoEntry: entries => entries.at(-1),
    selectCanUndo: entries => entries.length > 0,
  },
});

export const { pushUndoEntry, popUndoEntry } = undoHistorySlice.actions;
export const { selectLastUndoEntry, selectCanUndo } = undoHistorySlice.selectors;
