import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/design-system';
import { RADII, SPACING } from '@/constants/design-tokens';
import { MAP_COLORS } from '@/constants/map-tokens';

export const MARKER_LABEL_HEIGHT = 20;

/** A marker has a fixed size, so its text does not scale. Lists repeat it in text that does. */
export function MarkerLabel({
  text,
  variant = 'captionStrong',
}: {
  text: string;
  variant?: 'caption' | 'captionStrong';
}): ReactElement {
  return (
    <Typography variant={variant} allowFontScaling={false} numberOfLines={1} style={styles.label}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    overflow: 'hidden',
    color: MAP_COLORS.label,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    backgroundColor: MAP_COLORS.vertex,
    borderRadius: RADII.sm,
  },
});
