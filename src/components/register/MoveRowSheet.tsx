import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectDisplayedRows, selectSelectedIndex } from '../../store/selectors/register';
import { moveSelectedRow } from '../../store/thunks/rows';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';

/** Accepts `12`, `#12` and `1,200`; returns NaN for anything else. */
function parseRowNumber(text: string): number {
  const isInteger = /^#?\s*(\d+|\d{1,3}([,. ]\d{3})+)$/.test(text.trim());
  return isInteger ? Number(text.replace(/\D/g, '')) : NaN;
}

export function MoveRowSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rowCount = useAppSelector(state => selectDisplayedRows(state).length);
  const [sourceIndex] = useState(useAppSelector(selectSelectedIndex));
  const { control, handleSubmit } = useForm({ defaultValues: { rowNumber: '' } });

  function validateRowNumber(text: string): string | undefined {
    const rowNumber = parseRowNumber(text);
    const isInRange = rowNumber >= 1 && rowNumber <= rowCount;
    return isInRange ? undefined : t('register.move.outOfRange', { rowCount });
  }

  const submitForm = handleSubmit(({ rowNumber }) => {
    dispatch(moveSelectedRow(parseRowNumber(rowNumber) - 1));
    onClose();
  });

  return (
    <FormSheet
      title={t('register.move.title', { rowNumber: sourceIndex + 1 })}
      submitLabel={t('register.move.submit')}
      onSubmit={submitForm}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        control={control}
        name="rowNumber"
        label={t('register.move.rowNumber')}
        placeholder={t('register.move.placeholder', { rowCount })}
        keyboardType="number-pad"
        validate={validateRowNumber}
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
