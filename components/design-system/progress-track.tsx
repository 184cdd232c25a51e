import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/design-tokens';
import { createStyleHook } from '@/contexts/theme-context';

/** `fraction` is between 0 and 1. */
export function ProgressTrack({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: 8, backgroundColor: tones.brand.solid },
}));
