import { createSlice } from '@reduxjs/toolkit';
import { hydrateState } from '../hydration';

const initialState = {};

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(hydrateState, (_state, action) => ({
      ...initialState,
      ...action.payload.documents.calculator,
    }));
  },
});
