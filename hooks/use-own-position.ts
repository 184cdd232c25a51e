import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useConfirmation, useToast } from '@/contexts/feedback-context';
import { useRuntime } from '@/contexts/services-context';
import { selectRecentFix } from '@/services/location/device-location';
import {
  canReadLocation,
  type LocationAccess,
  type LocationFix,
} from '@/services/location/location-provider';

import { useIsScreenVisible } from './use-app-state';
import { useCurrentTime } from './use-current-time';

type LocationPurpose = 'sharing' | 'ownPosition';

export function useLocationAccess(): LocationAccess | null {
  return useStore(useRuntime().deviceLocation.store, ({ access }) => access);
}

/**
 * Follows the phone's position while the screen is visible, also offline and with sharing off. It
 * never prompts, and returns null without permission or a recent fix.
 */
export function useOwnPosition(): LocationFix | null {
  const { deviceLocation } = useRuntime();
  const isVisible = useIsScreenVisible();
  const isWatching = canReadLocation(useLocationAccess()) && isVisible;
  useEffect(
    () => (isWatching ? deviceLocation.watchFixes() : undefined),
    [deviceLocation, isWatching],
  );
  return selectRecentFix(useStore(deviceLocation.store), useCurrentTime());
}

/**
 * `requestAccess` explains `purpose` before the system prompt, offers Settings after a refusal, and
 * resolves with whether the location may be used.
 */
export function useLocationAccessRequest(): (purpose: LocationPurpose) => Promise<boolean> {
  const { t } = useTranslation();
  const { deviceLocation, services } = useRuntime();
  const requestConfirmation = useConfirmation();

  return async (purpose) => {
    let access = await deviceLocation.refreshAccess();
    // Sharing in the background needs its own consent, even when the permission exists.
    const needsConsent = purpose === 'sharing' && canReadLocation(access);
    if (needsConsent || (await services.location.canRequestAccess())) {
      const isAccepted = await requestConfirmation({
        title: t(`crew.${purpose}.consentTitle`),
        message: t(`crew.${purpose}.consentMessage`),
        confirmLabel: t('common.continue'),
        cancelLabel: t('crew.notNow'),
      });
      if (!isAccepted) return false;
      access = await deviceLocation.requestAccess();
    }
    if (canReadLocation(access)) return true;

    const opensSettings = await requestConfirmation({
      title: t('crew.access.title'),
      message: t(access === 'disabled' ? 'crew.access.disabled' : `crew.${purpose}.denied`),
      confirmLabel: t('crew.openSettings'),
      cancelLabel: t('crew.notNow'),
    });
    if (opensSettings) await services.openSettings();
    return false;
  };
}

/** `requestPosition` asks for access if needed. It tells the user why when it resolves with null. */
export function useOwnPositionRequest(): () => Promise<LocationFix | null> {
  const { t } = useTranslation();
  const { deviceLocation } = useRuntime();
  const requestAccess = useLocationAccessRequest();
  const showToast = useToast();

  return async () => {
    if (!(await requestAccess('ownPosition'))) return null;
    const fix = await deviceLocation.requestFix();
    if (!fix) showToast(t('crew.ownPosition.unavailable'), 'danger');
    return fix;
  };
}
