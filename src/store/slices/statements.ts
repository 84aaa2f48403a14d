import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Cents } from '../../types/records';
import { hydrateState } from '../hydration';
import { clearRecords } from './records';

/** The ending balance of the statement being matched, by account id. */
type StatementsState = Partial<Record<string, Cents>>;

const initialState: StatementsState = {};

export const statementsSlice = createSlice({
  name: 'statements',
  initialState,
  reducers: {
    setStatementBalance(state, action: PayloadAction<{ accountId: string; balance: Cents }>) {
      state[action.payload.accountId] = action.payload.balance;
    },
    clearStatementBalance(state, { payload: accountId }: PayloadAction<string>) {
      delete state[accountId];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(hydrateState, (_state, action) => ({ ...action.payload.documents.statements }))
      .addCase(clearRecords, () => initialState);
  },
  selectors: {
    selectStatementBalance: (state, accountId: string) => state[accountId],
  },
});

export const { setStatementBalance, clearStatementBalance } = statementsSlice.actions;
export const { selectStatementBalance } = statementsSlice.selectors;
