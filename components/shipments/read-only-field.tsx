import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Typography } from '@/components/design-system';
import { RADII, SPACING } from '@/constants/design-tokens';
import { createStyleHook } from '@/contexts/theme-context';

export function ReadOnlyField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="xs" accessible>
      <Typography variant="smallStrong">{label}</Typography>
      <View style={useStyles().value}>
        <Typography tone="muted">{value}</Typography>
      </View>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  value: { padding: SPACING.md, borderRadius: RADII.input, backgroundColor: colors.mutedSurface },
}));
