import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { useTheme } from '@/contexts/theme-context';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted';
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  tone,
  isCentered,
  style,
  ...props
}: TypographyProps): ReactElement {
  const { colors, tones } = useTheme();
  const toneColor = tone && (tone === 'muted' ? colors.mutedText : tones[tone].text);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: toneColor ?? colors.text, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
