import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageView } from '@/components/design-system';
import { SPACING } from '@/constants/design-tokens';
import { useServices } from '@/contexts/services-context';
import { createStyleHook } from '@/contexts/theme-context';
import type { MapProps } from '@/services/map/map-component';

/** A map that fills its parent. `children` float above it, spread from top to bottom. */
export function FieldMap({
  children,
  ...mapProps
}: MapProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapComponent } = useServices();
  return (
    <View style={styles.frame}>
      {MapComponent ? (
        <MapComponent {...mapProps} />
      ) : (
        <MessageView icon="map-outline" tone="neutral" title={t('map.unavailable')} />
      )}
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.mutedSurface,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: SPACING.lg,
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
}));
