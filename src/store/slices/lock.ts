import { createSlice } from '@reduxjs/toolkit';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { hasPasscode: false, isLocked: false },
  reducers: {},
  selectors: {
    selectHasPasscode: state => state.hasPasscode,
    selectIsLocked: state => state.isLocked,
  },
});

export const { selectHasPasscode, selectIsLocked } = lockSlice.selectors;
