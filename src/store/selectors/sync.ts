import { EMPTY_TABLES } from '../../domain/records/tables';
import { countDirtyRecords } from '../../domain/sync/queue';
import type { AuthUser } from '../../services/backend';
import { selectIsConnected } from '../slices/app';
import { selectTables } from '../slices/records';
import { selectSyncState } from '../slices/sync';
import { selectSyncCheckpoint } from '../slices/syncCheckpoint';
import type { RootState } from '../types';
import { createLruSelector } from './createLruSelector';

export function selectUser(state: RootState): AuthUser | null | undefined {
  return selectSyncState(state).user;
}

/** Selects the id of the signed-in user if that user owns the local data, and otherwise null. */
export function selectSyncUserId(state: RootState): string | null {
  const { userId } = selectSyncCheckpoint(state);
  return selectUser(state)?.id === userId ? userId : null;
}

/** True when the owner deleted the sign-in elsewhere and signed up again with the same address. */
export function selectIsOwnerRecreated(state: RootState): boolean {
  const { userId, userEmail } = selectSyncCheckpoint(state);
  const user = selectUser(state);
  return user?.email === userEmail && user.id !== userId;
}

export function selectIsSyncOffline(state: RootState): boolean {
  const isOffline = !selectIsConnected(state) || selectSyncState(state).failureCode === 'offline';
  return isOffline && selectSyncUserId(state) !== null;
}

/** Excludes Quickfill entries, which users do not regard as changes. */
export const selectUnsyncedCount = createLruSelector([selectTables], tables =>
  countDirtyRecords({ ...tables, quickfill: EMPTY_TABLES.quickfill }),
);

export type BackupStatus =
  'checking' | 'signedOut' | 'otherUser' | 'syncing' | 'offline' | 'failed' | 'queued' | 'synced';

export function selectBackupStatus(state: RootState): BackupStatus {
  const { user, isRunning, failureCode } = selectSyncState(state);
  if (!user) {
    return user === null ? 'signedOut' : 'checking';
  }
  if (selectSyncUserId(state) === null) {
    return 'otherUser';
  }
  if (isRunning) {
    return 'syncing';
  }
  if (selectIsSyncOffline(state)) {
    return 'offline';
  }
  if (failureCode !== null) {
    return 'failed';
  }
  return selectUnsyncedCount(state) > 0 ? 'queued' : 'synced';
}
