import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { useTheme } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Typography } from './typography';

export function StatusBadge({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactElement {
  const { background, border, text } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background, borderColor: border }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Typography variant="captionStrong" tone={tone}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.pill, borderWidth: 1 },
});
