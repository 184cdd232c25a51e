import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgreementCard } from '@/components/agreements/agreement-card';
import { RecordList } from '@/components/design-system';
import { ParcelRow } from '@/components/parcels/parcel-row';
import { useFarmerAgreementList } from '@/hooks/use-agreements';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useParcelList } from '@/hooks/use-parcels';

export function FarmerAgreementsScreen({ route }: ScreenProps<'FarmerAgreements'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordList
      list={useFarmerAgreementList(route.params.farmerId)}
      renderItem={(agreement) => <AgreementCard agreement={agreement} />}
      emptyState={{ icon: 'document-text-outline', title: t('agreements.empty') }}
    />
  );
}

export function FarmerParcelsScreen({ route }: ScreenProps<'FarmerParcels'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordList
      list={useParcelList({ searchText: '', status: 'active', farmerId: route.params.farmerId })}
      renderItem={(parcel) => <ParcelRow parcel={parcel} />}
      emptyState={{ icon: 'vector-polygon', title: t('records.empty.parcels') }}
    />
  );
}
