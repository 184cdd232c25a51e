import * as Haptics from 'expo-haptics';

import { triggerNativeHaptic } from './native-haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

it.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['light']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
])('maps the kind %s to %s', (kind, functionName, expectedArguments) => {
  triggerNativeHaptic(kind);

  expect(Haptics[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});
