import { createSlice } from '@reduxjs/toolkit';
import { hydrateState } from '../hydration';

const initialState = {};

export const syncCheckpointSlice = createSlice({
  name: 'syncCheckpoint',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(hydrateState, (_state, action) => ({
      ...initialState,
      ...action.payload.documents.syncCheckpoint,
    }));
  },
});
