import { invertChanges, listChangedRecords } from '../../domain/records/changeSets';
import type { ChangeSet } from '../../types/records';
import { selectTables } from '../slices/records';
import {
  restoreDraftAnchors,
  selectDrafts,
  selectSelectedRowId,
  setSelectedRow,
} from '../slices/register';
import { popUndoEntry, pushUndoEntry, selectLastUndoEntry } from '../slices/undoHistory';
import type { AppThunk } from '../types';
import { commitChanges } from './commitChanges';

/** A gesture is recorded even if it changes no record, as when a row passes only a draft. */
export function commitUndoableChanges(changes: ChangeSet, gestureId?: string): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    const committedChanges = dispatch(commitChanges(changes));
    if (listChangedRecords(committedChanges).length > 0 || gestureId !== undefined) {
      const inverseChanges = invertChanges(selectTables(previousState), committedChanges);
      const rowId = selectSelectedRowId(previousState);
      const drafts = selectDrafts(previousState);
      dispatch(pushUndoEntry({ inverseChanges, rowId, drafts, gestureId }));
    }
  };
}

/** Restores the earlier versions as a new edit, so that the undo syncs. */
export function undoLastAction(): AppThunk {
  return (dispatch, getState) => {
    const entry = selectLastUndoEntry(getState());
    if (entry) {
      dispatch(popUndoEntry());
      dispatch(commitChanges(entry.inverseChanges));
      dispatch(restoreDraftAnchors(entry.drafts));
      dispatch(setSelectedRow(entry.rowId));
    }
  };
}
