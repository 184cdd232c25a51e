import { COLLECTION_BY_PARTY_TYPE, type PartyType } from '@windrow/domain';
import { useState, type ReactElement } from 'react';

import { RecordRow } from '@/components/design-system';
import { BalanceSummary } from '@/components/ledger/balance-views';
import { PARTY_ICONS, PARTY_ROUTE_NAMES } from '@/components/ledger/party-types';
import { DEFAULT_DIRECTORY_FILTER, DirectoryView } from '@/components/records/directory-view';
import { useLinks } from '@/hooks/use-app-navigation';
import { usePartyList } from '@/hooks/use-ledger';
import { usePermission } from '@/hooks/use-permission';

function PartyList({ partyType }: { partyType: PartyType }): ReactElement {
  const getLink = useLinks();
  const canViewFinance = usePermission('view_finance');
  const [filter, setFilter] = useState(DEFAULT_DIRECTORY_FILTER);
  const icon = PARTY_ICONS[partyType];
  const routeNames = PARTY_ROUTE_NAMES[partyType];
  return (
    <DirectoryView
      collection={COLLECTION_BY_PARTY_TYPE[partyType]}
      icon={icon}
      list={usePartyList(partyType, filter)}
      filter={filter}
      onFilterChange={setFilter}
      renderItem={({ id, name, phone, balance }) => (
        <RecordRow
          icon={icon}
          title={name}
          details={[phone]}
          trailing={canViewFinance && <BalanceSummary balance={balance} />}
          onPress={getLink(routeNames.detail, { id })}
        />
      )}
      onAdd={getLink(routeNames.form)}
    />
  );
}

export function CustomerListScreen(): ReactElement {
  return <PartyList partyType="customer" />;
}

export function FarmerListScreen(): ReactElement {
  return <PartyList partyType="farmer" />;
}
