import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { LONG_TITLE_LENGTH, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { useServices } from '@/contexts/services-context';
import { createStyleHook, useTheme } from '@/contexts/theme-context';
import { protectShortDetails } from '@/lib/formatter';

import { Icon, IconTile, type IconName } from './icon';
import { Column, Row } from './layout';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface RowFrameProps {
  onPress?: () => void;
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function RowFrame({ onPress, hasChevron = true, style, children }: RowFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!onPress) return <View style={[styles.row, style]}>{children}</View>;
  return (
    <Touchable style={[styles.row, style]} onPress={() => onPress()}>
      {children}
      {hasChevron && <Icon name="chevron-forward" size={16} color={colors.faintIcon} />}
    </Touchable>
  );
}

interface ItemRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Lines under the title. Empty ones are skipped. */
  details?: (string | null | undefined | false)[];
  /** Shown at the right, in place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** The muted lines under a title. Empty ones are skipped. */
export function DetailLines({ details = [] }: Pick<ItemRowProps, 'details'>): ReactNode {
  return details.map((line, index) =>
    line ? (
      <Typography key={index} variant="small" tone="muted">
        {protectShortDetails(line)}
      </Typography>
    ) : null,
  );
}

function RowText({ title, details }: Pick<ItemRowProps, 'title' | 'details'>): ReactElement {
  const styles = useStyles();
  return (
    <Column style={[styles.text, title.length > LONG_TITLE_LENGTH && styles.longText]}>
      <Typography variant="bodyStrong">{title}</Typography>
      <DetailLines details={details} />
    </Column>
  );
}

/** A row with an icon, for use inside a `RowGroup`. */
export function MenuRow({
  icon,
  tone,
  trailing,
  onPress,
  style,
  ...text
}: ItemRowProps & Pick<RowFrameProps, 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <RowFrame onPress={onPress} hasChevron={!trailing} style={style}>
      <IconTile name={icon} tone={tone} />
      <Row isFlexible isWrapping>
        <RowText {...text} />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Row>
    </RowFrame>
  );
}

/** A row with its own border, for lists of records. */
export function RecordRow(props: ItemRowProps): ReactElement {
  return <MenuRow {...props} style={useStyles().bordered} />;
}

/** A label and its value, for use inside a `RowGroup`. */
export function ValueRow({
  label,
  value,
  onPress,
}: {
  label: string;
  value: ReactNode;
  onPress?: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <RowFrame onPress={onPress}>
      <Typography variant="small" tone="muted" style={styles.label}>
        {label}
      </Typography>
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <Typography variant="smallStrong" style={styles.valueText}>
            {value}
          </Typography>
        ) : (
          value
        )}
      </View>
    </RowFrame>
  );
}

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A row that toggles when any part of it is pressed, for use inside a `RowGroup`. */
export function SwitchRow({
  title,
  description,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { triggerHaptic } = useServices();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      style={styles.row}
      onPress={() => {
        triggerHaptic('selection');
        onChange(!isOn);
      }}
    >
      <RowText title={title} details={[description]} />
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]}>
          {isOn && <Icon name="checkmark" size={16} color={tones.brand.text} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  bordered: {
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  // `trailing` wraps below the text when it would leave less than `flexBasis`.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 124 },
  longText: { flexBasis: '100%' },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: SPACING.xs },
  label: { maxWidth: '45%' },
  value: { flex: 1, alignItems: 'flex-end' },
  valueText: { maxWidth: '100%', textAlign: 'right' },
  track: {
    width: 52,
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  activeTrack: {
    alignItems: 'flex-end',
    borderColor: tones.brand.solid,
    backgroundColor: tones.brand.solid,
  },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBorder,
    transform: [{ scale: 0.7 }],
  },
  activeThumb: { backgroundColor: colors.surface, transform: [{ scale: 1 }] },
}));
