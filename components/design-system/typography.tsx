import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { useTheme } from '@/contexts/theme-context';

/** A formatted number without a space to wrap at, such as `-₺1,250.00`. */
const AMOUNT_PATTERN = /^[^\d ]{0,5}\d+([.,]\d+)+[^\d ]{0,3}$/;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted';
  isCentered?: boolean;
}

/** An amount stays on one line and shrinks to fit, because a wrapped one reads as two numbers. */
export function Typography({
  variant = 'body',
  tone,
  isCentered,
  style,
  ...props
}: TypographyProps): ReactElement {
  const { colors, tones } = useTheme();
  const toneColor = tone && (tone === 'muted' ? colors.mutedText : tones[tone].text);
  const isAmount = typeof props.children === 'string' && AMOUNT_PATTERN.test(props.children);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={isAmount ? 1 : undefined}
      adjustsFontSizeToFit={isAmount}
      style={[
        TYPOGRAPHY[variant],
        { color: toneColor ?? colors.text, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        isAmount && styles.amount,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // `adjustsFontSizeToFit` scales the font but not `lineHeight`.
  amount: { flexShrink: 0, maxWidth: '100%', lineHeight: undefined },
});
