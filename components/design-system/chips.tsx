import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { createStyleHook, useTheme } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Touchable } from './touchable';
import { Typography } from './typography';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A wrapping row of chips, of which one is selected. */
export function ChipGroup<Value>({ choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <View role="radiogroup" style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? tones.brand.onSolid : colors.mutedText;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.label}
            style={styles.target}
            onPress={() => onChange(choice.value)}
          >
            <Row gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
              {choice.icon && <Icon name={choice.icon} size={16} color={color} />}
              <Typography variant="smallStrong" style={{ color }}>
                {choice.label}
              </Typography>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A horizontally scrolling strip of chips above a list. */
export function FilterStrip<Value>(props: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mutedSurface,
  },
  selectedChip: { borderColor: tones.brand.solid, backgroundColor: tones.brand.solid },
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  stripContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
