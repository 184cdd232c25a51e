import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';

import { BoundaryFileError } from './boundary-file-error';

const ROOT_ELEMENT_NAMES = ['kml', 'Document', 'Folder', 'Placemark'];
const PARSER_OPTIONS = { onError: onErrorStopParsing, locator: false };

function parseXml(text: string): Document {
  return new DOMParser(PARSER_OPTIONS).parseFromString(text, 'text/xml');
}

function parseKmlDocument(text: string): Document {
  const document = parseXml(text);
  const root = document.documentElement;
  if (!root?.localName || !ROOT_ELEMENT_NAMES.includes(root.localName)) {
    throw new BoundaryFileError('unsupported_format', `root element ${root?.tagName} is not KML`);
  }
  // togeojson matches tag names that have no namespace prefix.
  return root.prefix
    ? parseXml(text.replaceAll(`<${root.prefix}:`, '<').replaceAll(`</${root.prefix}:`, '</'))
    : document;
}

function isValidTuple(tuple: string): boolean {
  const values = tuple.split(',');
  return (
    [2, 3].includes(values.length) &&
    values.every((value) => value !== '' && Number.isFinite(Number(value)))
  );
}

/** Removes whitespace around commas in `placemark` and reports whether every tuple is then valid. */
function normalizeCoordinates(placemark: Element): boolean {
  return Array.from(placemark.getElementsByTagName('coordinates')).every((element) => {
    const text = (element.textContent ?? '')
      .split(',')
      .map((part) => part.trim())
      .join(',');
    element.textContent = text;
    return text.split(/\s+/).every(isValidTuple);
  });
}

export function readKmlFeatures(text: string): unknown[] {
  const document = parseKmlDocument(text);
  const isValidByIndex = Array.from(document.getElementsByTagName('Placemark')).map(
    normalizeCoordinates,
  );
  // togeojson drops an invalid tuple, which would change the area. It lists placemarks first, in order.
  return kml(document).features.map((feature, index) =>
    isValidByIndex[index] === false
      ? { ...feature, geometry: { type: 'Polygon', coordinates: null } }
      : feature,
  );
}
