import type { ProductUnit } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Typography } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useMemberNames } from '@/hooks/use-members';
import { joinDetails } from '@/lib/formatter';
import { formatPlate } from '@/lib/plates';
import { calculateCustomerCharge } from '@/lib/shipment-figures';

import { resolvePriceUnit, type ShipmentForm } from './shipment-form-values';

/** Repeats the vehicle and charge beside the save button, since prefilled fields can be off screen. */
export function LoadSummary({
  form: { control },
  unit,
}: {
  form: ShipmentForm;
  unit: ProductUnit;
}): ReactElement | null {
  const formatter = useFormatter();
  const getMemberName = useMemberNames();
  const [plate, driverId, destType, qty, unitPrice, selectedPriceUnit] = useWatch({
    control,
    name: ['plate', 'driverId', 'destType', 'qty', 'unitPrice', 'priceUnit'],
  });
  if (!plate || !qty) return null;

  const priceUnit = resolvePriceUnit(selectedPriceUnit, unit);
  const charge = calculateCustomerCharge(
    { destType, qty, unitPrice, priceUnit, grossKg: null, tareKg: null },
    unit,
  );
  return (
    <Typography variant="smallStrong" tone="muted" isCentered>
      {joinDetails(
        formatPlate(plate),
        driverId && getMemberName(driverId),
        charge && formatter.formatMoney(charge),
      )}
    </Typography>
  );
}
