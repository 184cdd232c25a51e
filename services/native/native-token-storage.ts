import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../api/api-client';

const TOKENS_KEY = 'windrow.tokens';

// Background tasks read the tokens while the phone is locked, which the default forbids. A key
// keeps the accessibility of its first write.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeTokenStorage: TokenStorage = {
  loadTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS)) ?? 'null'),
  saveTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
