import type { Parcel } from '@windrow/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/design-system';
import { StatusButtons } from '@/components/navigation/status-buttons';
import type { LocationFix } from '@/services/location/location-provider';
import { findCurrentParcel } from '@/services/map/parcel-lookup';

import { AssignedJobShortcut, CurrentParcelShortcut } from './map-shortcuts';

interface MapHeaderProps {
  parcels: Parcel[];
  ownFix: LocationFix | null;
  /** Shown when there is no shortcut. */
  fallback?: ReactNode;
  onOpenParcel(parcel: Parcel): void;
}

/** A shortcut to the parcel that the phone is in or else to the member's job, and the status buttons. */
export function MapHeader({
  parcels,
  ownFix,
  fallback,
  onOpenParcel,
}: MapHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const parcel = useMemo(() => findCurrentParcel(parcels, ownFix), [parcels, ownFix]);
  return (
    <Row isSpread style={[styles.header, { marginTop: top }]}>
      {parcel ? (
        <CurrentParcelShortcut parcel={parcel} onOpen={() => onOpenParcel(parcel)} />
      ) : (
        <AssignedJobShortcut fallback={<View style={styles.fallback}>{fallback}</View>} />
      )}
      <StatusButtons kind="floating" />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'stretch', alignItems: 'flex-start', pointerEvents: 'box-none' },
  fallback: { alignSelf: 'center' },
});
