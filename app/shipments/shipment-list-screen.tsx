import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FilterStrip,
  RecordList,
  RoundButton,
  Row,
  ScreenFooter,
  SearchBar,
} from '@/components/design-system';
import { TabHeader } from '@/components/navigation/tab-header';
import { ShipmentCard } from '@/components/shipments/shipment-card';
import {
  ShipmentFilterCard,
  type ShipmentFilterValues,
} from '@/components/shipments/shipment-filter-card';
import { SPACING } from '@/constants/design-tokens';
import { useMembership } from '@/contexts/session-context';
import { createStyleHook } from '@/contexts/theme-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { usePermission } from '@/hooks/use-permission';
import { useShipmentList } from '@/hooks/use-shipments';
import { getDayEnd, getDayStart } from '@/lib/day-bounds';
import { LISTED_STATES, type ListedState } from '@/services/database/queries/shipment-queries';

export function ShipmentListScreen(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const { member, group } = useMembership();
  const canManage = usePermission('manage_shipments');
  const [searchText, setSearchText] = useState('');
  const [state, setState] = useState<ListedState>();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { control, reset } = useForm<ShipmentFilterValues>({
    defaultValues: { customerId: null, start: null, end: null },
  });
  const { customerId, start, end } = useWatch({ control });
  const period = useMemo(
    () => ({
      startAt: start ? getDayStart(start, group.timeZone) : undefined,
      endAt: end ? getDayEnd(end, group.timeZone) : undefined,
    }),
    [start, end, group.timeZone],
  );
  const list = useShipmentList({
    searchText,
    state,
    driverId: canManage ? undefined : member.id,
    destId: customerId ?? undefined,
    ...period,
  });

  function toggleFilter(): void {
    reset();
    setIsFilterOpen(!isFilterOpen);
  }

  return (
    <Column isFlexible>
      <TabHeader
        icon="truck-outline"
        title={t(canManage ? 'shipments.title' : 'shipments.ownTitle')}
        isFollowedByControls
      />
      <Row style={useStyles().searchRow}>
        <Column isFlexible>
          <SearchBar label={t('shipments.search')} text={searchText} onChange={setSearchText} />
        </Column>
        <RoundButton
          kind={isFilterOpen ? 'primary' : 'filled'}
          icon={isFilterOpen ? 'close' : 'options-outline'}
          label={t(isFilterOpen ? 'shipments.filters.clear' : 'shipments.filters.show')}
          onPress={toggleFilter}
        />
      </Row>
      <FilterStrip
        choices={[undefined, ...LISTED_STATES].map((value) => ({
          value,
          label: t(value ? `shipments.states.${value}` : 'common.all'),
        }))}
        value={state}
        onChange={setState}
      />
      <RecordList
        // Remounting scrolls to the top, where the filter card is.
        key={String(isFilterOpen)}
        list={list}
        header={isFilterOpen && <ShipmentFilterCard control={control} />}
        renderItem={(shipment) => <ShipmentCard shipment={shipment} />}
        isFiltered={[searchText, state, customerId, start, end].some(Boolean)}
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

const useStyles = createStyleHook(({ colors }) => ({
  searchRow: { gap: 0, paddingRight: SPACING.lg, backgroundColor: colors.surface },
}));
