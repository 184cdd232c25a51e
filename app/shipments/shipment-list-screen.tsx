import { SHIPMENT_STATES, type ShipmentState } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FilterStrip,
  RecordList,
  ScreenFooter,
  SearchBar,
} from '@/components/design-system';
import { TabHeader } from '@/components/navigation/tab-header';
import { ShipmentCard } from '@/components/shipments/shipment-card';
import { useMembership } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { usePermission } from '@/hooks/use-permission';
import { useShipmentList } from '@/hooks/use-shipments';

export function ShipmentListScreen(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const { member } = useMembership();
  const canManage = usePermission('manage_shipments');
  const [searchText, setSearchText] = useState('');
  const [state, setState] = useState<ShipmentState>();
  return (
    <Column isFlexible>
      <TabHeader
        icon="truck-outline"
        title={t(canManage ? 'shipments.title' : 'shipments.ownTitle')}
        isFollowedByControls
      />
      <SearchBar label={t('shipments.search')} text={searchText} onChange={setSearchText} />
      <FilterStrip
        choices={[undefined, ...SHIPMENT_STATES].map((value) => ({
          value,
          label: t(value ? `shipments.states.${value}` : 'common.all'),
        }))}
        value={state}
        onChange={setState}
      />
      <RecordList
        list={useShipmentList({ searchText, state, driverId: canManage ? undefined : member.id })}
        renderItem={(shipment) => <ShipmentCard shipment={shipment} />}
        isFiltered={searchText !== '' || state !== undefined}
        emptyState={{
          icon: 'truck-outline',
          title: t(canManage ? 'shipments.empty' : 'shipments.ownEmpty'),
        }}
      />
      {canManage && (
        <ScreenFooter>
          <Button icon="add" label={t('shipments.create')} onPress={getLink('ShipmentForm')} />
        </ScreenFooter>
      )}
    </Column>
  );
}
