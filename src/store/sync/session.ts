import { markAllDirty } from '../../domain/sync/queue';
import type { Backend } from '../../services/backend';
import { applyDirtyFlags, selectTables } from '../slices/records';
import { selectSyncState } from '../slices/sync';
import { updateCheckpoint } from '../slices/syncCheckpoint';
import type { AppThunk } from '../types';

export interface SyncSession {
  userId: string;
  isCancelled: () => boolean;
  /** Rejects once the session is cancelled, so that a stale response is never applied. */
  sendRequest: <Result>(request: (backend: Backend) => Promise<Result>) => Promise<Result>;
}

export function requireBackend(): AppThunk<Backend> {
  return (_dispatch, _getState, { backend }) => {
    if (!backend) {
      throw new Error('services.backend is null');
    }
    return backend;
  };
}

export function createSyncSession(userId: string): AppThunk<SyncSession> {
  return (dispatch, getState) => {
    const backend = dispatch(requireBackend());
    const { sessionId } = selectSyncState(getState());
    const isCancelled = (): boolean => selectSyncState(getState()).sessionId !== sessionId;

    function throwIfCancelled(): void {
      if (isCancelled()) {
        throw new Error(`sync session ${sessionId} was cancelled`);
      }
    }

    return {
      userId,
      isCancelled,
      async sendRequest(request) {
        throwIfCancelled();
        const result = await request(backend);
        throwIfCancelled();
        return result;
      },
    };
  };
}

/** Makes the next sync read the whole backup and upload every record that it lacks. */
export function resetSyncState(): AppThunk {
  return (dispatch, getState) => {
    dispatch(applyDirtyFlags(markAllDirty(selectTables(getState()))));
    dispatch(updateCheckpoint({ generationId: null, lastSyncedRevision: 0, lastSyncAt: null }));
  };
}
