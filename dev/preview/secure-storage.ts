import type { SecureStorage } from '../../src/services/secure-storage';
import { SECURE_STORAGE_KEY_PREFIX } from './storage-keys';

/** Stores values unencrypted: a browser has no keychain. */
export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_STORAGE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORAGE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_STORAGE_KEY_PREFIX + key),
};
