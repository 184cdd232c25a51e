import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, QueryView, RowGroup, Section, Typography } from '@/components/design-system';
import { QuantityChange } from '@/components/stock/quantity-change';
import { useFormatter } from '@/contexts/session-context';
import { useMemberNames } from '@/hooks/use-members';
import { useShipmentHistory } from '@/hooks/use-shipments';
import type { ShipmentPosting } from '@/services/database/queries/shipment-history-queries';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

/** Each posting of `shipment`, with its author, time and reason. */
export function ShipmentHistory({ shipment }: { shipment: ShipmentItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getMemberName = useMemberNames();

  function renderPosting(posting: ShipmentPosting): ReactElement {
    const { id, at, createdBy, note, targetName } = posting;
    return (
      <MenuRow
        key={id}
        icon={'amount' in posting ? 'wallet-outline' : 'layers-outline'}
        tone={note ? 'warning' : 'brand'}
        title={targetName}
        details={[
          note && t('shipments.history.reason', { reason: note }),
          getMemberName(createdBy),
          formatter.formatDateTime(at),
        ]}
        trailing={
          'amount' in posting ? (
            <Typography variant="bodyStrong">{formatter.formatMoney(posting.amount)}</Typography>
          ) : (
            <QuantityChange qtyDelta={posting.qtyDelta} unit={shipment.product.unit} />
          )
        }
      />
    );
  }

  return (
    <QueryView result={useShipmentHistory(shipment.id)}>
      {(postings) =>
        postings.length > 0 && (
          <Section title={t('shipments.history.title')}>
            <RowGroup>{postings.map(renderPosting)}</RowGroup>
          </Section>
        )
      }
    </QueryView>
  );
}
