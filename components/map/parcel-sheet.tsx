import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Section } from '@/components/design-system';
import { JobRow } from '@/components/jobs/job-row';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useParcelDetail } from '@/hooks/use-parcels';
import type { ParcelItem } from '@/services/database/queries/parcel-queries';

/** What a member who may not open Parcel Detail sees after tapping a parcel. */
export function ParcelSheet({
  parcel,
  onClose,
}: {
  parcel: ParcelItem;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { member } = useMembership();
  const ownJobs = useParcelDetail(parcel.id).data?.jobs.filter(({ operatorIds }) =>
    operatorIds.includes(member.id),
  );
  return (
    <BottomSheet
      title={parcel.name}
      subtitle={formatter.formatArea(parcel.areaM2)}
      onClose={onClose}
    >
      <Section title={t('map.ownJobs')} emptyText={t('map.noOwnJobs')}>
        {ownJobs?.map((job) => (
          <JobRow key={job.id} job={job} onOpen={onClose} />
        ))}
      </Section>
    </BottomSheet>
  );
}
