import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStorage } from '@/types/services';

// The default accessibility fails on a locked iPhone, which is when background tasks run.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
};
