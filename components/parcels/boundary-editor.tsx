import {
  DomainError,
  getBoundsCenter,
  measurePolygonArea,
  validatePolygonShape,
  type LatLng,
  type Polygon,
  type Vertex,
} from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Column,
  ComputedValue,
  Icon,
  Notice,
  RoundButton,
  Row,
  ScreenFooter,
} from '@/components/design-system';
import { FieldMap } from '@/components/map/field-map';
import { buildMapPolygon, buildParcelPolygon } from '@/components/map/parcel-shapes';
import { RADII } from '@/constants/design-tokens';
import { MAP_COLORS } from '@/constants/map-tokens';
import { useFormatter } from '@/contexts/session-context';
import { useErrorText } from '@/hooks/use-error-text';
import { convertVertexToLatLng, getViewportForPolygons } from '@/lib/map-bounds';
import type { ParcelItem } from '@/services/database/queries/parcel-queries';
import type { MapMarker } from '@/services/map/map-component';

const VERTEX_SIZE = 16;

interface BoundaryEditorProps {
  neighbours: ParcelItem[];
  vertices: Vertex[];
  onChange(vertices: Vertex[]): void;
  onComplete(polygon: Polygon): void;
}

function checkShape(polygon: Polygon): Polygon | DomainError {
  try {
    return validatePolygonShape(polygon);
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}

function buildVertexMarker(vertex: Vertex, index: number): MapMarker {
  return {
    id: `vertex-${index}`,
    coordinate: convertVertexToLatLng(vertex),
    width: VERTEX_SIZE,
    height: VERTEX_SIZE,
    content: <View style={styles.vertex} />,
    contentKey: 'vertex',
  };
}

export function BoundaryEditor({
  neighbours,
  vertices,
  onChange,
  onComplete,
}: BoundaryEditorProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getErrorText } = useErrorText();
  const draft: Polygon = { type: 'Polygon', coordinates: [vertices] };
  const [initialBounds] = useState(() =>
    getViewportForPolygons(
      vertices.length > 0 ? [draft] : neighbours.map(({ geometry }) => geometry),
    ),
  );
  const [viewport, setViewport] = useState(initialBounds);
  const shape = vertices.length >= 3 ? checkShape(draft) : null;
  const validShape = shape instanceof DomainError ? null : shape;

  function addVertex({ lat, lng }: LatLng): void {
    onChange([...vertices, [lng, lat]]);
  }

  return (
    <Column isFlexible>
      <FieldMap
        initialBounds={initialBounds}
        polygons={[
          ...neighbours.map(buildParcelPolygon),
          ...(shape ? [buildMapPolygon('draft', draft, MAP_COLORS.draft)] : []),
        ]}
        lines={
          vertices.length === 2
            ? [
                {
                  id: 'draft',
                  points: vertices.map(convertVertexToLatLng),
                  color: MAP_COLORS.draft,
                },
              ]
            : []
        }
        markers={vertices.map(buildVertexMarker)}
        onPress={addVertex}
        onViewportChange={setViewport}
      >
        <View style={styles.crosshair}>
          <Icon name="add" size={40} color={MAP_COLORS.vertex} />
        </View>
        <RoundButton
          kind="floating"
          icon="arrow-undo"
          label={t('common.undo')}
          isDisabled={vertices.length === 0}
          onPress={() => onChange(vertices.slice(0, -1))}
        />
      </FieldMap>
      <ScreenFooter>
        {validShape ? (
          <ComputedValue
            label={t('parcels.area')}
            value={formatter.formatArea(measurePolygonArea(validShape))}
          />
        ) : (
          <Notice
            tone={shape ? 'danger' : 'brand'}
            text={shape ? getErrorText(shape) : t('parcels.drawHint')}
          />
        )}
        <Row>
          <Button
            isFlexible
            size="large"
            kind="outline"
            label={t('parcels.addPoint')}
            onPress={() => addVertex(getBoundsCenter(viewport))}
          />
          <Button
            isFlexible
            size="large"
            label={t('common.next')}
            isDisabled={!validShape}
            onPress={() => validShape && onComplete(validShape)}
          />
        </Row>
      </ScreenFooter>
    </Column>
  );
}

const styles = StyleSheet.create({
  vertex: {
    width: VERTEX_SIZE,
    height: VERTEX_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: MAP_COLORS.draft,
    backgroundColor: MAP_COLORS.vertex,
  },
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
