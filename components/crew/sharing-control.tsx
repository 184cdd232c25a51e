import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Touchable, Typography } from '@/components/design-system';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { useSession } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';
import { useSharedPosition } from '@/hooks/use-crew';
import { useEventTimeFormat } from '@/hooks/use-event-time';
import { useLocationSharing } from '@/hooks/use-location-sharing';

/** A switch that also shows the time of the last fix that the server has. */
export function SharingControl(): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatEventTime = useEventTimeFormat();
  const { isOn, setSharing } = useLocationSharing();
  const position = useSharedPosition(useSession().memberId);
  const [backgroundColor, color] = isOn
    ? [tones.brand.solid, tones.brand.onSolid]
    : [colors.surface, colors.text];
  const sentText = position
    ? t('crew.sharing.lastSent', { time: formatEventTime(position.at) })
    : t('crew.sharing.nothingSent');
  const detail = isOn ? sentText : t('crew.sharing.tapToStart');

  return (
    <Touchable
      role="switch"
      aria-label={t('crew.sharing.title')}
      aria-checked={isOn}
      accessibilityHint={detail}
      style={[
        styles.control,
        { backgroundColor, borderColor: isOn ? backgroundColor : colors.controlBorder },
      ]}
      onPress={() => setSharing(!isOn)}
    >
      <Icon name={isOn ? 'stop-circle' : 'navigate-circle-outline'} size={28} color={color} />
      <Column style={styles.text}>
        <Typography variant="smallStrong" numberOfLines={1} style={{ color }}>
          {t(isOn ? 'crew.sharing.on' : 'crew.sharing.off')}
        </Typography>
        <Typography variant="caption" numberOfLines={1} style={{ color }}>
          {detail}
        </Typography>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
});
