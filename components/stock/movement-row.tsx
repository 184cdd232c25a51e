import { isShipmentVoid, type ProductUnit } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow, Typography } from '@/components/design-system';
import { ShipmentStateBadge } from '@/components/shipments/shipment-state-badge';
import { useFormatter } from '@/contexts/session-context';
import type { MovementItem } from '@/services/database/queries/stock-queries';

import { QuantityChange } from './quantity-change';

export const ADJUSTMENT_ICONS = {
  opening: 'flag-outline',
  recount: 'calculator-outline',
  loss: 'remove-circle-outline',
} as const;

interface MovementRowProps {
  movement: MovementItem;
  unit: ProductUnit;
  onPress: (() => void) | undefined;
}

export function MovementRow({ movement, unit, onPress }: MovementRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { shipment, stackId, reason, qtyDelta, qtyAfter, at, note } = movement;

  function getTitle(): string {
    if (!shipment) return t(reason ? `stock.reasons.${reason}` : 'shipments.detailTitle');
    if (shipment.destId === stackId) return t('stock.from', { name: shipment.sourceName });
    return t(shipment.sourceId === stackId ? 'stock.to' : 'stock.redirected', {
      name: shipment.destName,
    });
  }

  return (
    <RecordRow
      icon={reason ? ADJUSTMENT_ICONS[reason] : 'truck-outline'}
      title={getTitle()}
      details={[shipment?.plate, formatter.formatDateTime(at), note]}
      trailing={
        <>
          <QuantityChange qtyDelta={qtyDelta} unit={unit} />
          <Typography variant="caption" tone="muted">
            {t('stock.runningTotal', { qty: formatter.formatNumber(qtyAfter) })}
          </Typography>
          {shipment && isShipmentVoid(shipment) && <ShipmentStateBadge shipment={shipment} />}
        </>
      }
      onPress={onPress}
    />
  );
}
