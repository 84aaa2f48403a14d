import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The outcome of the last attempt to schedule reminders. */
export type ReminderStatus = 'scheduled' | 'notPermitted' | 'failed';

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { status: 'scheduled' as ReminderStatus },
  reducers: {
    setReminderStatus(state, action: PayloadAction<ReminderStatus>) {
      state.status = action.payload;
    },
  },
  selectors: { selectReminderStatus: state => state.status },
});

export const { setReminderStatus } = remindersSlice.actions;
export const { selectReminderStatus } = remindersSlice.selectors;
