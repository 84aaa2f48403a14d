import { toIsoDate } from '../../domain/dates';
import { NewerSchemaError } from '../../services/storage/format';
import { SECRET_NAMES } from '../../services/types';
import { hydrateState } from '../hydration';
import {
  beginStartup,
  completeStartup,
  failStartup,
  selectStartupStatus,
  setToday,
} from '../slices/app';
import type { AppThunk } from '../types';
import { loadPasscode } from './passcode';
import { saveState } from './persistence';

export function refreshToday(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(setToday(toIsoDate(clock.getCurrentTime())));
  };
}

/** Loads the stored data and the passcode once. Nothing is written unless the load succeeds. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, keychain }) => {
    if (['loading', 'ready'].includes(selectStartupStatus(getState()))) {
      return;
    }
    dispatch(beginStartup());
    dispatch(refreshToday());
    try {
      const snapshot = await storage.loadSnapshot();
      if (snapshot) {
        dispatch(hydrateState(snapshot));
      } else {
        // iOS keeps keychain items after an uninstall. The first write marks the install.
        await Promise.all(SECRET_NAMES.map(name => keychain.deleteSecret(name)));
        await dispatch(saveState());
      }
    } catch (error) {
      dispatch(failStartup(error instanceof NewerSchemaError ? 'newerSchema' : 'unreadableData'));
      return;
    }
    await dispatch(loadPasscode());
    dispatch(completeStartup());
  };
}
