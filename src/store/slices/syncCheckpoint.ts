import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Timestamp } from '../../types/records';
import { hydrateState } from '../hydration';
import { clearRecords } from './records';

interface SyncCheckpoint {
  /** The owner of the local data; it outlasts a sign-out. */
  userId: string | null;
  userEmail: string | null;
  generationId: string | null;
  lastSyncedRevision: number;
  /** For display only. */
  lastSyncAt: Timestamp | null;
}

const initialState: SyncCheckpoint = {
  userId: null,
  userEmail: null,
  generationId: null,
  lastSyncedRevision: 0,
  lastSyncAt: null,
};

export const syncCheckpointSlice = createSlice({
  name: 'syncCheckpoint',
  initialState,
  reducers: {
    updateCheckpoint(state, action: PayloadAction<Partial<SyncCheckpoint>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(hydrateState, (state, action) => {
        Object.assign(state, action.payload.documents.syncCheckpoint);
      })
      .addCase(clearRecords, () => initialState);
  },
});

export const { updateCheckpoint } = syncCheckpointSlice.actions;
export const selectSyncCheckpoint = syncCheckpointSlice.selectSlice;
