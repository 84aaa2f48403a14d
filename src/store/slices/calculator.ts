import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Cents } from '../../types/records';
import { hydrateState } from '../hydration';

const MAX_LINE_COUNT = 500;

export interface TapeLine {
  id: string;
  expression: string;
  result: Cents;
}

interface CalculatorState {
  /** Oldest first. */
  lines: TapeLine[];
  /** The line being typed. */
  expression: string;
}

const initialState: CalculatorState = { lines: [], expression: '' };

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState,
  reducers: {
    setExpression(state, action: PayloadAction<string>) {
      state.expression = action.payload;
    },
    addTapeLine: (state, action: PayloadAction<TapeLine>) => ({
      lines: [...state.lines, action.payload].slice(-MAX_LINE_COUNT),
      expression: '',
    }),
    clearTape(state) {
      state.lines = [];
    },
    /** Puts cleared lines back before any that were added since. */
    restoreTape(state, action: PayloadAction<TapeLine[]>) {
      state.lines = [...action.payload, ...state.lines].slice(-MAX_LINE_COUNT);
    },
  },
  extraReducers: builder => {
    builder.addCase(hydrateState, (state, action) => {
      Object.assign(state, action.payload.documents.calculator);
    });
  },
});

export const { setExpression, addTapeLine, clearTape, restoreTape } = calculatorSlice.actions;
export const selectCalculator = calculatorSlice.selectSlice;
