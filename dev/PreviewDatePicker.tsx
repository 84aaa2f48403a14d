import { useEffect, useState, type ReactNode } from 'react';
import { MonthGrid } from '../src/components/calendar/MonthGrid';
import { getMonthStart } from '../src/domain/dates';
import { useSheet } from '../src/hooks/useSheet';
import { useStableCallback } from '../src/hooks/useStableCallback';
import type { DatePickerProps } from '../src/services/types';
import type { IsoDate } from '../src/types/records';

function PagedMonthGrid({
  date,
  onConfirm,
}: Pick<DatePickerProps, 'date' | 'onConfirm'>): ReactNode {
  const [monthStart, setMonthStart] = useState(getMonthStart(date));
  return (
    <MonthGrid
      monthStart={monthStart}
      selectedDate={date}
      onMonthChange={setMonthStart}
      onDatePress={onConfirm}
    />
  );
}

/** Stands in for the system date picker with the calendar's month grid in a sheet. */
export function PreviewDatePicker({ isVisible, date, onConfirm, onCancel }: DatePickerProps): null {
  const { showSheet, dismissSheet } = useSheet();

  const showPicker = useStableCallback(async () => {
    const pickedDate = await showSheet<IsoDate>(closeSheet => (
      <PagedMonthGrid date={date} onConfirm={closeSheet} />
    ));
    return pickedDate === null ? onCancel() : onConfirm(pickedDate);
  });

  useEffect(() => {
    if (isVisible) {
      showPicker();
      return dismissSheet;
    }
  }, [dismissSheet, isVisible, showPicker]);

  return null;
}
