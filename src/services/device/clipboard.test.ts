import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copies text to the system clipboard', () => {
  clipboard.copyText('184.03');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('184.03');
});
