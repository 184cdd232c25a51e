import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/feedback-context';
import { useServices } from '@/contexts/services-context';
import type { LocationFix } from '@/services/location/location-provider';
import { getFixAgeMs } from '@/services/location/position-rules';

import { useOwnPositionRequest } from './use-own-position';

const MAX_FIX_AGE_MS = 10_000;
const MAX_ACCURACY_M = 10;

/**
 * `requestVertexFix` resolves with a fix that is recent and accurate enough for a boundary. It tells
 * the user why when it resolves with null.
 */
export function useVertexFixRequest(): () => Promise<LocationFix | null> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const requestPosition = useOwnPositionRequest();
  const showToast = useToast();

  function getRejectionText(fix: LocationFix): string | null {
    if (getFixAgeMs(fix, clock.getCurrentTime()) > MAX_FIX_AGE_MS) {
      return t('parcels.editor.staleFix');
    }
    if (fix.accuracyM === null || fix.accuracyM > MAX_ACCURACY_M) {
      return t('parcels.editor.inaccurateFix', { maxAccuracyM: MAX_ACCURACY_M });
    }
    return null;
  }

  return async () => {
    const fix = await requestPosition();
    const rejectionText = fix && getRejectionText(fix);
    if (!rejectionText) return fix;
    showToast(rejectionText, 'danger');
    return null;
  };
}
