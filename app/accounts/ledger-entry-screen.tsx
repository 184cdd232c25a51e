import { getMoneySign, isReversibleEntry, type LedgerEntry } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailHeading,
  QueryView,
  RowGroup,
  RefreshableScreen,
  Section,
  ValueRow,
} from '@/components/design-system';
import { AmendmentBadge } from '@/components/ledger/amendment-badge';
import { PARTY_ROUTE_NAMES } from '@/components/ledger/party-types';
import { useFormatter } from '@/contexts/session-context';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useLedgerEntry } from '@/hooks/use-ledger';
import { useMemberNames } from '@/hooks/use-members';
import type { LedgerEntryDetail } from '@/services/database/queries/ledger-queries';

function AuditRows({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getMemberName = useMemberNames();
  return (
    <RowGroup>
      <ValueRow label={t('ledger.entry.createdBy')} value={getMemberName(entry.createdBy)} />
      <ValueRow
        label={t('ledger.entry.createdAt')}
        value={formatter.formatDateTime(entry.createdAt)}
      />
      {entry.note && (
        <ValueRow
          label={t(entry.reversedEntryId ? 'fields.reason' : 'fields.note')}
          value={entry.note}
        />
      )}
    </RowGroup>
  );
}

function LedgerEntryView({ entry }: { entry: LedgerEntryDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const { id, party, partyType, method, chequeNo, dueDate, oppositeEntry } = entry;
  const openReversal =
    isReversibleEntry(entry) && !oppositeEntry && getLink('ReversalForm', { id });
  const footer = openReversal && (
    <>
      {method === 'cheque' && (
        <Button
          kind="dangerTinted"
          icon="alert-circle-outline"
          label={t('ledger.cheques.bounced')}
          onPress={getLink('ReversalForm', { id, isBounced: true })}
        />
      )}
      <Button
        kind="outline"
        icon="arrow-undo-outline"
        label={t('ledger.reversal.title')}
        onPress={openReversal}
      />
    </>
  );
  return (
    <RefreshableScreen footer={footer}>
      <DetailHeading
        title={formatter.describeBalance(entry.amount).amount}
        subtitle={t(`ledger.kinds.${entry.kind}`)}
        badge={<AmendmentBadge status={entry.amendmentStatus} />}
      />
      <RowGroup>
        <ValueRow
          label={t(`fields.${partyType}Id`)}
          value={party.name}
          onPress={getLink(PARTY_ROUTE_NAMES[partyType].detail, { id: party.id })}
        />
        <ValueRow label={t('fields.date')} value={formatter.formatDate(entry.date)} />
        {entry.kind === 'adjustment' && !entry.reversedEntryId && (
          <ValueRow
            label={t('ledger.paymentKind')}
            value={t(
              `ledger.adjustment.debtors.${getMoneySign(entry.amount) > 0 ? 'party' : 'group'}`,
            )}
          />
        )}
        {method && <ValueRow label={t('ledger.method')} value={t(`ledger.methods.${method}`)} />}
        {chequeNo && <ValueRow label={t('fields.chequeNo')} value={chequeNo} />}
        {dueDate && <ValueRow label={t('fields.dueDate')} value={formatter.formatDate(dueDate)} />}
      </RowGroup>
      <AuditRows entry={entry} />
      {oppositeEntry && (
        <Section
          title={t(
            entry.reversedEntryId ? 'ledger.entry.original' : 'ledger.amendmentStatuses.reversal',
          )}
        >
          <AuditRows entry={oppositeEntry} />
        </Section>
      )}
    </RefreshableScreen>
  );
}

export function LedgerEntryScreen({ route }: ScreenProps<'LedgerEntry'>): ReactElement {
  return (
    <QueryView result={useLedgerEntry(route.params.id)}>
      {(entry) => <LedgerEntryView entry={entry} />}
    </QueryView>
  );
}
