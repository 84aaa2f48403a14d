import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { deviceServices } from './src/services/device';

// Only the native libraries are replaced; the entry point and its adapters are real.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-fs', () => ({ exists: async () => false }));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('./index');

function renderRootComponent() {
  jest.useFakeTimers();
  notifee.getInitialNotification.mockResolvedValue(null);
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Checkleaf');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  return screen.findByText('No accounts yet');
}

test('the release entry point starts a fresh install on the empty Accounts screen', async () => {
  expect(await renderRootComponent()).toBeVisible();
});

test('a remount reuses the store instead of loading a second one', async () => {
  await renderRootComponent();
  screen.unmount();
  const getMany = jest.spyOn(deviceServices.keyValueStore, 'getMany');

  await renderRootComponent();

  expect(getMany).not.toHaveBeenCalled();
});
