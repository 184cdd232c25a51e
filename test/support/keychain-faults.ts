import { vi } from 'vitest';

export function failNextKeychainCall(phone, methodName = 'loadTokens') {
  vi.spyOn(phone.device.services.tokenStorage, methodName).mockRejectedValueOnce(
    new Error('keychain is locked'),
  );
}
