import { combineSlices } from '@reduxjs/toolkit';
import { appSlice } from './slices/app';
import { calculatorSlice } from './slices/calculator';
import { lockSlice } from './slices/lock';
import { passcodeAttemptsSlice } from './slices/passcodeAttempts';
import { recordsSlice } from './slices/records';
import { registerSlice } from './slices/register';
import { remindersSlice } from './slices/reminders';
import { settingsSlice } from './slices/settings';
import { statementsSlice } from './slices/statements';
import { syncSlice } from './slices/sync';
import { syncCheckpointSlice } from './slices/syncCheckpoint';
import { undoHistorySlice } from './slices/undoHistory';

export const rootReducer = combineSlices(
  appSlice,
  calculatorSlice,
  lockSlice,
  passcodeAttemptsSlice,
  recordsSlice,
  registerSlice,
  remindersSlice,
  settingsSlice,
  statementsSlice,
  syncSlice,
  syncCheckpointSlice,
  undoHistorySlice,
);
