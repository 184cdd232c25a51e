import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageView, Typography } from '@/components/design-system';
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
  const { MapComponent, offlineMap } = useServices();
  const attribution = MapComponent && offlineMap?.source.attribution;
  return (
    <View style={styles.frame}>
      {MapComponent ? (
        <MapComponent {...mapProps} />
      ) : (
        <MessageView icon="map-outline" tone="neutral" title={t('map.unavailable')} />
      )}
      {attribution ? (
        <Typography variant="caption" allowFontScaling={false} style={styles.attribution}>
          {attribution}
        </Typography>
      ) : null}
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
  // The map provider's logo and legal link take the bottom corners.
  attribution: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    maxWidth: '60%',
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.surface,
    opacity: 0.85,
    pointerEvents: 'none',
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
