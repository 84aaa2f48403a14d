import 'react-native-get-random-values';
import { registerApp } from '../registerApp';
import { deviceServices } from '../src/services/device';
import { createKeychainAuth } from '../src/services/firebase';
import { createEmulatorBackend } from './emulatorBackend';

registerApp(
  createEmulatorBackend('phone', app => createKeychainAuth(app, deviceServices.keychain)),
);
