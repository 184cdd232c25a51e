import type { PartyType } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FarmerLandSections } from '@/components/agreements/farmer-land-sections';
import {
  Button,
  Column,
  DetailHeading,
  MenuRow,
  QueryView,
  RecordList,
  RowGroup,
  ScreenFooter,
  RefreshableScreen,
  Section,
  ValueRow,
} from '@/components/design-system';
import { BalanceCard } from '@/components/ledger/balance-views';
import { CallRow } from '@/components/ledger/call-row';
import { LedgerEntryRow } from '@/components/ledger/ledger-entry-row';
import { PARTY_ROUTE_NAMES } from '@/components/ledger/party-types';
import { HeaderAction } from '@/components/navigation/header-action';
import { ArchivedBadge } from '@/components/records/archived-badge';
import { useLinks, type ScreenProps } from '@/hooks/use-app-navigation';
import { useCloseOnDeletion } from '@/hooks/use-close-on-deletion';
import { useLedger, useParty } from '@/hooks/use-ledger';
import { usePermission } from '@/hooks/use-permission';
import type { Party, PartyKey } from '@/services/database/queries/ledger-queries';

function PartyDetail({ partyType, party }: { partyType: PartyType; party: Party }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const canViewFinance = usePermission('view_finance');
  const partyKey = { partyType, partyId: party.id };
  const ledger = useLedger(partyKey);
  const isOpening = ledger.result.data?.length === 0;
  const addPayment = getLink('PaymentForm', partyKey);
  const createShipment =
    partyType === 'customer' &&
    party.status === 'active' &&
    getLink('ShipmentForm', { destType: 'customer', destId: party.id });

  const summary = (
    <>
      <HeaderAction
        label={t('common.edit')}
        onPress={getLink(PARTY_ROUTE_NAMES[partyType].form, { id: party.id })}
      />
      <DetailHeading title={party.name} badge={<ArchivedBadge record={party} />} />
      {canViewFinance && <BalanceCard balance={party.balance} />}
      <RowGroup>
        {canViewFinance && (
          <MenuRow
            icon="document-text-outline"
            title={t('reports.statement.open')}
            details={[t('reports.statement.hint')]}
            onPress={getLink('Statement', partyKey)}
          />
        )}
        {createShipment && (
          <MenuRow icon="truck-outline" title={t('shipments.create')} onPress={createShipment} />
        )}
        {party.phone && <CallRow phone={party.phone} />}
        {'taxNo' in party && party.taxNo && (
          <ValueRow label={t('fields.taxNo')} value={party.taxNo} />
        )}
        {'notes' in party && party.notes && (
          <ValueRow label={t('fields.notes')} value={party.notes} />
        )}
      </RowGroup>
      {partyType === 'farmer' && <FarmerLandSections farmerId={party.id} />}
    </>
  );

  if (!canViewFinance) return <RefreshableScreen>{summary}</RefreshableScreen>;
  return (
    <Column isFlexible>
      <RecordList
        list={ledger}
        header={
          <>
            {summary}
            <Section
              title={t('ledger.title')}
              action={{
                label: t(
                  isOpening ? 'ledger.adjustment.purposes.opening' : 'ledger.adjustment.title',
                ),
                onPress: getLink('AdjustmentForm', { ...partyKey, isOpening }),
              }}
            />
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
          <Button
            size="large"
            icon="add"
            label={t(`ledger.addPayment.${partyType}`)}
            onPress={addPayment}
          />
        </ScreenFooter>
      )}
    </Column>
  );
}

function PartyScreen(partyKey: PartyKey): ReactElement | null {
  const result = useParty(partyKey);
  const { isDeleted } = useCloseOnDeletion(result);

  if (isDeleted) return null;
  return (
    <QueryView result={result}>
      {(party) => <PartyDetail partyType={partyKey.partyType} party={party} />}
    </QueryView>
  );
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  return <PartyScreen partyType="customer" partyId={route.params.id} />;
}

export function FarmerDetailScreen({ route }: ScreenProps<'FarmerDetail'>): ReactElement {
  return <PartyScreen partyType="farmer" partyId={route.params.id} />;
}
