import { isShipmentVoid, type ProductUnit } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ledger/amount-row';
import { ShipmentStateBadge } from '@/components/shipments/shipment-state-badge';
import { useFormatter } from '@/contexts/session-context';
import { joinDetails } from '@/lib/formatter';
import { formatQuantityChange } from '@/lib/signed-amounts';
import type { MovementItem } from '@/services/database/queries/stock-queries';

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
  const isIncrease = qtyDelta > 0;

  function describeCause(): string {
    if (!shipment) return t(reason ? `stock.reasons.${reason}` : 'shipments.detailTitle');
    if (shipment.sourceId === stackId) return t('stock.to', { name: shipment.destName });
    return shipment.destId === stackId || isIncrease
      ? t('stock.from', { name: shipment.sourceName })
      : t('stock.redirected', { name: shipment.destName });
  }

  // A movement against the direction of its shipment undoes an earlier one.
  const isUndo = shipment !== null && isIncrease === (shipment.sourceId === stackId);
  return (
    <AmountRow
      icon={reason ? ADJUSTMENT_ICONS[reason] : 'truck-outline'}
      title={isUndo ? t(isIncrease ? 'stock.returned' : 'stock.withdrawn') : describeCause()}
      amountText={formatQuantityChange(qtyDelta, unit, formatter)}
      tone={isIncrease ? 'success' : 'accent'}
      badge={shipment && isShipmentVoid(shipment) && <ShipmentStateBadge shipment={shipment} />}
      details={[isUndo && describeCause(), note]}
      dateText={joinDetails(formatter.formatDateTime(at), shipment?.plate)}
      caption={t('stock.runningTotal', { qty: formatter.formatNumber(qtyAfter) })}
      onPress={onPress}
    />
  );
}
