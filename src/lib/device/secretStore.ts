import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';

import type { SecretStore } from './Services';

/** The background task reads secrets while the phone is locked. */
const OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key, OPTIONS),
  setSecret: (key, secret) => setItemAsync(key, secret, OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
