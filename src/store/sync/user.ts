import { BackendError, type AuthUser, type Credentials } from '../../services/backend';
import { COLLECTION_NAMES } from '../../types/records';
import { selectIsOwnerRecreated, selectSyncUserId, selectUser } from '../selectors/sync';
import { clearRecords } from '../slices/records';
import { endSync, setSuspended, setUser } from '../slices/sync';
import { selectSyncCheckpoint, updateCheckpoint } from '../slices/syncCheckpoint';
import { saveState } from '../thunks/persistence';
import type { AppThunk } from '../types';
import { pullChanges, readHead } from './pull';
import { createSyncSession, requireBackend, resetSyncState } from './session';
import { syncRecords } from './synchronize';

function setDataOwner(user: AuthUser | null): ReturnType<typeof updateCheckpoint> {
  return updateCheckpoint({ userId: user?.id ?? null, userEmail: user?.email ?? null });
}

/** Records the signed-in user, who becomes the owner of local data that has no other owner. */
export function applyUserChange(user: AuthUser | null): AppThunk {
  return (dispatch, getState) => {
    if (user && user.id === selectUser(getState())?.id) {
      return;
    }
    dispatch(setUser(user));
    if (selectSyncCheckpoint(getState()).userId === null) {
      dispatch(setDataOwner(user));
    }
    dispatch(syncRecords());
  };
}

/** Resolves to whether the user owns the local data, and so has started syncing. */
export function authenticateUser(
  method: 'signIn' | 'signUp',
  credentials: Credentials,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    dispatch(applyUserChange(await dispatch(requireBackend()).auth[method](credentials)));
    return selectSyncUserId(getState()) !== null;
  };
}

export function signOutUser(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(requireBackend()).auth.signOut();
    dispatch(applyUserChange(null));
  };
}

export function sendPasswordReset(email: string): AppThunk<Promise<void>> {
  return dispatch => dispatch(requireBackend()).auth.sendPasswordReset(email);
}

/** Backs up the local data under the new sign-in of its owner's address. */
export function resumeBackup(): AppThunk {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    if (user && selectIsOwnerRecreated(getState())) {
      dispatch(resetSyncState());
      dispatch(setDataOwner(user));
      dispatch(syncRecords());
    }
  };
}

/** Erases another user's local data and restores the signed-in user's backup. */
export function replaceLocalData(): AppThunk {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    if (user && selectSyncUserId(getState()) === null) {
      dispatch(clearRecords());
      dispatch(setDataOwner(user));
      dispatch(syncRecords());
    }
  };
}

/**
 * Deletes the backup and the user, and keeps every record on this device. Every record is stored
 * as dirty first, so after an interruption the next sync rebuilds the backup.
 */
export function deleteBackup(password: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { auth, remoteStore } = dispatch(requireBackend());
    const userId = selectSyncUserId(getState());
    if (userId === null) {
      throw new BackendError('sessionExpired', 'the owner of the local data is not signed in');
    }
    await auth.confirmPassword(password);
    dispatch(setSuspended(true));
    try {
      // While suspended, this only waits for the cancelled sync to end.
      await dispatch(syncRecords());
      const session = dispatch(createSyncSession(userId));
      await dispatch(pullChanges(session, await readHead(session)));
      dispatch(resetSyncState());
      if (!(await dispatch(saveState()))) {
        throw new Error('the reset sync state could not be stored');
      }
      for (const name of COLLECTION_NAMES) {
        let hasMoreRecords = true;
        while (hasMoreRecords) {
          hasMoreRecords = await remoteStore.deletePage(userId, name);
        }
      }
      await remoteStore.deleteHead(userId);
      await auth.deleteUser();
      dispatch(setUser(null));
      dispatch(setDataOwner(null));
    } finally {
      dispatch(endSync(null));
      dispatch(setSuspended(false));
    }
  };
}
