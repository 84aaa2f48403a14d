import { createSlice } from '@reduxjs/toolkit';
import { hydrateState } from '../hydration';

const initialState = {};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(hydrateState, (_state, action) => ({
      ...initialState,
      ...action.payload.documents.settings,
    }));
  },
});
