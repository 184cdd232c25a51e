import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/design-tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps): ReactElement {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({
  gap = 'sm',
  isSpread,
  isWrapping,
  style,
  ...props
}: LayoutProps & { isSpread?: boolean; isWrapping?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
