import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LOCKOUT_DURATION_MS, MAX_FAILED_ATTEMPTS } from '../../domain/passcode';
import type { Timestamp } from '../../types/records';
import { hydrateState } from '../hydration';

interface PasscodeAttemptsState {
  failedAttempts: number;
  lockUntil: Timestamp | null;
}

const initialState: PasscodeAttemptsState = { failedAttempts: 0, lockUntil: null };

export const passcodeAttemptsSlice = createSlice({
  name: 'passcodeAttempts',
  initialState,
  reducers: {
    recordAttempt(state, { payload: currentTime }: PayloadAction<Timestamp>) {
      state.failedAttempts++;
      if (state.failedAttempts >= MAX_FAILED_ATTEMPTS) {
        state.lockUntil = currentTime + LOCKOUT_DURATION_MS;
      }
    },
    /** Ends an expired lockout, and shortens one that a clock set back has extended. */
    updateLockout(state, { payload: currentTime }: PayloadAction<Timestamp>) {
      if (state.lockUntil === null) {
        return;
      }
      if (state.lockUntil <= currentTime) {
        return initialState;
      }
      state.lockUntil = Math.min(state.lockUntil, currentTime + LOCKOUT_DURATION_MS);
    },
    resetAttempts: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(hydrateState, (state, action) => {
      Object.assign(state, action.payload.documents.passcodeAttempts);
    });
  },
});

export const { recordAttempt, updateLockout, resetAttempts } = passcodeAttemptsSlice.actions;
export const selectPasscodeAttempts = passcodeAttemptsSlice.selectSlice;
