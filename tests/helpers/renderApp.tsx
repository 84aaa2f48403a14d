import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { seedEmptyStore } from '../../dev/samples/seedEmptyStore';
import type { AppState, DatePickerProps } from '../../src/services/types';
import type { ChangeSet } from '../../src/types/records';
import { createFakeServices, type FakeServices } from './fakeServices';

type Name = string | RegExp;

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const ANIMATION_TIME_MS = 300;

beforeEach(() => {
  jest.useFakeTimers();
  // The dropdown opens only after it has been measured.
  View.prototype.measureInWindow = callback => callback(16, 100, 358, 52);
});

function FakeDatePicker({ isVisible, ...props }: DatePickerProps) {
  return isVisible && <View testID="date-picker" {...props} />;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Finishes animations and reports the layout that a device would. */
async function settleScreen() {
  await advanceTime(0);
  await advanceTime(ANIMATION_TIME_MS);
  const viewport = screen.queryByTestId('register-viewport');
  if (viewport) {
    fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 390, height: 540 } } });
  }
}

/** Renders the app on whatever `services` has stored. */
export async function launchApp(services: FakeServices) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={{ ...services, DatePicker: FakeDatePicker }} />
    </SafeAreaProvider>,
  );
  await settleScreen();
  return services;
}

/** Without `records`, the app starts as a fresh install. */
export async function renderApp(records?: ChangeSet, serviceOverrides = {}) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  if (records) {
    await seedEmptyStore(services.keyValueStore, () => records);
  }
  return launchApp(services);
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const queryButton = (name: Name) => screen.queryByRole('button', { name });

export function getLabels(pattern: RegExp) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export async function pressByRole(role: string, name: Name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await settleScreen();
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressByRole('button', name);
  }
}

export async function holdButton(name: Name, duration = 600) {
  await userEvent.longPress(getButton(name), { duration });
  await settleScreen();
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleScreen();
}

export async function chooseOption(label: string, option: string) {
  await pressButtons(new RegExp(`^${label}, `));
  await pressByRole('menuitem', option);
}

export async function pickDate(date: string) {
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
  await settleScreen();
}

export async function openScreen(name: string) {
  await pressButtons('Open menu');
  await pressByRole('link', new RegExp(`^${name}`));
}

export async function emitAppStates(services: FakeServices, ...appStates: AppState[]) {
  for (const appState of appStates) {
    act(() => services.appState.emitEvent(appState));
    await settleScreen();
  }
}

export async function pressAndroidBack(services: FakeServices) {
  act(() => {
    [...services.backButton.listeners].at(-1)?.();
  });
  await settleScreen();
}
