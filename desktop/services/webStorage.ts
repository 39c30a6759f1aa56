import type { PreferenceStorage } from '@/services/PreferenceStorage';
import type { SecureStorage } from '@/services/SecureStorage';

export function createBrowserPreferenceStorage(namespace: string): PreferenceStorage {
  const getStorageKey = (key: string): string => `${namespace}/preferences/${key}`;
  return {
    getItem: async key => localStorage.getItem(getStorageKey(key)),
    setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
    removeItem: async key => localStorage.removeItem(getStorageKey(key)),
  };
}

/** A browser has no keychain. The content security policy keeps other scripts from the token. */
export function createBrowserSecureStorage(namespace: string): SecureStorage {
  const storageKey = `${namespace}/sessionToken`;
  return {
    getToken: async () => localStorage.getItem(storageKey),
    setToken: async token => localStorage.setItem(storageKey, token),
    removeToken: async () => localStorage.removeItem(storageKey),
  };
}
