import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TextColumn } from '../../domain/register/cells';
import type { RowDraft } from '../../domain/register/drafts';

/** The cell of the selected row that is being edited. */
export interface ActiveCell {
  column: TextColumn;
  text: string;
  /** An unmodified cell is never written, so it cannot overwrite an edit that a sync delivered. */
  isModified: boolean;
  hasError: boolean;
}

interface RegisterState {
  /** Empty while no register is open. */
  accountId: string;
  selectedRowId: string | null;
  /** True once the user has agreed to change the selected row although it is reconciled. */
  isEditConfirmed: boolean;
  activeCell: ActiveCell | null;
  drafts: RowDraft[];
  /** Increments whenever the selected row must scroll into view. */
  scrollRequestCount: number;
  /** The number of moves of the selected row; each one restarts its highlight. */
  moveCount: number;
}

const initialState: RegisterState = {
  accountId: '',
  selectedRowId: null,
  isEditConfirmed: false,
  activeCell: null,
  drafts: [],
  scrollRequestCount: 0,
  moveCount: 0,
};

export const registerSlice = createSlice({
  name: 'register',
  initialState,
  reducers: {
    openRegister: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      accountId: action.payload,
    }),
    closeRegister: () => initialState,
    /** Closes the active cell and removes the other drafts that have no description. */
    setSelectedRow(state, { payload: rowId }: PayloadAction<string | null>) {
      if (rowId !== state.selectedRowId) {
        state.selectedRowId = rowId;
        state.isEditConfirmed = false;
        state.moveCount = 0;
      }
      const drafts = state.drafts.filter(({ row }) => row.id === rowId || row.description !== '');
      if (drafts.length < state.drafts.length) {
        state.drafts = drafts;
      }
      state.activeCell = null;
      state.scrollRequestCount++;
    },
    confirmEdit(state) {
      state.isEditConfirmed = true;
    },
    setActiveCell(state, action: PayloadAction<ActiveCell | null>) {
      state.activeCell = action.payload;
      state.scrollRequestCount++;
    },
    setCellText(state, { payload: text }: PayloadAction<string>) {
      state.activeCell &&= { ...state.activeCell, text, isModified: true, hasError: false };
    },
    setDrafts(state, action: PayloadAction<RowDraft[]>) {
      state.drafts = action.payload;
    },
    restoreDraftAnchors(state, { payload: earlierDrafts }: PayloadAction<RowDraft[]>) {
      for (const draft of state.drafts) {
        draft.nextRowId = (
          earlierDrafts.find(({ row }) => row.id === draft.row.id) ?? draft
        ).nextRowId;
      }
    },
    recordMove(state) {
      state.moveCount++;
      state.scrollRequestCount++;
    },
  },
  selectors: {
    selectRegisterAccountId: state => state.accountId,
    selectSelectedRowId: state => state.selectedRowId,
    selectIsEditConfirmed: state => state.isEditConfirmed,
    selectActiveCell: state => state.activeCell,
    selectDrafts: state => state.drafts,
    selectScrollRequestCount: state => state.scrollRequestCount,
    selectMoveCount: state => state.moveCount,
  },
});

export const {
  openRegister,
  closeRegister,
  setSelectedRow,
  confirmEdit,
  setActiveCell,
  setCellText,
  setDrafts,
  restoreDraftAnchors,
  recordMove,
} = registerSlice.actions;
export const {
  selectRegisterAccountId,
  selectSelectedRowId,
  selectIsEditConfirmed,
  selectActiveCell,
  selectDrafts,
  selectScrollRequestCount,
  selectMoveCount,
} = registerSlice.selectors;
