import type { ShipmentCorrection } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, QueryView, RowGroup, Section, Typography } from '@/components/design-system';
import { QuantityChange } from '@/components/stock/quantity-change';
import { useFormatter } from '@/contexts/session-context';
import { useMemberNames } from '@/hooks/use-members';
import { useShipmentHistory } from '@/hooks/use-shipments';
import type { ShipmentPosting } from '@/services/database/queries/shipment-history-queries';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

/** Each correction and posting of `shipment`, with its author, time and reason. */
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

  function renderCorrection(
    { at, memberId, reason }: ShipmentCorrection,
    index: number,
  ): ReactElement {
    return (
      <MenuRow
        key={index}
        icon="create-outline"
        tone="warning"
        title={reason}
        details={[getMemberName(memberId), formatter.formatDateTime(at)]}
      />
    );
  }

  return (
    <QueryView result={useShipmentHistory(shipment.id)}>
      {(postings) => {
        const unpostedCorrections = (shipment.corrections ?? []).filter(
          ({ memberId, reason }) =>
            !postings.some(({ createdBy, note }) => createdBy === memberId && note === reason),
        );
        const rows = [
          ...unpostedCorrections.toReversed().map(renderCorrection),
          ...postings.map(renderPosting),
        ];
        return (
          rows.length > 0 && (
            <Section title={t('shipments.history.title')}>
              <RowGroup>{rows}</RowGroup>
            </Section>
          )
        );
      }}
    </QueryView>
  );
}
