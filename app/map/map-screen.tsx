import type { Parcel } from '@windrow/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { CrewSection } from '@/components/crew/crew-section';
import {
  Button,
  Column,
  Notice,
  QueryView,
  Row,
  SearchBar,
  Typography,
} from '@/components/design-system';
import { MapFilters } from '@/components/map/map-filters';
import { MapHeader } from '@/components/map/map-header';
import { MapPanel } from '@/components/map/map-panel';
import { OfflineMapRow } from '@/components/map/offline-map-row';
import { ParcelLegend } from '@/components/map/parcel-legend';
import { ParcelMap } from '@/components/map/parcel-map';
import { ParcelResults, ParcelSearch } from '@/components/map/parcel-search';
import { ParcelSheet } from '@/components/map/parcel-sheet';
import { ParcelSummary } from '@/components/map/parcel-summary';
import { getViewportAroundPoint } from '@/components/map/point-viewport';
import { PanicButton } from '@/components/panic/panic-button';
import { SPACING } from '@/constants/design-tokens';
import { useServices } from '@/contexts/services-context';
import { createStyleHook } from '@/contexts/theme-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useMapFilter, type MapFilterControl } from '@/hooks/use-map-filter';
import { useOwnPosition } from '@/hooks/use-own-position';
import { useActiveParcels, useParcelJobStates } from '@/hooks/use-parcels';
import { getViewportForPolygons } from '@/lib/map-bounds';
import type { MapParcel } from '@/services/database/queries/parcel-queries';
import type { MapController } from '@/services/map/map-component';

import { ErrorBoundary } from '../error-boundary';

interface LayoutProps {
  parcels: MapParcel[];
  filterControl: MapFilterControl;
  onOpenParcel(parcel: Parcel): void;
}

function AddParcelButton(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  return (
    <Button
      size="small"
      icon="add"
      label={t('records.add.parcels')}
      onPress={getLink('ParcelForm')}
    />
  );
}

function MapLayout({ parcels, filterControl, onOpenParcel }: LayoutProps): ReactElement {
  const { offlineMap } = useServices();
  const getLink = useLinks();
  const mapRef = useRef<MapController>(null);
  const [highlightedId, setHighlightedId] = useState<string>();
  const hasParcels = parcels.length > 0;

  function showSearchResult(parcel: Parcel): void {
    setHighlightedId(parcel.id);
    mapRef.current?.showBounds(getViewportForPolygons([parcel.geometry]));
    // A member without the Parcels list still reaches Directions when the map stays blank offline.
    if (!getLink('Parcels')) onOpenParcel(parcel);
  }

  return (
    <MapPanel
      map={
        <ParcelMap
          mapRef={mapRef}
          parcels={parcels}
          highlightedId={highlightedId}
          onOpenParcel={onOpenParcel}
        />
      }
      toolbar={
        <Row>
          <ParcelSearch jobFilter={filterControl.filter} onSelect={showSearchResult} />
          <AddParcelButton />
        </Row>
      }
      summary={
        <>
          <Column gap="sm">
            <ParcelSummary parcels={parcels} filterDescription={filterControl.description} />
            {hasParcels && <ParcelLegend />}
          </Column>
          <CrewSection
            onSelect={(point) => mapRef.current?.showBounds(getViewportAroundPoint(point))}
          />
        </>
      }
      details={
        <>
          <MapFilters {...filterControl} />
          {offlineMap && hasParcels && <OfflineMapRow offlineMap={offlineMap} parcels={parcels} />}
        </>
      }
    />
  );
}

function ListLayout({ parcels, filterControl, onOpenParcel }: LayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openDirections } = useExternalApps();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <Column style={styles.bar}>
        <MapHeader
          parcels={parcels}
          ownFix={useOwnPosition()}
          fallback={
            <Typography role="heading" variant="pageTitle">
              {t('map.title')}
            </Typography>
          }
          onOpenParcel={onOpenParcel}
        />
      </Column>
      <SearchBar label={t('map.search')} text={searchText} onChange={setSearchText} />
      <ParcelResults
        searchText={searchText}
        jobFilter={filterControl.filter}
        onSelect={onOpenParcel}
        header={
          searchText === '' && (
            <>
              <Notice tone="neutral" text={t('map.unavailable')} />
              <CrewSection actionLabelKey="map.directionsTo" onSelect={openDirections} />
              <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                <MapFilters {...filterControl} />
              </ScrollView>
              {parcels.length > 0 && <ParcelSummary parcels={parcels} />}
            </>
          )
        }
      />
      <ActionBar />
    </>
  );
}

/** The list also replaces a map that throws, because Panic is on this screen. */
function AvailableLayout(props: LayoutProps): ReactElement {
  const { MapComponent, crashReporter } = useServices();
  if (!MapComponent) return <ListLayout {...props} />;
  return (
    <ErrorBoundary crashReporter={crashReporter} fallback={<ListLayout {...props} />}>
      <MapLayout {...props} />
    </ErrorBoundary>
  );
}

function ActionBar(): ReactElement {
  return (
    <Row isSpread style={useStyles().bar}>
      <PanicButton />
      <AddParcelButton />
    </Row>
  );
}

export function MapScreen(): ReactElement {
  const getLink = useLinks();
  const filterControl = useMapFilter();
  const parcelsResult = useActiveParcels();
  const statesResult = useParcelJobStates(filterControl.filter);
  const [sheetParcel, setSheetParcel] = useState<Parcel>();
  const parcels = useMemo(
    () =>
      (parcelsResult.data ?? []).map((parcel): MapParcel => ({
        ...parcel,
        jobState: statesResult.data?.[parcel.id] ?? 'none',
      })),
    [parcelsResult.data, statesResult.data],
  );

  function openParcel(parcel: Parcel): void {
    const openDetail = getLink('ParcelDetail', { id: parcel.id });
    if (openDetail) openDetail();
    else setSheetParcel(parcel);
  }

  return (
    <Column isFlexible>
      <Column isFlexible>
        <QueryView<unknown> result={parcelsResult.isSuccess ? statesResult : parcelsResult}>
          {() => (
            <AvailableLayout
              parcels={parcels}
              filterControl={filterControl}
              onOpenParcel={openParcel}
            />
          )}
        </QueryView>
      </Column>
      {(parcelsResult.isError || statesResult.isError) && <ActionBar />}
      {sheetParcel && (
        <ParcelSheet parcel={sheetParcel} onClose={() => setSheetParcel(undefined)} />
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
