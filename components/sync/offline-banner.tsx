import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/design-system';
import { BannerFrame } from '@/components/navigation/banner-frame';
import { useTheme } from '@/contexts/theme-context';
import { useSyncStatus } from '@/hooks/use-sync';
import { selectIsOffline } from '@/stores/sync-status-store';

export function OfflineBanner({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { onSolid } = useTheme().tones.warning;
  const banner = useSyncStatus(selectIsOffline) && (
    <Typography role="alert" variant="smallStrong" isCentered style={{ color: onSolid }}>
      {t('sync.offlineBanner')}
    </Typography>
  );
  return (
    <BannerFrame tone="warning" banner={banner}>
      {children}
    </BannerFrame>
  );
}
