import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FilterStrip, RecordList } from '@/components/design-system';
import { AmountRow } from '@/components/ledger/amount-row';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useChequeList } from '@/hooks/use-ledger';
import { joinDetails } from '@/lib/formatter';
import {
  CHEQUE_STATUSES,
  type ChequeItem,
  type ChequeStatus,
} from '@/services/database/queries/account-queries';

function ChequeRow({ cheque }: { cheque: ChequeItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const { id, chequeNo } = cheque;
  const isReceived = cheque.kind === 'payment';
  return (
    <AmountRow
      icon={isReceived ? 'arrow-down' : 'arrow-up'}
      title={cheque.partyName}
      amountText={formatter.describeBalance(cheque.amount).amount}
      tone={isReceived ? 'success' : 'accent'}
      details={[t('ledger.cheques.dueOn', { date: formatter.formatDate(cheque.dueDate) })]}
      dateText={joinDetails(
        t(isReceived ? 'ledger.cheques.received' : 'ledger.cheques.given'),
        formatter.formatDate(cheque.date),
      )}
      caption={chequeNo ? t('ledger.cheques.number', { chequeNo }) : undefined}
      onPress={getLink('LedgerEntry', { id })}
    />
  );
}

export function ChequeListScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ChequeStatus>('due');
  return (
    <Column isFlexible>
      <FilterStrip
        choices={CHEQUE_STATUSES.map((value) => ({
          value,
          label: t(`ledger.cheques.statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <RecordList
        list={useChequeList(status)}
        renderItem={(cheque) => <ChequeRow cheque={cheque} />}
        emptyState={{
          icon: 'calendar-outline',
          title: t(`ledger.cheques.empty.${status}`),
          message: t(
            status === 'reversed' ? 'ledger.cheques.reversalHint' : 'ledger.cheques.emptyHint',
          ),
        }}
      />
    </Column>
  );
}
