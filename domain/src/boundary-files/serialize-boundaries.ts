import { isPositiveD } from 'clipper2-ts';

import { createLocalProjection } from '../geometry/projection';
import type { Parcel, Polygon, Vertex } from '../records/record-types';
import { REGISTRY_PROPERTIES, sanitizeName } from './feature-properties';

export interface ExportedParcel extends Pick<
  Parcel,
  'name' | 'geometry' | 'registryRef' | 'areaM2'
> {
  farmerName: string;
}

/** Winds the outer ring counterclockwise and holes clockwise, as RFC 7946 requires. */
function orientRings({ coordinates }: Polygon): Vertex[][] {
  const { projectVertex } = createLocalProjection(coordinates[0][0]);
  return coordinates.map((ring, index) =>
    isPositiveD(ring.map(projectVertex)) === (index === 0) ? ring : [...ring].reverse(),
  );
}

function buildProperties({
  farmerName,
  areaM2,
  registryRef,
}: ExportedParcel): Record<string, string | number> {
  const registryEntries = registryRef
    ? REGISTRY_PROPERTIES.map(([field, key]) => [key, registryRef[field]])
    : [];
  return { farmer: farmerName, areaM2, ...Object.fromEntries(registryEntries) };
}

export function serializeGeoJson(parcels: ExportedParcel[]): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: parcels.map((parcel) => ({
      type: 'Feature',
      properties: { name: parcel.name, ...buildProperties(parcel) },
      geometry: { type: 'Polygon', coordinates: orientRings(parcel.geometry) },
    })),
  });
}

function escapeXmlText(text: string): string {
  return sanitizeName(text).replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeRing(ring: Vertex[], index: number): string {
  const tagName = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
  const tuples = ring.map((vertex) => vertex.join(',')).join(' ');
  return `<${tagName}><LinearRing><coordinates>${tuples}</coordinates></LinearRing></${tagName}>`;
}

function serializePlacemark(parcel: ExportedParcel): string {
  const data = Object.entries(buildProperties(parcel)).map(
    ([key, value]) => `<Data name="${key}"><value>${escapeXmlText(String(value))}</value></Data>`,
  );
  return [
    `<Placemark><name>${escapeXmlText(parcel.name)}</name>`,
    `<ExtendedData>${data.join('')}</ExtendedData>`,
    `<Polygon>${orientRings(parcel.geometry).map(serializeRing).join('')}</Polygon></Placemark>`,
  ].join('\n');
}

export function serializeKml(parcels: ExportedParcel[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    ...parcels.map(serializePlacemark),
    '</Document></kml>\n',
  ].join('\n');
}
