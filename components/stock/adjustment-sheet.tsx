import type { ProductUnit } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, RowGroup, ValueRow } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useMemberNames } from '@/hooks/use-members';
import { formatQuantityChange } from '@/lib/signed-amounts';
import type { MovementItem } from '@/services/database/queries/stock-queries';

interface AdjustmentSheetProps {
  movement: MovementItem;
  unit: ProductUnit;
  onClose(): void;
}

export function AdjustmentSheet({ movement, unit, onClose }: AdjustmentSheetProps): ReactElement {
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
          value={formatQuantityChange(qtyDelta, unit, formatter)}
        />
        <ValueRow label={t('stock.stockAfter')} value={formatter.formatQuantity(qtyAfter, unit)} />
        <ValueRow label={t('ledger.entry.createdBy')} value={getMemberName(createdBy)} />
        {note && <ValueRow label={t('fields.note')} value={note} />}
      </RowGroup>
    </BottomSheet>
  );
}
