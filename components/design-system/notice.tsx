import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { useTheme } from '@/contexts/theme-context';

import { Icon } from './icon';
import { Row } from './layout';
import { Typography } from './typography';

/** An inline message. It is not rendered without `text`. */
export function Notice({
  text,
  tone,
}: {
  text: string | null | undefined;
  tone: Tone;
}): ReactElement | null {
  const { background, text: color } = useTheme().tones[tone];
  if (!text) return null;
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.strip, { backgroundColor: background }]}
    >
      <Icon name={isAlert ? 'alert-circle' : 'information-circle'} color={color} />
      <Typography variant="small" tone={tone}>
        {text}
      </Typography>
    </Row>
  );
}

/** A value that a form computes from its fields. */
export function ComputedValue({
  label,
  value,
  tone = 'brand',
}: {
  label: string;
  value: string;
  tone?: Tone;
}): ReactElement {
  const { background } = useTheme().tones[tone];
  return (
    <Row isSpread isWrapping style={[styles.strip, { backgroundColor: background }]}>
      <Typography variant="small" tone={tone}>
        {label}
      </Typography>
      <Typography variant="subheading" tone={tone}>
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { padding: SPACING.md, borderRadius: RADII.input } });
