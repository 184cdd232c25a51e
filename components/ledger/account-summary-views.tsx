import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow, Row, Section } from '@/components/design-system';
import { FigureTile } from '@/components/design-system/figure-tile';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import type { AccountSummary, ChequeTotal } from '@/services/database/queries/account-queries';

import { BalanceSummary } from './balance-views';
import { PARTY_ICONS, PARTY_ROUTE_NAMES } from './party-types';

function ChequeTile({ label, total }: { label: string; total: ChequeTotal }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  return (
    <FigureTile
      icon="calendar-outline"
      label={label}
      value={formatter.formatMoney(total.amount)}
      caption={
        total.nextDueDate &&
        t('ledger.summary.nextDue', { date: formatter.formatDate(total.nextDueDate) })
      }
      onPress={getLink('Cheques')}
    />
  );
}

export function BalanceTotals({ summary }: { summary: AccountSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Row isWrapping>
      <FigureTile
        icon="arrow-down"
        tone="success"
        label={t('ledger.summary.receivable')}
        value={formatter.formatMoney(summary.receivable)}
      />
      <FigureTile
        icon="arrow-up"
        tone="accent"
        label={t('ledger.summary.payable')}
        value={formatter.formatMoney(summary.payable)}
      />
    </Row>
  );
}

export function ChequeTotals({ summary }: { summary: AccountSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping>
      <ChequeTile label={t('ledger.summary.chequesDue')} total={summary.receivedCheques} />
      {summary.givenCheques.nextDueDate && (
        <ChequeTile label={t('ledger.summary.chequesToPay')} total={summary.givenCheques} />
      )}
    </Row>
  );
}

export function LargestBalances({ summary }: { summary: AccountSummary }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  return (
    <Section title={t('ledger.summary.largestBalances')} emptyText={t('ledger.summary.noBalances')}>
      {summary.largestBalances.map(({ id, name, partyType, balance }) => (
        <RecordRow
          key={id}
          icon={PARTY_ICONS[partyType]}
          title={name}
          details={[t(`fields.${partyType}Id`)]}
          trailing={<BalanceSummary balance={balance} />}
          onPress={getLink(PARTY_ROUTE_NAMES[partyType].detail, { id })}
        />
      ))}
    </Section>
  );
}
