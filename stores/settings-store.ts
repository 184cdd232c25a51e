import type { AreaUnit, Language, PaymentDirection, RegistryRef } from '@windrow/domain';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const ADD_PARCEL_TABS = ['registry', 'draw'] as const;

export interface Settings {
  language: Language;
  appearance: (typeof APPEARANCES)[number];
  lastPaymentDirection: PaymentDirection;
  agreementAreaUnit: AreaUnit;
  addParcelTab: (typeof ADD_PARCEL_TABS)[number];
  lastRegistryLocality: Pick<RegistryRef, 'province' | 'district' | 'neighbourhood'>;
}

export type SettingsStore = Mutate<StoreApi<Settings>, [['zustand/persist', unknown]]>;

/** The stored settings load when the caller runs `persist.rehydrate`. */
export function createSettingsStore(
  storage: StateStorage,
  deviceLanguageCode: string | null,
): SettingsStore {
  const defaults: Settings = {
    language: deviceLanguageCode === 'tr' ? 'tr' : 'en',
    appearance: 'system',
    lastPaymentDirection: 'farmer_pays',
    agreementAreaUnit: 'm2',
    addParcelTab: 'draw',
    lastRegistryLocality: { province: '', district: '', neighbourhood: '' },
  };
  return createStore<Settings>()(
    persist(() => defaults, {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
