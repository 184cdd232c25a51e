import {
  checkPolygonShape,
  getBoundsCenter,
  type Bounds,
  type LatLng,
  type Parcel,
  type Polygon,
} from '@windrow/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, Icon, Notice, RoundButton } from '@/components/design-system';
import { FieldMap } from '@/components/map/field-map';
import { buildLandmarkPolygon, buildMapPolygon, cullShapes } from '@/components/map/parcel-shapes';
import { getViewportAroundPoint } from '@/components/map/point-viewport';
import { RecenterButton } from '@/components/map/recenter-button';
import { useFixMarkers } from '@/components/map/use-fix-markers';
import { HeaderAction } from '@/components/navigation/header-action';
import { MAP_COLORS } from '@/constants/map-tokens';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePendingAction } from '@/hooks/use-pending-action';
import type { ShapeDraft } from '@/hooks/use-shape-draft';
import { useVertexFixRequest } from '@/hooks/use-vertex-fix';
import {
  convertVertexToLatLng,
  getViewportForPolygons,
  getViewportForVertices,
  MAX_MAP_SHAPES,
} from '@/lib/map-bounds';
import { snapVertex } from '@/lib/shape-editing';
import type { MapController } from '@/services/map/map-component';

import { BoundaryEditorPanel } from './boundary-editor-panel';
import { OverlapNotice } from './overlap-notice';
import { buildVertexMarkers, MAX_VERTEX_MARKERS } from './vertex-markers';

interface BoundaryEditorProps {
  /** A new vertex follows the last one in `draw`, and splits the nearest edge in `edit`. */
  mode: 'draw' | 'edit';
  neighbours: Parcel[];
  draft: ShapeDraft;
  /** Shown until the next edit, because it covers part of the map. */
  warningText?: string;
  onComplete(polygon: Polygon): void;
}

/** Adds a second margin around `polygon`, so that no vertex starts under the map's buttons. */
function getEditingViewport(polygon: Polygon): Bounds {
  const { west, south, east, north } = getViewportForPolygons([polygon]);
  return getViewportForVertices([
    [west, south],
    [east, north],
  ]);
}

export function BoundaryEditor({
  mode,
  neighbours,
  draft,
  warningText,
  onComplete,
}: BoundaryEditorProps): ReactElement {
  const { t } = useTranslation();
  const mapRef = useRef<MapController>(null);
  const ownFix = useOwnPosition();
  const ownPositionMarkers = useFixMarkers(ownFix);
  const requestVertexFix = useVertexFixRequest();
  const { isPending: isLocating, runAction } = usePendingAction();
  const { rings, selection, history, dispatchAction } = draft;
  const [initialRings] = useState(rings);
  const [outerRing] = rings;
  const outline = useMemo<Polygon>(() => ({ type: 'Polygon', coordinates: rings }), [rings]);
  const shape = useMemo(
    () => (outerRing.length >= 3 ? checkPolygonShape(outline) : null),
    [outerRing, outline],
  );
  const [initialBounds] = useState(() =>
    outerRing.length > 0
      ? getEditingViewport(outline)
      : getViewportForPolygons(neighbours.map(({ geometry }) => geometry)),
  );
  const [viewport, setViewport] = useState(initialBounds);
  const visibleNeighbours = useMemo(
    () =>
      cullShapes(neighbours, viewport, MAX_MAP_SHAPES - MAX_VERTEX_MARKERS).map(
        buildLandmarkPolygon,
      ),
    [neighbours, viewport],
  );

  function placeVertex({ lat, lng }: LatLng, snapTargets: { geometry: Polygon }[]): void {
    const additionType = mode === 'draw' ? 'appendVertex' : 'insertOnNearestEdge';
    dispatchAction({
      type: selection ? 'moveSelection' : additionType,
      vertex: snapVertex([lng, lat], snapTargets, viewport),
    });
  }

  async function placeVertexAtOwnPosition(): Promise<void> {
    const fix = await requestVertexFix();
    if (!fix) return;
    // The fix may lie outside of the viewport.
    placeVertex(fix, neighbours);
    mapRef.current?.showBounds(getViewportAroundPoint(fix));
  }

  return (
    <Column isFlexible>
      <HeaderAction
        label={t('parcels.editor.reset')}
        onPress={draft.isDirty ? draft.resetShape : undefined}
      />
      <FieldMap
        ref={mapRef}
        initialBounds={initialBounds}
        polygons={
          outerRing.length >= 3
            ? [...visibleNeighbours, buildMapPolygon('draft', outline, MAP_COLORS.draft)]
            : visibleNeighbours
        }
        lines={
          outerRing.length === 2
            ? [
                {
                  id: 'draft',
                  points: outerRing.map(convertVertexToLatLng),
                  color: MAP_COLORS.draft,
                },
              ]
            : []
        }
        markers={[...ownPositionMarkers, ...buildVertexMarkers(draft, viewport, t)]}
        onPress={(point) => placeVertex(point, visibleNeighbours)}
        onViewportChange={setViewport}
      >
        <View style={styles.crosshair}>
          <Icon name="add" size={40} color={MAP_COLORS.draft} />
        </View>

        <Column gap="sm">
          <RoundButton
            kind="floating"
            icon="arrow-undo"
            label={t('common.undo')}
            isDisabled={history.length === 0}
            onPress={() => dispatchAction({ type: 'undoEdit' })}
          />
          <RecenterButton mapRef={mapRef} ownFix={ownFix} />
        </Column>
        <Column gap="sm" style={styles.bottomOverlay}>
          <Column gap="sm" style={styles.notices}>
            {rings === initialRings && <Notice tone="warning" text={warningText} />}
            {shape?.polygon && <OverlapNotice polygon={shape.polygon} neighbours={neighbours} />}
            <Notice
              tone="danger"
              text={shape?.errorCode && t(`errors.byField.geometry.${shape.errorCode}`)}
            />
          </Column>
          <Button
            size="small"
            kind="outline"
            icon="location-outline"
            label={t('parcels.editor.vertexAtPosition')}
            isBusy={isLocating}
            onPress={() => runAction(placeVertexAtOwnPosition)}
          />
        </Column>
      </FieldMap>
      <BoundaryEditorPanel
        draft={draft}
        polygon={shape?.polygon}
        submitLabel={t(mode === 'draw' ? 'common.next' : 'common.save')}
        onComplete={onComplete}
        onPlaceAtCrosshair={() => placeVertex(getBoundsCenter(viewport), visibleNeighbours)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  bottomOverlay: { alignSelf: 'stretch', alignItems: 'flex-end', pointerEvents: 'box-none' },
  notices: { alignSelf: 'stretch', pointerEvents: 'none' },
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
