import { SHIPMENT_DEST_TYPES, type Product, type ShipmentDestType } from '@windrow/domain';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Notice } from '@/components/design-system';
import { PickerField, RecordPickerField, type PickerOption } from '@/components/forms';
import { FromToPair } from '@/components/forms/from-to-pair';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { usePermission } from '@/hooks/use-permission';
import { useAllStacks } from '@/hooks/use-stock';
import { joinDetails, type Formatter } from '@/lib/formatter';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';
import type { StackItem } from '@/services/database/queries/stock-queries';

import { ReadOnlyField } from './read-only-field';
import type { ShipmentForm } from './shipment-form-values';

export function buildStackOption(
  { id, name, warehouseName, product, qty }: StackItem,
  formatter: Formatter,
): PickerOption {
  const detail = joinDetails(
    warehouseName,
    product.name,
    formatter.formatQuantity(qty, product.unit),
  );
  return { id, label: name, detail };
}

function DestStackField({ form: { control } }: { form: ShipmentForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const { data: stacks = [] } = useAllStacks();
  const [sourceId, destId, productId] = useWatch({
    control,
    name: ['sourceId', 'destId', 'productId'],
  });
  const options = stacks
    .filter(({ id, status }) => id !== sourceId && (status === 'active' || id === destId))
    .filter((stack) => !productId || stack.productId === productId)
    .map((stack) => buildStackOption(stack, formatter));
  return (
    <PickerField
      control={control}
      name="destId"
      label={t('fields.destId')}
      isRequired
      options={options}
      creation={
        getLink('StackForm') && {
          label: t('records.add.stacks'),
          openForm: (newId) => getLink('StackForm', { newId, productId })?.(),
        }
      }
    />
  );
}

interface RouteFieldsProps {
  form: ShipmentForm;
  sourceField: ReactNode;
  /** The product of the source, once there is one. */
  product: Product | undefined;
  /** The saved shipment, when the form edits one. */
  shipment?: ShipmentItem;
}

/** A member without `view_finance` can keep the customer of a saved sale, but cannot choose one. */
export function RouteFields({
  form,
  sourceField,
  product,
  shipment,
}: RouteFieldsProps): ReactElement {
  const { t } = useTranslation();
  const canSell = usePermission('view_finance');
  const { control, setValue } = form;
  const destType = useWatch({ control, name: 'destType' });

  function changeDestType(nextDestType: ShipmentDestType): void {
    if (nextDestType === destType) return;
    setValue('destType', nextDestType);
    setValue('destId', nextDestType === shipment?.destType ? shipment.destId : '');
    // An invalid price would block the form while its field is hidden.
    setValue('unitPrice', shipment?.unitPrice ?? null);
  }

  function renderDestField(): ReactElement {
    if (destType === 'stack') return <DestStackField form={form} />;
    if (!canSell && shipment) {
      return <ReadOnlyField label={t('fields.destId')} value={shipment.destName} />;
    }
    return (
      <RecordPickerField
        control={control}
        name="destId"
        collection="customers"
        label={t('fields.destId')}
        isRequired
      />
    );
  }

  return (
    <>
      {!canSell && <Notice tone="info" text={t('shipments.cannotSell')} />}
      {(canSell || shipment?.destType === 'customer') && (
        <ChipGroup
          choices={SHIPMENT_DEST_TYPES.map((value) => ({
            value,
            label: t(`shipments.destTypes.${value}`),
            icon: value === 'stack' ? 'warehouse' : 'wallet-outline',
          }))}
          value={destType}
          onChange={changeDestType}
        />
      )}
      <FromToPair from={sourceField} to={renderDestField()} />
      <ReadOnlyField
        label={t('shipments.productAndUnit')}
        value={
          product
            ? joinDetails(product.name, t(`common.units.${product.unit}`))
            : t('shipments.productPlaceholder')
        }
      />
    </>
  );
}
