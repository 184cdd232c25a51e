import type { ProductUnit } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Section } from '@/components/design-system';
import { AmountRow } from '@/components/ledger/amount-row';
import { useFormatter } from '@/contexts/session-context';
import { useMemberNames } from '@/hooks/use-members';
import { useShipmentHistory } from '@/hooks/use-shipments';
import { formatMoneyChange, formatQuantityChange } from '@/lib/signed-amounts';
import type { ShipmentPosting } from '@/services/database/queries/shipment-history-queries';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

function PostingRow({
  posting,
  unit,
}: {
  posting: ShipmentPosting;
  unit: ProductUnit;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getMemberName = useMemberNames();
  const { at, createdBy, note, targetName } = posting;
  const isLedgerEntry = 'amount' in posting;
  return (
    <AmountRow
      icon={isLedgerEntry ? 'wallet-outline' : 'layers-outline'}
      title={targetName}
      amountText={
        isLedgerEntry
          ? formatMoneyChange(posting.amount, formatter)
          : formatQuantityChange(posting.qtyDelta, unit, formatter)
      }
      details={[note && t('shipments.history.reason', { reason: note })]}
      dateText={formatter.formatDateTime(at)}
      caption={getMemberName(createdBy)}
    />
  );
}

function HistorySection({
  shipment,
  postings,
}: {
  shipment: ShipmentItem;
  postings: ShipmentPosting[];
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getMemberName = useMemberNames();
  const unpostedCorrections = (shipment.corrections ?? [])
    .filter(
      ({ memberId, reason }) =>
        !postings.some(({ createdBy, note }) => createdBy === memberId && note === reason),
    )
    .reverse();
  if (postings.length === 0 && unpostedCorrections.length === 0) return null;

  return (
    <Section title={t('shipments.history.title')}>
      {unpostedCorrections.map(({ at, memberId, reason }, index) => (
        <AmountRow
          key={index}
          icon="create-outline"
          title={reason}
          details={[]}
          dateText={formatter.formatDateTime(at)}
          caption={getMemberName(memberId)}
        />
      ))}
      {postings.map((posting) => (
        <PostingRow key={posting.id} posting={posting} unit={shipment.product.unit} />
      ))}
    </Section>
  );
}

/** Each correction and posting of `shipment`, with its author, time and reason. */
export function ShipmentHistory({ shipment }: { shipment: ShipmentItem }): ReactElement {
  return (
    <QueryView result={useShipmentHistory(shipment.id)}>
      {(postings) => <HistorySection shipment={shipment} postings={postings} />}
    </QueryView>
  );
}
