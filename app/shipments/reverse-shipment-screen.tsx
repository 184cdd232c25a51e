import { noteSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice, QueryView } from '@/components/design-system';
import { FormScreen, TextField } from '@/components/forms';
import { ChargePreview } from '@/components/shipments/charge-preview';
import { ShipmentHeading } from '@/components/shipments/shipment-heading';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useShipmentDetail } from '@/hooks/use-shipments';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

const reversalSchema = z.object({ reason: noteSchema });

function ReversalForm({ shipment }: { shipment: ShipmentItem }): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const { control, submission } = useSchemaForm({
    schema: reversalSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => queue.submitMutation('reverseShipment', { id: shipment.id, reason }),
  });
  return (
    <FormScreen submission={submission} submitLabel={t('shipments.reverse.action')}>
      <ShipmentHeading shipment={shipment} />
      <Notice tone="warning" text={t('shipments.reverse.explanation')} />
      {!shipment.reversedAt && (
        <ChargePreview unit={shipment.product.unit} shipment={shipment} terms={null} />
      )}
      <TextField
        control={control}
        name="reason"
        label={t('fields.reason')}
        preset="note"
        isRequired
      />
    </FormScreen>
  );
}

export function ReverseShipmentScreen({ route }: ScreenProps<'ReverseShipment'>): ReactElement {
  return (
    <QueryView result={useShipmentDetail(route.params.id)}>
      {(shipment) => <ReversalForm shipment={shipment} />}
    </QueryView>
  );
}
