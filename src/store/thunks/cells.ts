import {
  applyCellText,
  getCellText,
  type CellOutcome,
  type TextColumn,
} from '../../domain/register/cells';
import { applySuggestion } from '../../domain/register/quickfill';
import { hasAmount } from '../../domain/register/rows';
import type { QuickfillEntry } from '../../types/records';
import { selectSelectedRow } from '../selectors/register';
import { selectActiveCell, setActiveCell } from '../slices/register';
import type { AppThunk } from '../types';
import { insertDraft, updateSelectedRow, type InsertLocation } from './rows';
import { commitUndoableChanges } from './undo';

/** Starts editing `column` of the selected row. */
export function openCell(column: TextColumn): AppThunk {
  return (dispatch, getState) => {
    const row = selectSelectedRow(getState());
    if (row) {
      const text = getCellText(row, column);
      dispatch(setActiveCell({ column, text, isModified: false, hasError: false }));
    }
  };
}

/** Opens the deposit cell if the selected row has a deposit, and otherwise the deduction cell. */
export function openAmountCell(): AppThunk {
  return (dispatch, getState) => {
    dispatch(openCell(selectSelectedRow(getState())?.deposit ? 'deposit' : 'deduction'));
  };
}

/** Inserts a draft and opens its description. */
export function startNewRow(location: InsertLocation): AppThunk {
  return dispatch => {
    dispatch(insertDraft(location));
    dispatch(openCell('description'));
  };
}

/** Opens the first empty cell of the selected row if it is a draft. */
export function resumeDraft(): AppThunk {
  return (dispatch, getState) => {
    const row = selectSelectedRow(getState());
    if (row && !hasAmount(row)) {
      dispatch(openCell(row.description === '' ? 'description' : 'deduction'));
    }
  };
}

/** Starts a row below the selected one, or asks for its amount if it is still a draft. */
export function startNextRow(): AppThunk {
  return (dispatch, getState) => {
    const row = selectSelectedRow(getState());
    if (row && !hasAmount(row)) {
      dispatch(openAmountCell());
      dispatch(markCellInvalid());
    } else {
      dispatch(startNewRow('below'));
    }
  };
}

function markCellInvalid(): AppThunk {
  return (dispatch, getState) => {
    const cell = selectActiveCell(getState());
    dispatch(setActiveCell(cell && { ...cell, hasError: true }));
  };
}

/** Saves and closes the active cell. An invalid cell stays open with its text. */
export function commitActiveCell(): AppThunk<CellOutcome> {
  return (dispatch, getState) => {
    const cell = selectActiveCell(getState());
    const selectedRow = selectSelectedRow(getState());
    if (!cell || !selectedRow) {
      return 'valid';
    }
    const { outcome, row } = cell.isModified
      ? applyCellText(selectedRow, cell.column, cell.text)
      : { outcome: 'valid' as const, row: selectedRow };
    if (row !== selectedRow) {
      dispatch(updateSelectedRow(() => row));
    }
    dispatch(outcome === 'invalid' ? markCellInvalid() : setActiveCell(null));
    return outcome;
  };
}

/** Moves the amount being typed between the deposit and deduction columns. */
export function switchAmountColumn(): AppThunk {
  return (dispatch, getState) => {
    const cell = selectActiveCell(getState());
    const column = cell?.column === 'deposit' ? 'deduction' : 'deposit';
    dispatch(cell?.text ? setActiveCell({ ...cell, column, isModified: true }) : openCell(column));
  };
}

export function pickSuggestion(entry: QuickfillEntry): AppThunk {
  return dispatch => {
    dispatch(updateSelectedRow(row => applySuggestion(row, entry)));
    dispatch(openAmountCell());
  };
}

export function removeSuggestion(entry: QuickfillEntry): AppThunk {
  return commitUndoableChanges({ quickfill: [{ ...entry, deleted: true }] });
}
