import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../constants/colors';
import { toIsoDate, toLocalDate } from '../../domain/dates';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import type { DatePickerProps } from '../types';

/** The smallest window that holds the iOS calendar with its Confirm and Cancel buttons. */
const MIN_CALENDAR_WINDOW = { width: 375, height: 600 };
const MIN_BOTTOM_MARGIN = 10;
const BUTTON_COLORS = { light: LIGHT_PALETTE.primary, dark: DARK_PALETTE.primary };
// Without this, an iPhone rotates to portrait while a Modal is open.
const MODAL_PROPS = { supportedOrientations: ['portrait', 'landscape'] };

export function DatePicker({ isVisible, date, onConfirm, onCancel }: DatePickerProps): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const localDate = useMemo(() => toLocalDate(date), [date]);

  // The Android dialog keeps the callbacks that it opened with.
  const callbacksRef = useRef({ onConfirm, onCancel });
  useEffect(() => {
    callbacksRef.current = { onConfirm, onCancel };
  });

  // Unmounting skips the closing animation, which would play above the lock screen.
  if (!isVisible) {
    return null;
  }

  const canFitCalendar = width >= MIN_CALENDAR_WINDOW.width && height >= MIN_CALENDAR_WINDOW.height;
  return (
    <DateTimePickerModal
      // The iOS picker reads `date` only when it opens.
      key={Platform.OS === 'ios' ? date : undefined}
      isVisible
      mode="date"
      date={localDate}
      minimumDate={toLocalDate(MIN_DATE)}
      maximumDate={toLocalDate(MAX_DATE)}
      display={Platform.OS === 'ios' && canFitCalendar ? 'inline' : undefined}
      themeVariant={themeName}
      isDarkModeEnabled={themeName === 'dark'}
      buttonTextColorIOS={BUTTON_COLORS[themeName]}
      modalPropsIOS={MODAL_PROPS}
      modalStyleIOS={{ ...styles.modal, marginBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
      pickerStyleIOS={styles.picker}
      onConfirm={selectedDate => callbacksRef.current.onConfirm(toIsoDate(selectedDate))}
      onCancel={() => callbacksRef.current.onCancel()}
    />
  );
}

const styles = StyleSheet.create({
  modal: { alignSelf: 'center', width: '95%', maxWidth: 420 },
  picker: { alignItems: 'center' },
});
