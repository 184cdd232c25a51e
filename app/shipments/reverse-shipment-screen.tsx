import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, QueryView } from '@/components/design-system';
import { ReasonForm } from '@/components/ledger/reason-form';
import { ChargePreview } from '@/components/shipments/charge-preview';
import { ShipmentHeading } from '@/components/shipments/shipment-heading';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useShipmentDetail } from '@/hooks/use-shipments';

export function ReverseShipmentScreen({ route }: ScreenProps<'ReverseShipment'>): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const { id } = route.params;
  return (
    <QueryView result={useShipmentDetail(id)}>
      {(shipment) => (
        <ReasonForm
          header={
            <>
              <ShipmentHeading shipment={shipment} />
              <Notice tone="warning" text={t('shipments.reverse.explanation')} />
            </>
          }
          preview={
            !shipment.reversedAt && (
              <ChargePreview unit={shipment.product.unit} shipment={shipment} terms={null} />
            )
          }
          submitLabel={t('shipments.reverse.action')}
          onSubmit={(reason) => queue.submitMutation('reverseShipment', { id, reason })}
        />
      )}
    </QueryView>
  );
}
