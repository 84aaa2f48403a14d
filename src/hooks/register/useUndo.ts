import { hasAmount } from '../../domain/register/rows';
import { selectSelectedRow } from '../../store/selectors/register';
import { selectActiveCell, setActiveCell } from '../../store/slices/register';
import { selectCanUndo } from '../../store/slices/undoHistory';
import { undoLastAction } from '../../store/thunks/undo';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useRowDeletion } from './useRowDeletion';

/**
 * Returns the function that reverts the latest step, or null if there is none. Unsaved typing and
 * a selected draft come before the history, so that Undo never skips to an earlier saved row.
 */
export function useUndo(): (() => void) | null {
  const dispatch = useAppDispatch();
  const deleteRow = useRowDeletion();
  const isCellModified = useAppSelector(state => selectActiveCell(state)?.isModified);
  const selectedRow = useAppSelector(selectSelectedRow);
  const canUndo = useAppSelector(selectCanUndo);

  if (isCellModified) {
    return () => dispatch(setActiveCell(null));
  }
  if (selectedRow && !hasAmount(selectedRow)) {
    return deleteRow;
  }
  return canUndo ? () => dispatch(undoLastAction()) : null;
}
