import type { Parcel, Polygon, RegistryRef } from '@windrow/domain';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { findRecords } from '@/services/database/record-rows';
import { lookUpParcel, registryFormSchema } from '@/services/registry/registry-lookup';

import { useSchemaForm, type SchemaForm } from './use-schema-form';
import { useSetting } from './use-settings';

export type RegistryForm = SchemaForm<RegistryRef, RegistryRef> & {
  /** The parcel that the last lookup matched, until a field is edited. */
  duplicate: Parcel | null;
};

interface RegistryFormOptions {
  onFound(registryRef: RegistryRef, geometry: Polygon): void;
  onNotFound(registryRef: RegistryRef): void;
}

export function useRegistryForm({ onFound, onNotFound }: RegistryFormOptions): RegistryForm {
  const { account, settingsStore } = useRuntime();
  const { database } = useSession();
  const [lastLocality, setLastLocality] = useSetting('lastRegistryLocality');
  const [duplicate, setDuplicate] = useState<Parcel | null>(null);
  const form = useSchemaForm({
    schema: registryFormSchema,
    defaultValues: { ...lastLocality, block: '', parcelNo: '' },
    async onSubmit(registryRef) {
      const { province, district, neighbourhood } = registryRef;
      setLastLocality({ province, district, neighbourhood });
      const parcels = await database.runRead((orm) => findRecords(orm, 'parcels', {}));
      const lookup = await lookUpParcel(account.api, registryRef, parcels);
      // A late reply must not interrupt a user who has switched to drawing.
      if (settingsStore.getState().addParcelTab !== 'registry') return;
      if (lookup.status === 'duplicate') setDuplicate(lookup.parcel);
      else if (lookup.status === 'found') onFound(registryRef, lookup.geometry);
      else onNotFound(registryRef);
    },
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setDuplicate(null) }),
    [subscribe],
  );
  return { ...form, duplicate };
}
