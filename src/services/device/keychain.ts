import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain, SecretName } from '../types';

function getServiceName(name: SecretName): string {
  return `com.checkleaf.app.${name}`;
}

export const keychain: Keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    await setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
