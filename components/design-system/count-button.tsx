import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { useTheme } from '@/contexts/theme-context';

import { RoundButton, type ButtonAction } from './button';
import { Typography } from './typography';

const MAX_SHOWN_COUNT = 99;

interface CountButtonProps extends Required<ButtonAction> {
  count: number;
  tone: Tone;
  kind?: 'plain' | 'floating';
}

/** An icon-only button with a count. `label` must state the count for screen readers. */
export function CountButton({ count, tone, ...buttonProps }: CountButtonProps): ReactElement {
  const { solid, onSolid } = useTheme().tones[tone];
  return (
    <View>
      <RoundButton {...buttonProps} />
      {count > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: solid }]}>
          <Typography
            variant="captionStrong"
            allowFontScaling={false}
            isCentered
            style={{ color: onSolid }}
          >
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
