import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SHADOWS, SPACING } from '@/constants/design-tokens';
import { ToastContext, type ToastTone } from '@/contexts/feedback-context';
import { useServices } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Typography } from './typography';

const TOAST_STYLES: Record<ToastTone, { icon: IconName; durationMs: number }> = {
  success: { icon: 'checkmark-circle', durationMs: 2_500 },
  brand: { icon: 'information-circle', durationMs: 3_500 },
  danger: { icon: 'alert-circle', durationMs: 6_000 },
};

interface Toast {
  message: string;
  tone: ToastTone;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { triggerHaptic } = useServices();
  const { tones } = useTheme();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback(
    (message: string, tone: ToastTone = 'success') => {
      setToast({ message, tone });
      triggerHaptic(tone === 'danger' ? 'warning' : 'success');
      AccessibilityInfo.announceForAccessibility(message);
    },
    [triggerHaptic],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_STYLES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          key={toast.message}
          entering={FadeInUp.duration(DURATIONS_MS.normal)}
          style={[
            styles.toast,
            { top: top + SPACING.md, backgroundColor: tones[toast.tone].solid },
          ]}
        >
          <Icon name={TOAST_STYLES[toast.tone].icon} color={tones[toast.tone].onSolid} />
          <Typography variant="smallStrong" style={{ color: tones[toast.tone].onSolid }}>
            {toast.message}
          </Typography>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...SHADOWS.floating,
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    // The header under a toast stays usable.
    pointerEvents: 'none',
  },
});
