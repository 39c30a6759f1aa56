import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { nativeSecureStorage } from '@/services/native/secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

it('returns the stored token', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({ username: 'session', password: 'token-1' });

  expect(await nativeSecureStorage.getToken()).toBe('token-1');
});

it('returns null when no token is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await nativeSecureStorage.getToken()).toBeNull();
});

it('rejects when the keychain cannot be read', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(nativeSecureStorage.getToken()).rejects.toThrow('User interaction is not allowed.');
});

it('stores the token for this device only, without a biometric prompt', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ service: 'app.nozzlebook.sync' });

  await nativeSecureStorage.setToken('token-1');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token-1', {
    service: 'app.nozzlebook.sync',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain does not store the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(nativeSecureStorage.setToken('token-1')).rejects.toThrow('did not store');
});

it('removes the token', async () => {
  await nativeSecureStorage.removeToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.nozzlebook.sync' });
});
