import type { PartyType } from '@windrow/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FarmerLandSections } from '@/components/agreements/farmer-land-sections';
import {
  Button,
  Column,
  DetailHeading,
  QueryView,
  RecordList,
  RowGroup,
  ScreenFooter,
  ScrollScreen,
  Section,
  ValueRow,
} from '@/components/design-system';
import { BalanceCard } from '@/components/ledger/balance-views';
import { LedgerEntryRow } from '@/components/ledger/ledger-entry-row';
import { PARTY_ROUTE_NAMES } from '@/components/ledger/party-route-names';
import { HeaderAction } from '@/components/navigation/header-action';
import { ArchivedBadge } from '@/components/records/archived-badge';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useLedger, useParty } from '@/hooks/use-ledger';
import { usePermission } from '@/hooks/use-permission';
import type { Party } from '@/services/database/queries/ledger-queries';

function PartyDetail({
  partyType,
  party,
  children,
}: {
  partyType: PartyType;
  party: Party;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const canViewFinance = usePermission('view_finance');
  const partyKey = { partyType, partyId: party.id };
  const ledger = useLedger(partyKey);
  const addPayment = getLink('PaymentForm', partyKey);
  const summary = (
    <>
      <HeaderAction
        label={t('common.edit')}
        onPress={getLink(PARTY_ROUTE_NAMES[partyType].form, { id: party.id })}
      />
      <DetailHeading title={party.name} badge={<ArchivedBadge record={party} />} />
      {canViewFinance && <BalanceCard balance={party.balance} />}
      <RowGroup>
        {party.phone && <ValueRow label={t('fields.phone')} value={party.phone} />}
        {'taxNo' in party && party.taxNo && (
          <ValueRow label={t('fields.taxNo')} value={party.taxNo} />
        )}
        {'notes' in party && party.notes && (
          <ValueRow label={t('fields.notes')} value={party.notes} />
        )}
      </RowGroup>
      {children}
    </>
  );

  if (!canViewFinance) return <ScrollScreen>{summary}</ScrollScreen>;
  return (
    <Column isFlexible>
      <RecordList
        list={ledger}
        header={
          <>
            {summary}
            <Section title={t('ledger.title')} />
          </>
        }
        renderItem={(entry) => <LedgerEntryRow entry={entry} />}
        emptyState={{
          icon: 'receipt-outline',
          title: t('ledger.empty'),
          message: t(`ledger.emptyHint.${partyType}`),
        }}
      />
      {addPayment && (
        <ScreenFooter>
          <Button size="large" icon="add" label={t('ledger.addPayment')} onPress={addPayment} />
        </ScreenFooter>
      )}
    </Column>
  );
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  return (
    <QueryView result={useParty({ partyType: 'customer', partyId: route.params.id })}>
      {(party) => <PartyDetail partyType="customer" party={party} />}
    </QueryView>
  );
}

export function FarmerDetailScreen({ route }: ScreenProps<'FarmerDetail'>): ReactElement {
  return (
    <QueryView result={useParty({ partyType: 'farmer', partyId: route.params.id })}>
      {(party) => (
        <PartyDetail partyType="farmer" party={party}>
          <FarmerLandSections farmerId={party.id} />
        </PartyDetail>
      )}
    </QueryView>
  );
}
