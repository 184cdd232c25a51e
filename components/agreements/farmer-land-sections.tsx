import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Section } from '@/components/design-system';
import { FarmerParcelsSection } from '@/components/parcels/farmer-parcels-section';
import { useLinks } from '@/hooks/use-app-navigation';
import { useFarmerLand } from '@/hooks/use-parcels';

import { AgreementCard } from './agreement-card';

export function FarmerLandSections({ farmerId }: { farmerId: string }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  return (
    <QueryView result={useFarmerLand(farmerId)}>
      {({ agreements, parcels }) => (
        <>
          <Section
            title={t('agreements.title')}
            emptyText={t('agreements.empty')}
            action={{ label: t('agreements.add'), onPress: getLink('AgreementForm', { farmerId }) }}
          >
            {agreements.map((agreement) => (
              <AgreementCard key={agreement.id} agreement={agreement} />
            ))}
          </Section>
          <FarmerParcelsSection farmerId={farmerId} parcels={parcels} />
        </>
      )}
    </QueryView>
  );
}
