import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import { applyChangeSet, EMPTY_TABLES, type RecordTables } from '../../domain/records/tables';
import {
  groupRowsByAccount,
  updateRowsByAccount,
  type RowsByAccountId,
} from '../../domain/register/rowOrder';
import { normalizeRowShape } from '../../domain/register/rows';
import type { ChangeSet } from '../../types/records';
import { hydrateState } from '../hydration';

interface RecordsState {
  readonly tables: RecordTables;
  /** An index over `tables.transactions`, so that an edit needs no sort. */
  readonly rowsByAccountId: RowsByAccountId;
}

/** Immer skips its traversal of every record when the root is already frozen. */
function createState(tables: RecordTables, rowsByAccountId: RowsByAccountId): RecordsState {
  return Object.freeze({ tables, rowsByAccountId });
}

function reduceChanges(draft: Draft<RecordsState>, action: PayloadAction<ChangeSet>): RecordsState {
  const state = original(draft) as RecordsState;
  const changedRows = action.payload.transactions?.map(normalizeRowShape) ?? [];
  const tables = applyChangeSet(state.tables, { ...action.payload, transactions: changedRows });
  const rowsByAccountId = updateRowsByAccount(state.rowsByAccountId, {
    previousTable: state.tables.transactions,
    nextTable: tables.transactions,
    changedRows,
  });
  return createState(tables, rowsByAccountId);
}

const initialState = createState(EMPTY_TABLES, {});

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    /** Takes stamped changes; dispatch `commitChanges` instead. */
    applyLocalChanges: reduceChanges,
    /** Takes the records that a pull merged. */
    applyRemoteChanges: reduceChanges,
    /** Takes records that differ from the stored ones only in `dirty`. */
    applyDirtyFlags: reduceChanges,
    clearRecords: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(hydrateState, (_state, { payload: { tables } }) =>
      createState(tables, groupRowsByAccount(tables.transactions)),
    );
  },
  selectors: {
    selectTables: state => state.tables,
    selectRowsByAccountId: state => state.rowsByAccountId,
  },
});

export const { applyLocalChanges, applyRemoteChanges, applyDirtyFlags, clearRecords } =
  recordsSlice.actions;
export const { selectTables, selectRowsByAccountId } = recordsSlice.selectors;
