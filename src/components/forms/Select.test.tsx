import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButtons, renderApp } from '../../../tests/helpers/renderApp';

test('VoiceOver chooses an option from a sheet of buttons', async () => {
  await renderApp();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

  await pressButtons('Add account', /^Type, /, 'Savings');

  expect(screen.getByRole('button', { name: 'Type, Savings' })).toBeVisible();
});
