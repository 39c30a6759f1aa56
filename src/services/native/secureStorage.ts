import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '@/services/SecureStorage';

const SERVICE = 'app.nozzlebook.sync';
const USERNAME = 'session';

export const nativeSecureStorage: SecureStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials === false ? null : credentials.password;
  },
  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // A sync that is running when the screen locks can finish. Backups omit the token.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error('The keychain did not store the session token.');
    }
  },
  async removeToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
