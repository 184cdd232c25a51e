import { getMoneySign, type LedgerEntryKind } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow, Typography, type IconName } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { joinDetails } from '@/lib/formatter';
import type { LedgerItem } from '@/services/database/queries/ledger-queries';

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
  const getLink = useLinks();
  const { shipment, product, method, amount } = entry;
  return (
    <RecordRow
      icon={ENTRY_ICONS[entry.kind]}
      title={t(`ledger.kinds.${entry.kind}`)}
      details={[
        joinDetails(formatter.formatDate(entry.date), method && t(`ledger.methods.${method}`)),
        shipment &&
          product &&
          joinDetails(formatter.formatQuantity(shipment.qty, product.unit), shipment.plate),
        entry.note,
      ]}
      trailing={
        <>
          <Typography variant="bodyStrong">{`${getMoneySign(amount) > 0 ? '+' : ''}${formatter.formatMoney(amount)}`}</Typography>
          <Typography variant="caption" tone="muted">
            {t('ledger.balanceAfter', { amount: formatter.formatMoney(entry.balanceAfter) })}
          </Typography>
        </>
      }
      onPress={shipment ? getLink('ShipmentDetail', { id: shipment.id }) : undefined}
    />
  );
}
