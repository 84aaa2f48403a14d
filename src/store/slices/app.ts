import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MIN_DATE } from '../../domain/limits';
import type { AppState } from '../../services/types';
import type { IsoDate } from '../../types/records';

export type StartupFailure = 'unreadableData' | 'newerSchema';

interface AppSliceState {
  startupStatus: 'idle' | 'loading' | 'ready' | StartupFailure;
  hasSaveFailed: boolean;
  /** The device's local date; set before `startupStatus` becomes `ready`. */
  today: IsoDate;
  appState: AppState;
  isConnected: boolean;
}

const initialState: AppSliceState = {
  startupStatus: 'idle',
  hasSaveFailed: false,
  today: MIN_DATE,
  appState: 'active',
  isConnected: true,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    beginStartup(state) {
      state.startupStatus = 'loading';
    },
    completeStartup(state) {
      state.startupStatus = 'ready';
    },
    failStartup(state, action: PayloadAction<StartupFailure>) {
      state.startupStatus = action.payload;
    },
    setSaveFailed(state, action: PayloadAction<boolean>) {
      state.hasSaveFailed = action.payload;
    },
    setToday(state, action: PayloadAction<IsoDate>) {
      state.today = action.payload;
    },
    setAppState(state, action: PayloadAction<AppState>) {
      state.appState = action.payload;
    },
    setConnectivity(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
  },
  selectors: {
    selectStartupStatus: state => state.startupStatus,
    selectHasSaveFailed: state => state.hasSaveFailed,
    selectToday: state => state.today,
    selectAppState: state => state.appState,
    selectIsConnected: state => state.isConnected,
  },
});

export const {
  beginStartup,
  completeStartup,
  failStartup,
  setSaveFailed,
  setToday,
  setAppState,
  setConnectivity,
} = appSlice.actions;
export const {
  selectStartupStatus,
  selectHasSaveFailed,
  selectToday,
  selectAppState,
  selectIsConnected,
} = appSlice.selectors;
