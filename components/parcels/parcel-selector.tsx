import type { LatLng, Parcel } from '@windrow/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SearchBar, SegmentedTabs } from '@/components/design-system';
import { CulledMap } from '@/components/map/culled-map';
import { buildLandmarkPolygon, buildMapPolygon } from '@/components/map/parcel-shapes';
import { SelectionList } from '@/components/records/selection-list';
import { SPACING } from '@/constants/design-tokens';
import { MAP_COLORS, SELECTED_STROKE_WIDTH } from '@/constants/map-tokens';
import { useFormatter } from '@/contexts/session-context';
import { createStyleHook } from '@/contexts/theme-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useParcelKeys, useParcelList } from '@/hooks/use-parcels';
import type { Selection } from '@/hooks/use-selection';
import { joinDetails } from '@/lib/formatter';
import { getViewportForPolygons } from '@/lib/map-bounds';
import type { ParcelFilter } from '@/services/database/queries/parcel-queries';
import { findParcelAt } from '@/services/map/parcel-lookup';

interface ParcelSelectorProps {
  /** All active parcels. */
  parcels: Parcel[];
  /** Limits the list to this farmer's parcels. The map opens on them unless some are selected. */
  farmerId?: string;
  selection: Selection;
}

function SelectorMap({
  parcels,
  farmerId,
  selection: { ids, toggleId },
}: ParcelSelectorProps): ReactElement {
  const [initialBounds] = useState(() => {
    const initialParcels = parcels.filter((parcel) =>
      ids.size > 0 ? ids.has(parcel.id) : !farmerId || parcel.farmerId === farmerId,
    );
    return getViewportForPolygons(initialParcels.map(({ geometry }) => geometry));
  });
  const polygons = useMemo(
    () =>
      parcels.map((parcel) =>
        ids.has(parcel.id)
          ? {
              ...buildMapPolygon(parcel.id, parcel.geometry, MAP_COLORS.draft),
              strokeWidth: SELECTED_STROKE_WIDTH,
            }
          : buildLandmarkPolygon(parcel),
      ),
    [parcels, ids],
  );

  function toggleParcelAt(point: LatLng): void {
    const parcel = findParcelAt(parcels, point);
    if (parcel) toggleId(parcel.id);
  }

  return <CulledMap initialBounds={initialBounds} polygons={polygons} onPress={toggleParcelAt} />;
}

function SelectorList({ farmerId, selection }: ParcelSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const getLink = useLinks();
  const [searchText, setSearchText] = useState('');
  const filter: ParcelFilter = { searchText, farmerId, status: 'active' };
  return (
    <>
      <Column style={styles.search}>
        <SearchBar label={t('common.search')} text={searchText} onChange={setSearchText} />
      </Column>
      <SelectionList
        list={useParcelList(filter)}
        allItems={useParcelKeys(filter).data}
        selection={selection}
        getOption={({ id, name, farmerName, areaM2 }) => ({
          id,
          label: name,
          detail: joinDetails(farmerName, formatter.formatArea(areaM2)),
        })}
        isFiltered={searchText !== ''}
        emptyState={{
          icon: 'vector-polygon',
          title: t('records.empty.parcels'),
          action: { label: t('records.add.parcels'), onPress: getLink('ParcelForm') },
        }}
      />
    </>
  );
}

export function ParcelSelector(props: ParcelSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<'list' | 'map'>('list');
  return (
    <>
      <SegmentedTabs<typeof view>
        choices={(['list', 'map'] as const).map((value) => ({
          value,
          label: t(`parcels.selection.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'list' ? <SelectorList {...props} /> : <SelectorMap {...props} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  search: { paddingVertical: SPACING.sm, backgroundColor: colors.surface },
}));
