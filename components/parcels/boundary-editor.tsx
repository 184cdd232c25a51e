import { checkPolygonShape, getBoundsCenter, type LatLng, type Polygon } from '@windrow/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Notice, RoundButton } from '@/components/design-system';
import { FieldMap } from '@/components/map/field-map';
import { buildMapPolygon, buildParcelPolygon, cullShapes } from '@/components/map/parcel-shapes';
import { HeaderAction } from '@/components/navigation/header-action';
import { MAP_COLORS } from '@/constants/map-tokens';
import type { ShapeDraft } from '@/hooks/use-shape-draft';
import { convertVertexToLatLng, getViewportForPolygons, MAX_MAP_SHAPES } from '@/lib/map-bounds';
import { snapVertex } from '@/lib/shape-editing';
import type { ParcelItem } from '@/services/database/queries/parcel-queries';

import { BoundaryEditorPanel } from './boundary-editor-panel';
import { OverlapNotice } from './overlap-notice';
import { buildVertexMarkers, MAX_VERTEX_MARKERS } from './vertex-markers';

interface BoundaryEditorProps {
  /** A new vertex follows the last one in `draw`, and splits the nearest edge in `edit`. */
  mode: 'draw' | 'edit';
  neighbours: ParcelItem[];
  draft: ShapeDraft;
  onComplete(polygon: Polygon): void;
}

export function BoundaryEditor({
  mode,
  neighbours,
  draft,
  onComplete,
}: BoundaryEditorProps): ReactElement {
  const { t } = useTranslation();
  const { rings, selection, history, dispatchAction } = draft;
  const [outerRing] = rings;
  const outline = useMemo<Polygon>(() => ({ type: 'Polygon', coordinates: rings }), [rings]);
  const shape = useMemo(
    () => (outerRing.length >= 3 ? checkPolygonShape(outline) : null),
    [outerRing, outline],
  );
  const [initialBounds] = useState(() =>
    getViewportForPolygons(
      outerRing.length > 0 ? [outline] : neighbours.map(({ geometry }) => geometry),
    ),
  );
  const [viewport, setViewport] = useState(initialBounds);
  const visibleNeighbours = useMemo(
    () =>
      cullShapes(neighbours, viewport, MAX_MAP_SHAPES - MAX_VERTEX_MARKERS).map(buildParcelPolygon),
    [neighbours, viewport],
  );

  function placeVertex({ lat, lng }: LatLng): void {
    const additionType = mode === 'draw' ? 'appendVertex' : 'insertOnNearestEdge';
    dispatchAction({
      type: selection ? 'moveSelection' : additionType,
      vertex: snapVertex([lng, lat], visibleNeighbours, viewport),
    });
  }

  return (
    <Column isFlexible>
      <HeaderAction
        label={t('parcels.editor.reset')}
        onPress={draft.isDirty ? draft.resetShape : undefined}
      />
      <FieldMap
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
        markers={buildVertexMarkers(draft, viewport, t)}
        onPress={placeVertex}
        onViewportChange={setViewport}
      >
        <View style={styles.crosshair}>
          <Icon name="add" size={40} color={MAP_COLORS.vertex} />
        </View>

        <RoundButton
          kind="floating"
          icon="arrow-undo"
          label={t('common.undo')}
          isDisabled={history.length === 0}
          onPress={() => dispatchAction({ type: 'undoEdit' })}
        />
        <View style={styles.notices}>
          {shape?.polygon && <OverlapNotice polygon={shape.polygon} neighbours={neighbours} />}
          <Notice
            tone="danger"
            text={shape?.errorCode && t(`errors.byField.geometry.${shape.errorCode}`)}
          />
        </View>
      </FieldMap>
      <BoundaryEditorPanel
        draft={draft}
        polygon={shape?.polygon}
        submitLabel={t(mode === 'draw' ? 'common.next' : 'common.save')}
        onComplete={onComplete}
        onPlaceAtCrosshair={() => placeVertex(getBoundsCenter(viewport))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { alignSelf: 'stretch', pointerEvents: 'none' },
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
