import type { Services } from '../types';
import { appState } from './appState';
import { backButton } from './backButton';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { fileSharing } from './fileSharing';
import { keychain } from './keychain';
import { keyValueStore } from './keyValueStore';
import { notifications } from './notifications';

export { registerNotificationBackgroundHandler } from './notificationPresses';

export const deviceServices: Omit<Services, 'backend'> = {
  appState,
  backButton,
  clipboard,
  clock,
  connectivity,
  DatePicker,
  fileSharing,
  keychain,
  keyValueStore,
  notifications,
};
