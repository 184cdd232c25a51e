import { PRODUCT_UNITS, type ProductUnit, type Shipment } from '@windrow/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/design-system';
import { ChoiceField, NumberField } from '@/components/forms';
import { useFormatter } from '@/contexts/session-context';
import { usePermission } from '@/hooks/use-permission';
import { useLastPrice } from '@/hooks/use-shipments';
import type { ShipmentPrice } from '@/services/database/queries/shipment-prefill-queries';

import { ChargePreview } from './charge-preview';
import { resolvePriceUnit, type ShipmentForm } from './shipment-form-values';

/** Fills in the chosen customer's last price and returns it. A typed or saved price is never replaced. */
function useLastPricePrefill({
  control,
  getValues,
  setValue,
}: ShipmentForm): ShipmentPrice | null | undefined {
  const [destId, productId] = useWatch({ control, name: ['destId', 'productId'] });
  const { data: lastPrice, isFetching } = useLastPrice(destId, productId);
  const prefill = useRef<{ key: string; price: ShipmentPrice | null }>(null);

  useEffect(() => {
    const key = `${destId}:${productId}`;
    if (lastPrice === undefined || isFetching || prefill.current?.key === key) return;
    const previousPrice = prefill.current?.price;
    const { unitPrice, priceUnit } = getValues();
    const isPrefilled =
      unitPrice === previousPrice?.unitPrice && priceUnit === previousPrice?.priceUnit;
    const isReplaceable = unitPrice === null || isPrefilled;
    prefill.current = { key, price: isReplaceable ? lastPrice : null };
    if (!isReplaceable) return;
    setValue('unitPrice', lastPrice?.unitPrice ?? null, { shouldValidate: true });
    if (lastPrice) setValue('priceUnit', lastPrice.priceUnit);
    else if (isPrefilled) setValue('priceUnit', 'bale');
  }, [destId, productId, lastPrice, isFetching, getValues, setValue]);
  return lastPrice;
}

interface PriceFieldsProps {
  form: ShipmentForm;
  /** Undefined until a source is selected. */
  unit: ProductUnit | undefined;
  /** The saved shipment, when the form edits one. */
  shipment?: Shipment;
}

/** The price of a sale, with the resulting charge and balances. */
export function PriceFields({ form, unit, shipment }: PriceFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lastPrice = useLastPricePrefill(form);
  const { control } = form;
  const [destType, destId, qty, unitPrice, selectedPriceUnit] = useWatch({
    control,
    name: ['destType', 'destId', 'qty', 'unitPrice', 'priceUnit'],
  });
  if (!usePermission('view_finance')) return null;

  const priceUnit = resolvePriceUnit(selectedPriceUnit, unit);
  const { grossKg = null, tareKg = null } = shipment ?? {};
  const isSale = destType === 'customer';
  const lastPriceHint = lastPrice?.unitPrice
    ? t(`shipments.lastPrice.${lastPrice.priceUnit}`, {
        price: formatter.formatMoney(lastPrice.unitPrice),
      })
    : undefined;
  return (
    <>
      {isSale && unit === 'bale' && (
        <ChoiceField
          control={control}
          name="priceUnit"
          label={t('shipments.priceUnit')}
          choices={PRODUCT_UNITS.map((value) => ({
            value,
            label: t(`shipments.priceUnits.${value}`),
          }))}
        />
      )}
      {isSale && (
        <NumberField
          control={control}
          name="unitPrice"
          kind="money"
          label={t(unit ? `shipments.pricePer.${priceUnit}` : 'fields.unitPrice')}
          unit={formatter.currencySymbol}
          hint={lastPriceHint}
          isRequired
        />
      )}
      {isSale && unit && priceUnit !== unit && grossKg === null && (
        <Notice tone="info" text={t('shipments.weighing.required')} />
      )}
      {unit && qty > 0 && (
        <ChargePreview
          unit={unit}
          shipment={shipment}
          terms={{ destType, destId, qty, unitPrice, priceUnit, grossKg, tareKg }}
        />
      )}
    </>
  );
}
