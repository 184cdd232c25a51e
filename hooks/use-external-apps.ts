import type { LatLng } from '@windrow/domain';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/feedback-context';
import { useServices } from '@/contexts/services-context';
import { buildCallUrl, buildDirectionsUrl, buildSmsUrl } from '@/lib/external-urls';

interface ExternalApps {
  callNumber(phone: string): void;
  composeSms(phone: string, body: string): void;
  openDirections(destination: LatLng): void;
}

export function useExternalApps(): ExternalApps {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const showToast = useToast();

  function openApp(url: string, failureMessage: string): void {
    openUrl(url).catch(() => showToast(failureMessage, 'danger'));
  }

  return {
    callNumber: (phone) => openApp(buildCallUrl(phone), t('crew.apps.callFailed', { phone })),
    composeSms: (phone, body) => openApp(buildSmsUrl(phone, body), t('crew.apps.smsFailed')),
    openDirections: (destination) =>
      openApp(buildDirectionsUrl(destination), t('crew.apps.directionsFailed')),
  };
}
