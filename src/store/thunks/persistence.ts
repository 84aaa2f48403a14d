import { DOCUMENT_NAMES, type StorageSnapshot } from '../../services/storage/format';
import { selectHasSaveFailed, setSaveFailed } from '../slices/app';
import { selectTables } from '../slices/records';
import type { AppThunk, RootState } from '../types';

function selectSnapshot(state: RootState): StorageSnapshot {
  return {
    tables: selectTables(state),
    documents: Object.fromEntries(DOCUMENT_NAMES.map(name => [name, state[name]])),
  };
}

/**
 * Writes every unsaved change and resolves to whether the write succeeded. The state is read in a
 * later microtask, so actions dispatched in one synchronous sequence share one atomic write.
 */
export function saveState(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage }) => {
    const hasFailed = await storage
      .saveSnapshot(() => selectSnapshot(getState()))
      .then(
        () => false,
        () => true,
      );
    if (hasFailed !== selectHasSaveFailed(getState())) {
      dispatch(setSaveFailed(hasFailed));
    }
    return !hasFailed;
  };
}
