import { listChangedRecords, stampChanges } from '../../domain/records/changeSets';
import type { ChangeSet } from '../../types/records';
import { applyLocalChanges, selectTables } from '../slices/records';
import type { AppThunk } from '../types';

/** Stamps and applies `changes` as one atomic edit, and returns the records that changed. */
export function commitChanges(changes: ChangeSet): AppThunk<ChangeSet> {
  return (dispatch, getState, { clock }) => {
    const stampedChanges = stampChanges(selectTables(getState()), changes, clock.getCurrentTime());
    if (listChangedRecords(stampedChanges).length > 0) {
      dispatch(applyLocalChanges(stampedChanges));
    }
    return stampedChanges;
  };
}
