import type { SecureStorage } from '../../src/services/secure-storage';

// AsyncStorage shares localStorage in a browser.
const KEY_PREFIX = 'secure-storage:';

/** Stores values unencrypted: a browser has no keychain. */
export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
