import { getErrorCode } from '../../services/backend';
import { selectSyncUserId } from '../selectors/sync';
import { addSyncNotice, beginSync, endSync, selectSyncState } from '../slices/sync';
import { selectSyncCheckpoint, updateCheckpoint } from '../slices/syncCheckpoint';
import type { AppThunk } from '../types';
import { pullChanges, readHead } from './pull';
import { pushChanges } from './push';
import { createSyncSession, type SyncSession } from './session';

const MAX_RESTART_COUNT = 5;

/** Pulls and pushes, and restarts when another device writes first. */
function exchangeChanges(session: SyncSession): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    let head = await readHead(session);
    for (let restartCount = 0; restartCount <= MAX_RESTART_COUNT; restartCount++) {
      await dispatch(pullChanges(session, head));
      try {
        await dispatch(pushChanges(session));
        dispatch(updateCheckpoint({ lastSyncAt: clock.getCurrentTime() }));
        return;
      } catch (error) {
        if (getErrorCode(error) !== 'permissionDenied') {
          throw error;
        }
        head = await readHead(session);
        const { generationId, lastSyncedRevision } = selectSyncCheckpoint(getState());
        const isHeadUnchanged = head
          ? head.generationId === generationId && head.revision === lastSyncedRevision
          : generationId === null;
        if (isHeadUnchanged) {
          throw error;
        }
      }
    }
  };
}

/** Runs one sync after any running one. Never rejects: a failure keeps the queue. */
export function syncRecords(): AppThunk<Promise<void>> {
  return (dispatch, getState, { runSyncTask }) =>
    runSyncTask(async () => {
      const userId = selectSyncUserId(getState());
      if (userId === null || selectSyncState(getState()).isSuspended) {
        return;
      }
      const session = dispatch(createSyncSession(userId));
      dispatch(beginSync());
      const code = await dispatch(exchangeChanges(session)).then(
        () => null,
        (error: unknown) => (session.isCancelled() ? null : getErrorCode(error)),
      );
      dispatch(endSync(code));
      if (code !== null && code !== 'offline') {
        dispatch(addSyncNotice({ type: 'failure', code }));
      }
    });
}
