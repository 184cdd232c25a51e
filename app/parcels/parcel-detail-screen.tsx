import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgreementCard } from '@/components/agreements/agreement-card';
import {
  Button,
  DetailHeading,
  QueryView,
  Row,
  RowGroup,
  RefreshableScreen,
  Section,
  ValueRow,
} from '@/components/design-system';
import { JobRow } from '@/components/jobs/job-row';
import { DirectionsButton } from '@/components/map/directions-button';
import { buildParcelPolygon } from '@/components/map/parcel-shapes';
import { HeaderAction } from '@/components/navigation/header-action';
import { MergeHistory } from '@/components/parcels/merge-history';
import { ShapePreview } from '@/components/parcels/shape-preview';
import { ArchivedBadge } from '@/components/records/archived-badge';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import { useFormatter } from '@/contexts/session-context';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useParcelDetail } from '@/hooks/use-parcels';
import { getInteriorPoint } from '@/lib/interior-point';
import { formatRegistryRef } from '@/lib/registry-refs';
import type { ParcelDetail } from '@/services/database/queries/parcel-queries';

function ParcelDetailView({ parcel }: { parcel: ParcelDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const { id, farmerId, registryRef, successor } = parcel;
  const isActive = parcel.status === 'active';
  const createJob = isActive && getLink('JobForm', { parcelId: id });
  const createAgreement = isActive
    ? getLink('AgreementForm', { farmerId, parcelId: id })
    : undefined;
  return (
    <RefreshableScreen
      footer={
        createJob && <Button size="large" icon="add" label={t('jobs.create')} onPress={createJob} />
      }
    >
      <HeaderAction
        label={t('common.edit')}
        onPress={isActive ? getLink('EditParcel', { id }) : undefined}
      />
      <DetailHeading title={parcel.name} badge={<ArchivedBadge record={parcel} />} />
      <ShapePreview polygons={[buildParcelPolygon(parcel)]} />
      <RowGroup>
        <ValueRow label={t('parcels.area')} value={formatter.formatArea(parcel.areaM2)} />
        <ValueRow
          label={t('fields.farmerId')}
          value={parcel.farmerName}
          onPress={getLink('FarmerDetail', { id: farmerId })}
        />
        {registryRef && (
          <ValueRow label={t('parcels.registryRef')} value={formatRegistryRef(registryRef)} />
        )}
      </RowGroup>
      <DirectionsButton
        size="small"
        kind="tinted"
        destination={getInteriorPoint(parcel.geometry)}
      />
      {isActive && (
        <Row>
          <Button
            isFlexible
            size="small"
            kind="outline"
            icon="vector-polygon"
            label={t('parcels.editShape')}
            onPress={getLink('EditShape', { id })}
          />
          <Button
            isFlexible
            size="small"
            kind="outline"
            icon="git-merge-outline"
            label={t('parcels.merge.action')}
            onPress={getLink('MergeParcels', { farmerId, parcelId: id })}
          />
        </Row>
      )}
      {successor && <MergeHistory title={t('parcels.merge.successor')} parcels={[successor]} />}
      <Section
        title={t('agreements.title')}
        emptyText={t(createAgreement ? 'agreements.empty' : 'parcels.noAgreements')}
        action={{ label: t('agreements.add'), onPress: createAgreement }}
      >
        {parcel.agreements.map((agreement) => (
          <AgreementCard key={agreement.id} agreement={agreement} />
        ))}
      </Section>
      <Section title={t('jobs.title')} emptyText={t(createJob ? 'jobs.empty' : 'parcels.noJobs')}>
        {parcel.jobs.map((job) => (
          <JobRow key={job.id} job={job} />
        ))}
      </Section>
      <MergeHistory title={t('parcels.merge.sources')} parcels={parcel.sources} />
      {!successor && <RemoveRecordButton collection="parcels" record={parcel} />}
    </RefreshableScreen>
  );
}

export function ParcelDetailScreen({ route }: ScreenProps<'ParcelDetail'>): ReactElement {
  return (
    <QueryView result={useParcelDetail(route.params.id)}>
      {(parcel) => <ParcelDetailView parcel={parcel} />}
    </QueryView>
  );
}
