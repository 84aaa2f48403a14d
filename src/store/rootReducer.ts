import { combineSlices } from '@reduxjs/toolkit';
import { appSlice } from './slices/app';
import { calculatorSlice } from './slices/calculator';
import { lockSlice } from './slices/lock';
import { passcodeAttemptsSlice } from './slices/passcodeAttempts';
import { recordsSlice } from './slices/records';
import { remindersSlice } from './slices/reminders';
import { settingsSlice } from './slices/settings';
import { statementsSlice } from './slices/statements';
import { syncSlice } from './slices/sync';
import { syncCheckpointSlice } from './slices/syncCheckpoint';

export const rootReducer = combineSlices(
  appSlice,
  calculatorSlice,
  lockSlice,
  passcodeAttemptsSlice,
  recordsSlice,
  remindersSlice,
  settingsSlice,
  statementsSlice,
  syncSlice,
  syncCheckpointSlice,
);
