import type { ReactElement } from 'react';

import { DetailHeading } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { joinDetails } from '@/lib/formatter';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

/** Identifies the shipment that a form acts on. */
export function ShipmentHeading({ shipment }: { shipment: ShipmentItem }): ReactElement {
  const { plate, qty, product, sourceName, destName } = shipment;
  const goods = joinDetails(useFormatter().formatQuantity(qty, product.unit), product.name);
  return <DetailHeading title={plate} subtitle={`${goods}\n${sourceName} → ${destName}`} />;
}
