import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Section } from '@/components/design-system';
import { useLinks } from '@/hooks/use-app-navigation';
import type { ParcelItem } from '@/services/database/queries/parcel-queries';

import { ParcelRow } from './parcel-row';

export function FarmerParcelsSection({
  farmerId,
  activeParcels,
}: {
  farmerId: string;
  activeParcels: ParcelItem[];
}): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  return (
    <>
      <Section
        title={t('parcels.title')}
        emptyText={t('records.empty.parcels')}
        action={{ label: t('records.add.parcels'), onPress: getLink('ParcelForm', { farmerId }) }}
      >
        {activeParcels.map((parcel) => (
          <ParcelRow key={parcel.id} parcel={parcel} />
        ))}
      </Section>
      {activeParcels.length > 1 && (
        <Button
          kind="outline"
          icon="git-merge-outline"
          label={t('parcels.merge.title')}
          onPress={getLink('MergeParcels', { farmerId })}
        />
      )}
    </>
  );
}
