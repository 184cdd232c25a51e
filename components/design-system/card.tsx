import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { createStyleHook, useTheme } from '@/contexts/theme-context';

export function Card({ tone, children }: { tone?: Tone; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const toneStyle = tone && {
    backgroundColor: tones[tone].background,
    borderColor: tones[tone].border,
  };
  return <View style={[styles.surface, styles.padded, toneStyle]}>{children}</View>;
}

/** A card of rows with dividers. It is not rendered when it has no rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement | null {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <View style={styles.surface}>
      {Children.map(rows, (row, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
