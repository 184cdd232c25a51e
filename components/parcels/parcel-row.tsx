import type { ReactElement } from 'react';

import { RecordRow } from '@/components/design-system';
import { JobStateBadge } from '@/components/jobs/job-row';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { getRegistryParcelName } from '@/lib/registry-refs';
import type { ParcelItem } from '@/services/database/queries/parcel-queries';

function getRegistryDetail({ name, registryRef }: ParcelItem): string | null {
  const registryName = registryRef && getRegistryParcelName(registryRef);
  return registryName === name ? null : registryName;
}

/** Opens Parcel Detail unless `onPress` is given. */
export function ParcelRow({
  parcel,
  onPress,
}: {
  parcel: ParcelItem;
  onPress?: () => void;
}): ReactElement {
  const formatter = useFormatter();
  const getLink = useLinks();
  return (
    <RecordRow
      icon="vector-polygon"
      title={parcel.name}
      details={[parcel.farmerName, getRegistryDetail(parcel), formatter.formatArea(parcel.areaM2)]}
      trailing={parcel.jobState !== 'none' && <JobStateBadge state={parcel.jobState} />}
      onPress={onPress ?? getLink('ParcelDetail', { id: parcel.id })}
    />
  );
}
