import { useEffect, type ReactElement, type ReactNode } from 'react';

import { ToastAnchor } from '@/components/design-system';
import { PanicBanner } from '@/components/panic/panic-banner';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { useRuntime } from '@/contexts/services-context';
import { useIsForeground } from '@/hooks/use-app-state';
import { useNotificationTaps } from '@/hooks/use-notifications';

/** Surrounds every screen of an active member. */
export function MemberFrame({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  useNotificationTaps();
  useEffect(() => {
    void runtime.setForeground(isForeground);
    return () => void runtime.setForeground(false);
  }, [runtime, isForeground]);

  return (
    <PanicBanner>
      <OfflineBanner>
        <ToastAnchor>{children}</ToastAnchor>
      </OfflineBanner>
    </PanicBanner>
  );
}
