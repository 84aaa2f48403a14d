import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSelectedRow } from '../../store/selectors/register';
import { selectToday } from '../../store/slices/app';
import { resumeDraft } from '../../store/thunks/cells';
import { updateSelectedRow } from '../../store/thunks/rows';
import { DatePickerDialog } from '../forms/DatePickerDialog';

interface Props {
  isVisible: boolean;
  onClose: () => void;
}

/** Edits the date of the selected row. */
export function RowDatePicker({ isVisible, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const rowDate = useAppSelector(state => selectSelectedRow(state)?.date ?? selectToday(state));
  return (
    <DatePickerDialog
      isVisible={isVisible}
      date={rowDate}
      onCancel={onClose}
      onConfirm={date => {
        onClose();
        dispatch(updateSelectedRow(row => ({ ...row, date })));
        dispatch(resumeDraft());
      }}
    />
  );
}
