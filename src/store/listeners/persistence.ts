import { DOCUMENT_NAMES } from '../../services/storage/format';
import { selectHasSaveFailed, selectStartupStatus, setAppState } from '../slices/app';
import { saveState } from '../thunks/persistence';
import type { AppStartListening, RootState } from '../types';

function hasPersistedChange(state: RootState, previousState: RootState): boolean {
  return (
    state.records !== previousState.records ||
    DOCUMENT_NAMES.some(name => state[name] !== previousState[name])
  );
}

/** Saves after every change, and retries a failed write when the app state changes. */
export function registerPersistenceListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) => {
      const isRetry = setAppState.match(action) && selectHasSaveFailed(state);
      const isReady = selectStartupStatus(state) === 'ready';
      return isReady && (isRetry || hasPersistedChange(state, previousState));
    },
    effect: async (_action, { dispatch }) => {
      await dispatch(saveState());
    },
  });
}
