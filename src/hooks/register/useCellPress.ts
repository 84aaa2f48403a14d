import type { CellPressHandler } from '../../components/register/gridLayout';
import { setSelectedRow } from '../../store/slices/register';
import { openCell } from '../../store/thunks/cells';
import { toggleSelectedRow } from '../../store/thunks/rows';
import { useAppDispatch } from '../useAppStore';
import { useStableCallback } from '../useStableCallback';
import { useCellCommit } from './useCellCommit';
import { useReconciledGuard } from './useReconciledGuard';

/** Returns the handler that selects the pressed row and edits or toggles the pressed cell. */
export function useCellPress(onEditDate: () => void): CellPressHandler {
  const dispatch = useAppDispatch();
  const commitCell = useCellCommit();
  const guardReconciledRow = useReconciledGuard();

  return useStableCallback<Parameters<CellPressHandler>, void>((rowId, column) => {
    if (!commitCell()) {
      return;
    }
    dispatch(setSelectedRow(rowId));
    switch (column) {
      case 'date':
        guardReconciledRow('edit', onEditDate);
        break;
      case 'description':
      case 'deposit':
      case 'deduction':
        guardReconciledRow('edit', () => dispatch(openCell(column)));
        break;
      case 'pending':
        guardReconciledRow('markPending', () => dispatch(toggleSelectedRow('pending')));
        break;
      case 'reconciled':
        dispatch(toggleSelectedRow('reconciled'));
        break;
    }
  });
}
