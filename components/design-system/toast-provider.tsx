import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SHADOWS, SPACING } from '@/constants/design-tokens';
import { ToastContext, type ToastTone } from '@/contexts/feedback-context';
import { createRequiredContext } from '@/contexts/required-context';
import { useServices } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';
import type { HapticKind } from '@/services/app-services';

import { Icon, type IconName } from './icon';
import { Typography } from './typography';

const TOAST_STYLES: Record<ToastTone, { icon: IconName; haptic: HapticKind; durationMs: number }> =
  {
    success: { icon: 'checkmark-circle', haptic: 'success', durationMs: 2_500 },
    brand: { icon: 'information-circle', haptic: 'selection', durationMs: 3_500 },
    danger: { icon: 'alert-circle', haptic: 'warning', durationMs: 6_000 },
  };

/** Clears the tallest header: a tab's title, or the buttons on the map. */
const HEADER_CLEARANCE = 72;

interface Toast {
  message: string;
  tone: ToastTone;
}

const [ToastOffsetContext, useToastOffsetSetter] =
  createRequiredContext<(offset: number) => void>('ToastOffsetContext');

/** Positions toasts from the top of `children`, so that they stay clear of the banners above. */
export function ToastAnchor({ children }: { children: ReactNode }): ReactElement {
  const setAnchorOffset = useToastOffsetSetter();
  const viewRef = useRef<View>(null);
  useEffect(() => () => setAnchorOffset(0), [setAnchorOffset]);

  function measureOffset(): void {
    viewRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setAnchorOffset(pageY));
  }

  return (
    <View ref={viewRef} style={styles.anchor} onLayout={measureOffset}>
      {children}
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { triggerHaptic } = useServices();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [anchorOffset, setAnchorOffset] = useState(0);
  const top = Math.max(insets.top, anchorOffset) + HEADER_CLEARANCE;

  const showToast = useCallback(
    (message: string, tone: ToastTone = 'success') => {
      setToast({ message, tone });
      triggerHaptic(TOAST_STYLES[tone].haptic);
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
      <ToastOffsetContext value={setAnchorOffset}>{children}</ToastOffsetContext>
      {toast && (
        <Animated.View
          key={toast.message}
          entering={FadeInUp.duration(DURATIONS_MS.normal)}
          style={[styles.toast, { top, backgroundColor: tones[toast.tone].solid }]}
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
  anchor: { flex: 1 },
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
    // The content under a toast stays usable.
    pointerEvents: 'none',
  },
});
