import * as SecureStore from 'expo-secure-store';

import { nativeTokenStorage } from './native-token-storage';

// Only the native module is replaced, so the library still validates the key and the value.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-secure-store/build/ExpoSecureStore');
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const EXPECTED_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

it('saves both tokens in one value that a locked phone can read', async () => {
  await nativeTokenStorage.saveTokens(TOKENS);

  expect(nativeModule.setValueWithKeyAsync).toHaveBeenCalledWith(
    JSON.stringify(TOKENS),
    'windrow.tokens',
    EXPECTED_OPTIONS,
  );
});

it.each([
  [JSON.stringify(TOKENS), TOKENS],
  [null, null],
])('loads the stored value %s', async (storedValue, expectedTokens) => {
  nativeModule.getValueWithKeyAsync.mockResolvedValueOnce(storedValue);

  expect(await nativeTokenStorage.loadTokens()).toEqual(expectedTokens);
});

it('propagates a keychain error instead of returning null', async () => {
  nativeModule.getValueWithKeyAsync.mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(nativeTokenStorage.loadTokens()).rejects.toThrow('keychain is locked');
});

it('deletes the key that it saves', async () => {
  await nativeTokenStorage.clearTokens();

  expect(nativeModule.deleteValueWithKeyAsync).toHaveBeenCalledWith(
    'windrow.tokens',
    EXPECTED_OPTIONS,
  );
});
