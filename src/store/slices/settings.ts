import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BillSortOrder } from '../../domain/bills/sorting';
import { hydrateState } from '../hydration';

interface SettingsState {
  dueSoonDays: number;
  billSortOrder: BillSortOrder;
  areRemindersEnabled: boolean;
  hasRequestedNotifications: boolean;
}

const initialState: SettingsState = {
  dueSoonDays: 3,
  billSortOrder: 'dueDateAscending',
  areRemindersEnabled: true,
  hasRequestedNotifications: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<SettingsState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(hydrateState, (state, action) => {
      Object.assign(state, action.payload.documents.settings);
    });
  },
});

export const { updateSettings } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;
