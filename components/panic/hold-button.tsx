import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Touchable, Typography } from '@/components/design-system';
import { RADII, SHADOWS, SPACING } from '@/constants/design-tokens';
import { useRuntime } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';
import { useHoldGesture } from '@/hooks/use-hold-gesture';

const HOLD_DURATION_MS = 3_000;
// The small button grows while it is held, so that its progress shows around the thumb.
const SIZES = {
  small: { diameter: 68, ringWidth: 4, variant: 'subheading', heldScale: 1.4 },
  large: { diameter: 168, ringWidth: 8, variant: 'figure', heldScale: 1 },
} as const;

interface HoldButtonProps {
  size: keyof typeof SIZES;
  label: string;
  onHoldComplete(): void;
  /** Called when the button is released before the hold completes. */
  onTap(): void;
  /** Called by a screen reader or switch control, whose users may be unable to hold. */
  onActivate(): void;
}

/** The SOS control. It acquires a fix during the hold, because a panic does not wait for one. */
export function HoldButton({
  size,
  label,
  onHoldComplete,
  onTap,
  onActivate,
}: HoldButtonProps): ReactElement {
  const { t } = useTranslation();
  const { solid, onSolid } = useTheme().tones.danger;
  const { deviceLocation } = useRuntime();
  const isComplete = useRef(false);
  const { elapsedMs, startHold, cancelHold } = useHoldGesture(HOLD_DURATION_MS, () => {
    isComplete.current = true;
    onHoldComplete();
  });
  const { diameter, ringWidth, variant, heldScale } = SIZES[size];
  const remainingMs = HOLD_DURATION_MS - (elapsedMs ?? 0);
  const center = diameter / 2;
  const radius = center - 1.5 * ringWidth;
  const circumference = 2 * Math.PI * radius;
  const ringProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: onSolid,
    strokeWidth: ringWidth,
  };

  return (
    <View style={{ transform: [{ scale: elapsedMs === null ? 1 : heldScale }] }}>
      <Touchable
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        pressRetentionOffset={SPACING.xxxl}
        style={[styles.button, { width: diameter, height: diameter, backgroundColor: solid }]}
        onAccessibilityAction={() => onActivate()}
        onAccessibilityTap={() => onActivate()}
        onPressIn={() => {
          isComplete.current = false;
          startHold();
          deviceLocation.prefetchFix();
        }}
        onPressOut={cancelHold}
        onPress={() => {
          if (!isComplete.current) onTap();
        }}
      >
        <View style={styles.ring}>
          <Svg width={diameter} height={diameter}>
            <Circle {...ringProps} strokeOpacity={0.3} />
            <Circle
              {...ringProps}
              strokeDasharray={circumference}
              strokeDashoffset={(circumference * remainingMs) / HOLD_DURATION_MS}
            />
          </Svg>
        </View>
        <Typography
          variant={variant}
          allowFontScaling={false}
          selectable={false}
          style={{ color: onSolid }}
        >
          {elapsedMs === null ? t('crew.panic.symbol') : Math.ceil(remainingMs / 1_000)}
        </Typography>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    ...SHADOWS.floating,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    transform: [{ rotate: '-90deg' }],
  },
});
