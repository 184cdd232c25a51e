import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/design-system';
import { RADII, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '@/constants/design-tokens';
import { createStyleHook } from '@/contexts/theme-context';

const MARK_SIZE = 12;
/** Centres a mark on the control that lies under a field's label. */
const MARK_OFFSET =
  TYPOGRAPHY.smallStrong.lineHeight + SPACING.xs + (TOUCH_TARGET_SIZE - MARK_SIZE) / 2;

/** Two fields beside a rail that runs from a ring to a square. */
export function FromToPair({ from, to }: { from: ReactNode; to: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.mark, styles.ring]} />
          <View style={[styles.line, styles.upperLine]} />
        </View>
        <Column isFlexible style={styles.upperField}>
          {from}
        </Column>
      </View>
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.line, styles.lowerLine]} />
          <View style={[styles.mark, styles.square]} />
        </View>
        <Column isFlexible>{to}</Column>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  ring: {
    marginTop: MARK_OFFSET,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: tones.brand.solid,
  },
  square: { backgroundColor: tones.brand.solid },
  line: { width: 2, backgroundColor: colors.handle },
  upperLine: { flex: 1 },
  lowerLine: { height: MARK_OFFSET },
  upperField: { paddingBottom: SPACING.md },
}));
