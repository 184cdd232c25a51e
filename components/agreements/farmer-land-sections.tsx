import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Section } from '@/components/design-system';
import { ParcelRow } from '@/components/parcels/parcel-row';
import { useLinks } from '@/hooks/use-app-navigation';
import { useFarmerLand } from '@/hooks/use-parcels';
import type { FarmerLand } from '@/services/database/queries/parcel-queries';

import { AgreementCard } from './agreement-card';

/** The ledger follows these sections, so their height must not grow with the farmer's records. */
const MAX_PREVIEW_COUNT = 2;

function LandPreview({
  farmerId,
  land: { agreements, parcels },
}: {
  farmerId: string;
  land: FarmerLand;
}): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const activeParcels = parcels.filter(({ status }) => status === 'active');
  const addAgreement = getLink('AgreementForm', { farmerId });
  const addParcel = getLink('ParcelForm', { farmerId });
  return (
    <>
      <Section
        title={t('agreements.title')}
        emptyText={t(addAgreement ? 'agreements.empty' : 'parcels.noAgreements')}
        action={{ label: t('agreements.add'), onPress: addAgreement }}
      >
        {agreements.slice(0, MAX_PREVIEW_COUNT).map((agreement) => (
          <AgreementCard key={agreement.id} agreement={agreement} />
        ))}
      </Section>
      {agreements.length > MAX_PREVIEW_COUNT && (
        <Button
          kind="outline"
          size="small"
          label={t('agreements.showAllAgreements', { total: agreements.length })}
          onPress={getLink('FarmerAgreements', { farmerId })}
        />
      )}
      <Section
        title={t('parcels.title')}
        emptyText={t(addParcel ? 'records.empty.parcels' : 'parcels.noParcels')}
        action={{ label: t('records.add.parcels'), onPress: addParcel }}
      >
        {activeParcels.slice(0, MAX_PREVIEW_COUNT).map((parcel) => (
          <ParcelRow key={parcel.id} parcel={parcel} />
        ))}
      </Section>
      {activeParcels.length > MAX_PREVIEW_COUNT && (
        <Button
          kind="outline"
          size="small"
          label={t('agreements.showAllParcels', { total: activeParcels.length })}
          onPress={getLink('FarmerParcels', { farmerId })}
        />
      )}
      {activeParcels.length > 1 && (
        <Button
          kind="outline"
          size="small"
          icon="git-merge-outline"
          label={t('parcels.merge.title')}
          onPress={getLink('MergeParcels', { farmerId })}
        />
      )}
    </>
  );
}

export function FarmerLandSections({ farmerId }: { farmerId: string }): ReactElement {
  return (
    <QueryView result={useFarmerLand(farmerId)}>
      {(land) => <LandPreview farmerId={farmerId} land={land} />}
    </QueryView>
  );
}
