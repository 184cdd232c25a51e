import * as Haptics from 'expo-haptics';

import type { HapticKind } from '../app-services';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function triggerNativeHaptic(kind: HapticKind): void {
  // A phone without a vibrator rejects, and the action that asked for feedback must still succeed.
  HAPTIC_EFFECTS[kind]().catch(() => undefined);
}
