import { completeStartup, selectStartupStatus, setAppState } from '../slices/app';
import { selectMayHavePasscode, setPasscodeLength } from '../slices/lock';
import { selectTables } from '../slices/records';
import { selectSettings } from '../slices/settings';
import { scheduleReminders } from '../thunks/reminders';
import type { AppStartListening, RootState } from '../types';

const SCHEDULE_INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  state => selectTables(state).bills,
  state => selectSettings(state).dueSoonDays,
  state => selectSettings(state).areRemindersEnabled,
  selectMayHavePasscode,
];

export function registerReminderListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectStartupStatus(state) === 'ready' &&
      (completeStartup.match(action) ||
        (setAppState.match(action) && action.payload === 'active') ||
        SCHEDULE_INPUT_SELECTORS.some(selector => selector(state) !== selector(previousState))),
    effect: (_action, { dispatch }) => dispatch(scheduleReminders()),
  });

  // Notifications delivered before the passcode was set name payees and amounts.
  startListening({
    actionCreator: setPasscodeLength,
    effect: (_action, { extra }) => extra.notifications.dismissDelivered(),
  });
}
