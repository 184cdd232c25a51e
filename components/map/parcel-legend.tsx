import type { ParcelJobState } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Typography } from '@/components/design-system';
import { PARCEL_COLORS } from '@/constants/map-tokens';
import { createStyleHook } from '@/contexts/theme-context';

const LEGEND_STATES: ParcelJobState[] = ['none', 'planned', 'in_progress', 'done'];

export function ParcelLegend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row isSpread isWrapping>
      {LEGEND_STATES.map((state) => (
        <Row key={state} gap="xs">
          <View style={[styles.swatch, { backgroundColor: PARCEL_COLORS[state] }]} />
          <Typography variant="caption" tone="muted">
            {t(`jobs.states.${state}`)}
          </Typography>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  swatch: {
    width: 14,
    height: 14,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
}));
