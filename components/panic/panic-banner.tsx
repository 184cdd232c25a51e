import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Touchable, Typography } from '@/components/design-system';
import { BannerFrame } from '@/components/navigation/banner-frame';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { useSession } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useEventTimeFormat } from '@/hooks/use-event-time';
import { useMemberNames } from '@/hooks/use-members';
import { useOpenPanics } from '@/hooks/use-panics';
import { joinDetails } from '@/lib/formatter';
import type { PanicItem } from '@/services/database/queries/panic-queries';

/** More rows would cover the screen. Older panics stay on the map and in the feed. */
const MAX_ROW_COUNT = 3;

function PanicBannerRow({ panic }: { panic: PanicItem }): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().tones.danger.onSolid;
  const getLink = useLinks();
  const getMemberName = useMemberNames();
  const formatEventTime = useEventTimeFormat();
  const isOwn = panic.memberId === useSession().memberId;
  const name = getMemberName(panic.memberId);
  const [title, hint] = isOwn
    ? [t('crew.panic.ownTitle'), t(panic.isSent ? 'crew.panic.sent' : 'crew.panic.notSent')]
    : [t('crew.notifications.types.panic_raised', { name }), t('crew.panic.bannerHint')];
  const detail = joinDetails(formatEventTime(panic.at), hint);
  return (
    <Touchable
      aria-label={joinDetails(title, detail)}
      aria-live="assertive"
      style={styles.row}
      onPress={getLink('PanicDetail', { id: panic.id })}
    >
      <Icon name="warning" size={24} color={color} />
      <Column isFlexible>
        {/* Only the name is truncated. */}
        <Row gap="xs">
          <Typography variant="bodyStrong" numberOfLines={1} style={{ color }}>
            {isOwn ? title : name}
          </Typography>
          {!isOwn && (
            <Typography variant="bodyStrong" style={{ color, flexShrink: 0 }}>
              {t('crew.panic.bannerSuffix')}
            </Typography>
          )}
        </Row>
        <Typography variant="small" style={{ color }}>
          {detail}
        </Typography>
      </Column>
      <Icon name="chevron-forward" color={color} />
    </Touchable>
  );
}

export function PanicBanner({ children }: { children: ReactNode }): ReactElement {
  const rows = useOpenPanics()
    .slice(0, MAX_ROW_COUNT)
    .map((panic) => <PanicBannerRow key={panic.id} panic={panic} />);
  return (
    <BannerFrame tone="danger" banner={rows.length > 0 && rows}>
      {children}
    </BannerFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
  },
});
