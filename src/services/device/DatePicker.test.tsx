import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, useColorScheme } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DatePicker } from './DatePicker';

// Only the native picker is mocked; the modal around it is the library's iOS implementation.
jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

function buildPicker(props) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <DatePicker
        isVisible
        date="2027-01-31"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
        {...props}
      />
    </SafeAreaInsetsContext>
  );
}

function getNativePicker() {
  return screen.UNSAFE_getByType('NativePicker');
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

beforeEach(() => {
  jest.useFakeTimers();
  setWindowSize(390, 844);
  useColorScheme.mockReturnValue('light');
});
afterEach(() => jest.useRealTimers());

test('confirms the given date when the picker is untouched', () => {
  const onConfirm = jest.fn();
  render(buildPicker({ onConfirm }));

  pressButton('Confirm');

  expect(onConfirm.mock.calls).toEqual([['2027-01-31']]);
});

test.each([false, true])('confirms a date that changed while isVisible was %s', isVisible => {
  const onConfirm = jest.fn();
  render(buildPicker({ isVisible }));
  screen.rerender(buildPicker({ date: '2027-06-15', onConfirm }));

  pressButton('Confirm');

  expect(onConfirm.mock.calls).toEqual([['2027-06-15']]);
});

test('confirms the local calendar date of the selection', () => {
  const onConfirm = jest.fn();
  render(buildPicker({ onConfirm }));

  fireEvent(getNativePicker(), 'change', {}, new Date(2027, 2, 14, 23, 59));
  pressButton('Confirm');

  expect(onConfirm.mock.calls).toEqual([['2027-03-14']]);
});

test('discards an unconfirmed selection when it reopens', () => {
  const onConfirm = jest.fn();
  render(buildPicker());
  fireEvent(getNativePicker(), 'change', {}, new Date(2027, 2, 14));

  screen.rerender(buildPicker({ isVisible: false }));
  screen.rerender(buildPicker({ onConfirm }));
  pressButton('Confirm');

  expect(onConfirm.mock.calls).toEqual([['2027-01-31']]);
});

test('reports a cancellation', () => {
  const onCancel = jest.fn();
  render(buildPicker({ onCancel }));

  pressButton('Cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('calls the latest onConfirm through the callback that it opened with', () => {
  const onConfirm = jest.fn();
  render(buildPicker());
  const initialProps = screen.UNSAFE_getByType(DateTimePickerModal).props;
  screen.rerender(buildPicker({ onConfirm }));

  initialProps.onConfirm(new Date(2027, 2, 14));

  expect(onConfirm.mock.calls).toEqual([['2027-03-14']]);
});

test('closes immediately when hidden', () => {
  render(buildPicker());

  screen.rerender(buildPicker({ isVisible: false }));

  expect(screen.toJSON()).toBeNull();
});

test('limits the selection to the years 1900 to 2199', () => {
  render(buildPicker());

  expect(getNativePicker().props).toMatchObject({
    minimumDate: new Date(1900, 0, 1, 12),
    maximumDate: new Date(2199, 11, 31, 12),
  });
});

test.each([
  [375, 667, 'inline'],
  [844, 390, 'spinner'],
  [320, 693, 'spinner'],
])('in a %i × %i window, uses the %s display', (width, height, expectedDisplay) => {
  setWindowSize(width, height);

  render(buildPicker());

  expect(getNativePicker().props.display).toBe(expectedDisplay);
});

test('follows dark mode', () => {
  useColorScheme.mockReturnValue('dark');

  render(buildPicker());

  expect(getNativePicker().props.themeVariant).toBe('dark');
});
