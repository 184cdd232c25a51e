import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { createStyleHook } from '@/contexts/theme-context';

import type { ChoiceProps } from './chips';
import { Touchable } from './touchable';
import { Typography } from './typography';

export function SegmentedTabs<Value extends string>({
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onChange(choice.value)}
          >
            <Typography variant="smallStrong" tone={isSelected ? undefined : 'muted'} isCentered>
              {choice.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  // The padding separates the selected tab's line from a map below it.
  tabs: { flexDirection: 'row', paddingBottom: SPACING.xs, backgroundColor: colors.surface },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: colors.border,
  },
  selectedTab: { borderColor: tones.brand.solid },
}));
