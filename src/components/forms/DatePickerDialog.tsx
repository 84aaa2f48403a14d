import type { ReactNode } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import type { DatePickerProps } from '../../services/types';

/** The system date picker. It closes with the app, because it would draw above the lock screen. */
export function DatePickerDialog(props: DatePickerProps): ReactNode {
  const { DatePicker } = useServices();
  useAppStateChange(() => props.isVisible && props.onCancel());
  return <DatePicker {...props} />;
}
