import { useContext, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View, type TextInputProps } from 'react-native';

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
} from '@/constants/design-tokens';
import { ScrollIntoViewContext } from '@/contexts/scroll-context';
import { createStyleHook, useTheme } from '@/contexts/theme-context';

import { RoundButton } from './button';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  kind?: 'outlined' | 'tinted' | 'muted';
  icon?: IconName;
  /** A unit or a button after the text. */
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function TextBox({
  kind = 'outlined',
  icon,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, tones, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  return (
    <View
      ref={boxRef}
      style={[styles.box, styles[kind], isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      {icon && <Icon name={icon} color={kind === 'tinted' ? tones.brand.text : undefined} />}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.softText}
        keyboardAppearance={colorScheme}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          scrollIntoView?.(boxRef);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {typeof trailing === 'string' ? (
        <Typography variant="small" tone="muted" style={styles.unit}>
          {trailing}
        </Typography>
      ) : (
        trailing
      )}
    </View>
  );
}

interface SelectBoxProps {
  label: string;
  valueText: string;
  icon: IconName;
  isInvalid: boolean;
  onPress(): void;
}

/** Looks like a `TextBox` and opens a picker. */
export function SelectBox({
  label,
  valueText,
  icon,
  isInvalid,
  onPress,
}: SelectBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      style={[styles.box, styles.outlined, styles.select, isInvalid && styles.invalid]}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Typography tone={valueText ? undefined : 'muted'} numberOfLines={3}>
        {valueText || t('common.choose')}
      </Typography>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

/** A search field on the surface colour, for the top of a list. */
export function SearchBar({
  label,
  text,
  onChange,
}: {
  label: string;
  text: string;
  onChange(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().searchBar}>
      <TextBox
        kind="muted"
        icon="search"
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={text}
        onChangeText={onChange}
        trailing={
          text ? (
            <RoundButton
              icon="close-circle"
              label={t('common.clear')}
              onPress={() => onChange('')}
            />
          ) : null
        }
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  outlined: { borderColor: colors.controlBorder, backgroundColor: colors.surface },
  muted: { borderColor: colors.controlBorder, backgroundColor: colors.mutedSurface },
  tinted: {
    minHeight: 56,
    borderRadius: RADII.card,
    borderColor: colors.selectedSurface,
    backgroundColor: colors.selectedSurface,
  },
  focused: { borderColor: tones.brand.solid },
  invalid: { borderColor: tones.danger.solid, backgroundColor: tones.danger.background },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: SPACING.sm,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  unit: { paddingRight: 14 },
  select: { justifyContent: 'space-between', paddingRight: 14, paddingVertical: SPACING.md },
  searchBar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
  },
}));
