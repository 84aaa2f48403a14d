import 'react-native-get-random-values';
import firebaseOptions from './firebase.config.json';
import { registerApp } from './registerApp';
import { deviceServices } from './src/services/device';
import { createReleaseBackend } from './src/services/firebase';

registerApp(createReleaseBackend(firebaseOptions, deviceServices.keychain));
