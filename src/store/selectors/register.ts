import { findLiveRecord } from '../../domain/records/tables';
import { mergeDrafts } from '../../domain/register/drafts';
import { calculateLedger, type Ledger } from '../../domain/register/ledger';
import { findSuggestions } from '../../domain/register/quickfill';
import { findStatementHint } from '../../domain/register/statement';
import type { Cents, Transaction } from '../../types/records';
import { selectTables } from '../slices/records';
import {
  selectActiveCell,
  selectDrafts,
  selectRegisterAccountId,
  selectSelectedRowId,
} from '../slices/register';
import { selectStatementBalance } from '../slices/statements';
import type { RootState } from '../types';
import { selectOpeningBalance, selectRows } from './accounts';
import { createLruSelector } from './createLruSelector';

export function selectSavedRows(state: RootState): readonly Transaction[] {
  return selectRows(state, selectRegisterAccountId(state));
}

export function selectRegisterOpeningBalance(state: RootState): Cents {
  return selectOpeningBalance(state, selectRegisterAccountId(state));
}

/** Selects the saved rows and the drafts of the open register, in display order. */
export const selectDisplayedRows = createLruSelector(
  [selectSavedRows, selectDrafts, state => selectTables(state).transactions],
  mergeDrafts,
);

let previousLedger: Ledger | undefined;

const selectLedger = createLruSelector(
  [selectRegisterOpeningBalance, selectDisplayedRows],
  (openingBalance, rows) => {
    previousLedger = calculateLedger(openingBalance, rows, previousLedger);
    return previousLedger;
  },
);

/** Selects the balances, parallel to `selectDisplayedRows`. */
export function selectRunningBalances(state: RootState): Ledger['balances'] {
  return selectLedger(state).balances;
}

export function selectRegisterTotals(state: RootState): Ledger['totals'] {
  return selectLedger(state).totals;
}

export const selectSelectedRow = createLruSelector(
  [selectSelectedRowId, selectDrafts, state => selectTables(state).transactions],
  (rowId, drafts, table): Transaction | undefined =>
    drafts.find(draft => draft.row.id === rowId)?.row ?? findLiveRecord(table, rowId),
);

/** Selects the displayed index of the selected row, or -1. */
export const selectSelectedIndex = createLruSelector(
  [selectDisplayedRows, selectSelectedRow],
  (rows, row) => (row ? rows.indexOf(row) : -1),
);

export const selectSuggestions = createLruSelector(
  [state => selectTables(state).quickfill, selectActiveCell],
  (table, cell) =>
    findSuggestions(table, cell?.column === 'description' && cell.isModified ? cell.text : ''),
);

/** Selects whether leaving the register now would lose typed text. */
export function selectHasUnsavedText(state: RootState): boolean {
  return (
    Boolean(selectActiveCell(state)?.isModified) ||
    selectDrafts(state).some(({ row }) => row.description !== '')
  );
}

/** Selects null unless a statement is being matched. */
export const selectStatementMatch = createLruSelector(
  [
    state => selectStatementBalance(state, selectRegisterAccountId(state)),
    selectRegisterTotals,
    selectDisplayedRows,
  ],
  (balance, totals, rows) => {
    if (balance === undefined) {
      return null;
    }
    const difference = balance - totals.reconciled;
    return { balance, difference, hint: findStatementHint(rows, difference) };
  },
);
