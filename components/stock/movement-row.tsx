import { isShipmentVoid, type ProductUnit } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, RecordRow, RowGroup, Typography, ValueRow } from '@/components/design-system';
import { ShipmentStateBadge } from '@/components/shipments/shipment-state';
import { useFormatter } from '@/contexts/session-context';
import { useMemberNames } from '@/hooks/use-members';
import type { MovementItem } from '@/services/database/queries/stock-queries';

import { QuantityChange } from './quantity-change';

export const ADJUSTMENT_ICONS = {
  opening: 'flag-outline',
  recount: 'calculator-outline',
  loss: 'remove-circle-outline',
} as const;

interface MovementProps {
  movement: MovementItem;
  unit: ProductUnit;
}

export function MovementRow({
  movement,
  unit,
  onPress,
}: MovementProps & { onPress?: () => void }): ReactElement {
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

export function AdjustmentSheet({
  movement,
  unit,
  onClose,
}: MovementProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getMemberName = useMemberNames();
  const { reason, at, qtyDelta, qtyAfter, createdBy, note } = movement;
  return (
    <BottomSheet
      title={t(reason ? `stock.reasons.${reason}` : 'fields.qtyDelta')}
      subtitle={formatter.formatDateTime(at)}
      onClose={onClose}
    >
      <RowGroup>
        <ValueRow
          label={t('fields.qtyDelta')}
          value={<QuantityChange qtyDelta={qtyDelta} unit={unit} />}
        />
        <ValueRow label={t('stock.stockAfter')} value={formatter.formatQuantity(qtyAfter, unit)} />
        <ValueRow label={t('stock.enteredBy')} value={getMemberName(createdBy)} />
        {note && <ValueRow label={t('fields.note')} value={note} />}
      </RowGroup>
    </BottomSheet>
  );
}
