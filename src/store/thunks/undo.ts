import { invertChanges, listChangedRecords } from '../../domain/records/changeSets';
import type { ChangeSet } from '../../types/records';
import { selectTables } from '../slices/records';
import { selectSelectedRowId, setSelectedRow } from '../slices/register';
import { popUndoEntry, pushUndoEntry, selectLastUndoEntry } from '../slices/undoHistory';
import type { AppThunk } from '../types';
import { commitChanges } from './commitChanges';

export function commitUndoableChanges(changes: ChangeSet, gestureId?: string): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    const committedChanges = dispatch(commitChanges(changes));
    if (listChangedRecords(committedChanges).length > 0) {
      const inverseChanges = invertChanges(selectTables(previousState), committedChanges);
      const rowId = selectSelectedRowId(previousState);
      dispatch(pushUndoEntry({ inverseChanges, rowId, gestureId }));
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
      dispatch(setSelectedRow(entry.rowId));
    }
  };
}
