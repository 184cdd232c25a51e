import {
  optionalNoteSchema,
  quantitySchema,
  signedQuantitySchema,
  sumQuantities,
  type StockAdjustmentReason,
} from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ComputedValue, DetailHeading, QueryView } from '@/components/design-system';
import { FormScreen, NumberField, TextField } from '@/components/forms';
import { HeaderTitle } from '@/components/navigation/header-title';
import { useFormatter } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useRecordId } from '@/hooks/use-record-id';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useStackDetail } from '@/hooks/use-stock';
import type { StackItem } from '@/services/database/queries/stock-queries';

const adjustmentSchema = z.object({ qty: quantitySchema, note: optionalNoteSchema });
const recountSchema = adjustmentSchema.extend({ qty: signedQuantitySchema.nonnegative() });

function StockAdjustmentForm({
  stack,
  reason,
}: {
  stack: StackItem;
  reason: StockAdjustmentReason;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queue = useMutationQueue();
  const id = useRecordId();
  const { unit } = stack.product;
  const getQtyDelta = (qty: number): number =>
    ({ opening: qty, loss: -qty, recount: sumQuantities([qty, -stack.qty]) })[reason];

  const { control, submission } = useSchemaForm({
    schema: reason === 'recount' ? recountSchema : adjustmentSchema,
    defaultValues: { note: null },
    async onSubmit({ qty, note }) {
      const qtyDelta = getQtyDelta(qty);
      if (qtyDelta === 0) return;
      // An opening stock is a count too, so expectedQty stops two phones from both adding it.
      const expectedQty = reason === 'loss' ? null : stack.qty;
      await queue.submitMutation('adjustStock', {
        id,
        stackId: stack.id,
        reason,
        qtyDelta,
        expectedQty,
        note,
      });
    },
  });
  const qty = useWatch({ control, name: 'qty' });
  const qtyAfter = Number.isFinite(qty) ? sumQuantities([stack.qty, getQtyDelta(qty)]) : null;
  return (
    <FormScreen submission={submission}>
      <HeaderTitle title={t(`stock.reasons.${reason}`)} />
      <DetailHeading
        title={stack.name}
        subtitle={t('shipments.inStock', { qty: formatter.formatQuantity(stack.qty, unit) })}
      />
      <NumberField
        control={control}
        name="qty"
        kind="quantity"
        label={t(`stock.adjustmentQty.${reason}`)}
        unit={t(`common.units.${unit}`)}
        isRequired
      />
      {qtyAfter !== null && !submission.isSaved && (
        <ComputedValue
          tone={qtyAfter < 0 ? 'danger' : 'brand'}
          label={t('stock.stockAfter')}
          value={formatter.formatQuantity(qtyAfter, unit)}
        />
      )}
      <TextField control={control} name="note" label={t('fields.note')} preset="note" />
    </FormScreen>
  );
}

export function StockAdjustmentScreen({
  route: { params },
}: ScreenProps<'StockAdjustment'>): ReactElement {
  return (
    <QueryView result={useStackDetail(params.stackId)}>
      {(stack) => <StockAdjustmentForm stack={stack} reason={params.reason} />}
    </QueryView>
  );
}
