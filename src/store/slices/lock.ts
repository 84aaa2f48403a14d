import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { setAppState } from './app';

/** `unreadable`: the keychain failed, so the app stays locked until a retry succeeds. */
type LockStatus = 'locked' | 'unlocked' | 'unreadable';

interface LockState {
  status: LockStatus;
  /** 0 when no passcode is set. */
  passcodeLength: number;
}

const initialState: LockState = { status: 'locked', passcodeLength: 0 };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    /** Takes the length of the stored passcode at launch. */
    initializeLock: (_state, { payload: passcodeLength }: PayloadAction<number>): LockState => ({
      passcodeLength,
      status: passcodeLength > 0 ? 'locked' : 'unlocked',
    }),
    setLockStatus(state, action: PayloadAction<LockStatus>) {
      state.status = action.payload;
    },
    setPasscodeLength(state, action: PayloadAction<number>) {
      state.passcodeLength = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(setAppState, (state, action) => {
      if (action.payload === 'background' && state.passcodeLength > 0) {
        state.status = 'locked';
      }
    });
  },
  selectors: {
    selectLockStatus: state => state.status,
    selectPasscodeLength: state => state.passcodeLength,
    selectHasPasscode: state => state.passcodeLength > 0,
    selectMayHavePasscode: state => state.passcodeLength > 0 || state.status === 'unreadable',
  },
});

export const { initializeLock, setLockStatus, setPasscodeLength } = lockSlice.actions;
export const { selectLockStatus, selectPasscodeLength, selectHasPasscode, selectMayHavePasscode } =
  lockSlice.selectors;
