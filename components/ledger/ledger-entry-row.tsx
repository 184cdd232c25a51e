import type { LedgerEntryKind } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useMemberNames } from '@/hooks/use-members';
import { useRecordLinks } from '@/hooks/use-record-links';
import { joinDetails } from '@/lib/formatter';
import { formatPlate } from '@/lib/plates';
import { getEntryLink } from '@/lib/record-links';
import { formatMoneyChange } from '@/lib/signed-amounts';
import type { LedgerItem } from '@/services/database/queries/ledger-queries';

import { AmendmentBadge } from './amendment-badge';
import { AmountRow } from './amount-row';

const ENTRY_ICONS: Record<LedgerEntryKind, IconName> = {
  shipment_charge: 'truck-outline',
  agreement_charge: 'document-text-outline',
  payment: 'arrow-down',
  payment_to_farmer: 'arrow-up',
  adjustment: 'create-outline',
};

export function LedgerEntryRow({ entry }: { entry: LedgerItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordLink = useRecordLinks();
  const getMemberName = useMemberNames();
  const { shipment, product, method, chequeNo, dueDate, amount, amendmentStatus } = entry;
  // An amended entry may have been posted for a `qty` other than the shipment's current one.
  const qtyText =
    !amendmentStatus && shipment && product && formatter.formatQuantity(shipment.qty, product.unit);
  return (
    <AmountRow
      icon={amendmentStatus === 'reversal' ? 'arrow-undo-outline' : ENTRY_ICONS[entry.kind]}
      title={t(`ledger.kinds.${entry.kind}`)}
      amountText={formatMoneyChange(amount, formatter)}
      tone={amendmentStatus === 'reversed' ? 'muted' : undefined}
      badge={amendmentStatus && <AmendmentBadge status={amendmentStatus} />}
      details={[
        joinDetails(
          method && t(`ledger.methods.${method}`),
          chequeNo && t('ledger.cheques.number', { chequeNo }),
          dueDate && t('ledger.cheques.dueOn', { date: formatter.formatDate(dueDate) }),
        ),
        joinDetails(qtyText, product?.name, shipment && formatPlate(shipment.plate)),
        entry.note,
        amendmentStatus &&
          joinDetails(getMemberName(entry.createdBy), formatter.formatDateTime(entry.createdAt)),
      ]}
      dateText={formatter.formatDate(entry.date)}
      caption={formatter.formatBalance(entry.balanceAfter)}
      onPress={getRecordLink(getEntryLink(entry))}
    />
  );
}
