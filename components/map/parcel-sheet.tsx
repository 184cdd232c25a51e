import type { Parcel } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Section } from '@/components/design-system';
import { JobRow } from '@/components/jobs/job-row';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useParcelDetail } from '@/hooks/use-parcels';
import { joinDetails } from '@/lib/formatter';
import { getInteriorPoint } from '@/lib/interior-point';

import { DirectionsButton } from './directions-button';

/** What a member who may not open Parcel Detail sees after tapping a parcel. */
export function ParcelSheet({
  parcel,
  onClose,
}: {
  parcel: Parcel;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { member } = useMembership();
  const detail = useParcelDetail(parcel.id).data;
  const ownJobs = detail?.jobs.filter(({ operatorIds }) => operatorIds.includes(member.id));
  return (
    <BottomSheet
      title={parcel.name}
      subtitle={joinDetails(detail?.farmerName, formatter.formatArea(parcel.areaM2))}
      footer={<DirectionsButton size="large" destination={getInteriorPoint(parcel.geometry)} />}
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
