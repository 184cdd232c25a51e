import { shipmentFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, QueryView } from '@/components/design-system';
import { FormScreen, NumberField } from '@/components/forms';
import { ExcessLoadNotice } from '@/components/jobs/job-load-summary';
import { ChargePreview } from '@/components/shipments/charge-preview';
import { ShipmentHeading } from '@/components/shipments/shipment-heading';
import { useFormatter } from '@/contexts/session-context';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useJobDetail } from '@/hooks/use-jobs';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useRecordId } from '@/hooks/use-record-id';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useLastPrice, useShipmentDetail } from '@/hooks/use-shipments';
import { useStackDetail } from '@/hooks/use-stock';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

const repeatSchema = shipmentFieldsSchema.pick({ qty: true });

/** A repeat copies the price of `template`, which a later sale may have superseded. */
function NewerPriceNotice({ template }: { template: ShipmentItem }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: lastPrice } = useLastPrice(template.destId, template.productId);
  if (!lastPrice?.unitPrice) return null;
  const { unitPrice, priceUnit } = lastPrice;
  if (unitPrice === template.unitPrice && priceUnit === template.priceUnit) return null;
  const price = formatter.formatMoney(unitPrice);
  return <Notice tone="warning" text={t(`shipments.lastPrice.${priceUnit}`, { price })} />;
}

function RepeatForm({ template }: { template: ShipmentItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const queue = useMutationQueue();
  const id = useRecordId();
  const { data: sourceJob } = useJobDetail(template.sourceId);
  const { data: sourceStack } = useStackDetail(template.sourceId);
  const { control, submission } = useSchemaForm({
    schema: repeatSchema,
    defaultValues: { qty: template.qty },
    onSubmit: ({ qty }) =>
      queue.submitMutation('repeatShipment', { id, templateShipmentId: template.id, qty }),
  });
  const qty = useWatch({ control, name: 'qty' });
  const { unit } = template.product;
  return (
    <FormScreen
      submission={submission}
      submitLabel={
        qty > 0
          ? t('shipments.repeat.confirm', { qty: formatter.formatQuantity(qty, unit) })
          : undefined
      }
      onSaved={() => navigation.replace('ShipmentDetail', { id })}
    >
      <ShipmentHeading shipment={template} />
      <NumberField
        control={control}
        name="qty"
        kind="quantity"
        label={t('fields.qty')}
        hint={
          sourceStack
            ? t('shipments.inStock', { qty: formatter.formatQuantity(sourceStack.qty, unit) })
            : undefined
        }
        hasStepper
      />
      {qty > 0 && !submission.isSaved && (
        <>
          {sourceJob && <ExcessLoadNotice job={sourceJob} addedQty={qty} />}
          <NewerPriceNotice template={template} />
          <ChargePreview unit={unit} terms={{ ...template, qty, grossKg: null, tareKg: null }} />
        </>
      )}
    </FormScreen>
  );
}

export function RepeatShipmentScreen({ route }: ScreenProps<'RepeatShipment'>): ReactElement {
  return (
    <QueryView result={useShipmentDetail(route.params.id)}>
      {(template) => <RepeatForm template={template} />}
    </QueryView>
  );
}
