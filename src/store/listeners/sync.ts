import debounce from 'lodash-es/debounce';
import { selectSyncUserId } from '../selectors/sync';
import { completeStartup, selectAppState, selectIsConnected, setAppState } from '../slices/app';
import { applyLocalChanges } from '../slices/records';
import { beginSync, setUser } from '../slices/sync';
import { syncRecords } from '../sync/synchronize';
import { applyUserChange } from '../sync/user';
import type { AppDispatch, AppStartListening } from '../types';
import { isAnyOf } from '@reduxjs/toolkit';

const SYNC_DEBOUNCE_MS = 10_000;

/** Syncs at launch and sign-in, after edits, on reconnection and on return to the foreground. */
export function registerSyncListeners(startListening: AppStartListening): void {
  const scheduleSync = debounce(
    (dispatch: AppDispatch) => dispatch(syncRecords()),
    SYNC_DEBOUNCE_MS,
  );

  startListening({
    actionCreator: completeStartup,
    effect: (_action, { dispatch, extra: { backend } }) => {
      if (backend) {
        backend.auth.subscribe(user => dispatch(applyUserChange(user)));
      } else {
        dispatch(setUser(null));
      }
    },
  });

  startListening({
    actionCreator: applyLocalChanges,
    effect: (_action, { dispatch, getState }) => {
      if (selectSyncUserId(getState()) !== null) {
        scheduleSync(dispatch);
      }
      // A screen commits its text after the store has seen the app go to the background.
      if (selectAppState(getState()) === 'background') {
        scheduleSync.flush();
      }
    },
  });

  startListening({ matcher: isAnyOf(beginSync, setUser), effect: () => scheduleSync.cancel() });

  startListening({
    actionCreator: setAppState,
    effect: ({ payload: appState }, { dispatch }) => {
      if (appState === 'active') {
        dispatch(syncRecords());
      } else if (appState === 'background') {
        // Timers pause in the background.
        scheduleSync.flush();
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsConnected(state) && !selectIsConnected(previousState),
    effect: (_action, { dispatch }) => dispatch(syncRecords()),
  });
}
