import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { useServices } from '@/contexts/services-context';
import { useTheme, type Theme } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

type ButtonKind = 'primary' | 'tinted' | 'outline' | 'text' | 'danger' | 'dangerTinted';

const BUTTON_SIZES = {
  small: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 16, variant: 'smallStrong' },
  medium: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 20, variant: 'bodyStrong' },
  large: { minHeight: 54, paddingHorizontal: 24, variant: 'bodyStrong' },
  /** For use with gloves. */
  extraLarge: { minHeight: 68, paddingHorizontal: 12, variant: 'heading' },
} as const;

function getButtonColors(
  { colors, tones: { brand, danger } }: Theme,
  kind: ButtonKind,
): { backgroundColor: string; borderColor: string; color: string } {
  const [backgroundColor, borderColor, color] = {
    primary: [brand.solid, brand.solid, brand.onSolid],
    tinted: [colors.selectedSurface, brand.border, colors.title],
    outline: [colors.surface, colors.controlBorder, colors.text],
    text: ['transparent', 'transparent', brand.text],
    danger: [danger.solid, danger.solid, danger.onSolid],
    dangerTinted: [danger.background, danger.border, danger.text],
  }[kind];
  return { backgroundColor, borderColor, color };
}

export interface ButtonAction {
  label: string;
  icon?: IconName;
  /** Without a handler the button is not rendered, so a forbidden `getLink` result hides it. */
  onPress: (() => unknown) | undefined;
}

interface ButtonProps extends ButtonAction {
  kind?: ButtonKind;
  size?: keyof typeof BUTTON_SIZES;
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  icon,
  onPress,
  kind = 'primary',
  size = 'medium',
  accessibilityLabel = label,
  isBusy,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactElement | null {
  const { triggerHaptic } = useServices();
  const { color, ...surfaceColors } = getButtonColors(useTheme(), kind);
  const { variant, ...dimensions } = BUTTON_SIZES[size];
  if (!onPress) return null;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, dimensions, surfaceColors, isFlexible && styles.flexible]}
      onPress={() => {
        if (kind === 'primary' || kind === 'danger') triggerHaptic('impact');
        onPress();
      }}
    >
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <Typography variant={variant} isCentered style={{ color }}>
        {label}
      </Typography>
    </Touchable>
  );
}

interface RoundButtonProps extends Required<ButtonAction> {
  kind?: 'plain' | 'filled' | 'floating' | 'primary';
  size?: number;
  isDisabled?: boolean;
}

/** An icon-only button. Screen readers announce its `label`. */
export function RoundButton({
  label,
  icon,
  onPress,
  kind = 'plain',
  size = TOUCH_TARGET_SIZE,
  isDisabled,
}: RoundButtonProps): ReactElement | null {
  const { colors, tones } = useTheme();
  if (!onPress) return null;

  const backgroundColor = {
    plain: 'transparent',
    filled: colors.mutedSurface,
    floating: colors.surface,
    primary: tones.brand.solid,
  }[kind];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.round,
        { width: size, height: size, backgroundColor },
        kind === 'floating' && SHADOWS.floating,
      ]}
      onPress={() => onPress()}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.46)}
        color={kind === 'primary' ? tones.brand.onSolid : colors.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  flexible: { flex: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
