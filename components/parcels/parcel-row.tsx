import type { ReactElement } from 'react';

import { RecordRow } from '@/components/design-system';
import { JobStateBadge } from '@/components/jobs/job-row';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import type { ParcelItem } from '@/services/database/queries/parcel-queries';

export function ParcelRow({ parcel }: { parcel: ParcelItem }): ReactElement {
  const formatter = useFormatter();
  const getLink = useLinks();
  return (
    <RecordRow
      icon="vector-polygon"
      title={parcel.name}
      details={[parcel.farmerName, formatter.formatArea(parcel.areaM2)]}
      trailing={parcel.jobState !== 'none' && <JobStateBadge state={parcel.jobState} />}
      onPress={getLink('ParcelDetail', { id: parcel.id })}
    />
  );
}
