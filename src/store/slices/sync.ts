import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AuthUser, BackendErrorCode } from '../../services/backend';

interface SyncProgress {
  direction: 'download' | 'upload';
  recordCount: number;
  /** Null for a download, whose size is unknown. */
  totalCount: number | null;
}

export type SyncNotice =
  | { type: 'failure'; code: BackendErrorCode }
  | { type: 'selectedRowDeleted' }
  | { type: 'accountDeleted'; accountName: string };

interface SyncState {
  /** Undefined until the stored sign-in has been read. */
  user: AuthUser | null | undefined;
  /** Changing this cancels the running sync at its next request. */
  sessionId: number;
  /** True while the backup is being deleted. */
  isSuspended: boolean;
  isRunning: boolean;
  /** Set only during a transfer that takes more than one request. */
  progress: SyncProgress | null;
  failureCode: BackendErrorCode | null;
  /** Messages that no toast has shown yet. */
  notices: SyncNotice[];
}

const initialState: SyncState = {
  user: undefined,
  sessionId: 0,
  isSuspended: false,
  isRunning: false,
  progress: null,
  failureCode: null,
  notices: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setUser(state, action: PayloadAction<AuthUser | null>) {
      state.user = action.payload;
      state.sessionId++;
      state.failureCode = null;
    },
    setSuspended(state, action: PayloadAction<boolean>) {
      state.isSuspended = action.payload;
      state.sessionId++;
    },
    beginSync(state) {
      state.isRunning = true;
    },
    setSyncProgress(state, action: PayloadAction<SyncProgress>) {
      state.progress = action.payload;
    },
    endSync(state, { payload: failureCode }: PayloadAction<BackendErrorCode | null>) {
      state.isRunning = false;
      state.progress = null;
      state.failureCode = failureCode;
    },
    addSyncNotice(state, action: PayloadAction<SyncNotice>) {
      state.notices.push(action.payload);
    },
    clearSyncNotices(state) {
      state.notices = [];
    },
  },
});

export const {
  setUser,
  setSuspended,
  beginSync,
  setSyncProgress,
  endSync,
  addSyncNotice,
  clearSyncNotices,
} = syncSlice.actions;
export const selectSyncState = syncSlice.selectSlice;
