import type { CsvColumnType } from '@windrow/domain';
import Big from 'big.js';

/** Sync metadata, access secrets, and the geometry, which goes into the GeoJSON file. */
const OMITTED_FIELDS = new Set([
  'groupId',
  'version',
  'fieldEdits',
  'inviteCode',
  'userId',
  'geometry',
]);
const MONEY_FIELDS = new Set(['amount', 'unitPrice', 'pricePerM2']);
const DATE_FIELDS = new Set(['date', 'dueDate', 'plannedDate', 'start', 'end']);
const DIGIT_FIELDS = new Set(['phone', 'taxNo']);

export type RecordCells = Map<string, { type: CsvColumnType; value: string }>;

/** Ids and permissions are separated by spaces. An array of objects is written as JSON. */
function serializeArray(items: unknown[]): string {
  return typeof items[0] === 'object' ? JSON.stringify(items) : items.join(' ');
}

function addCell(cells: RecordCells, field: string, value: unknown): void {
  if (value === null || OMITTED_FIELDS.has(field)) return;
  if (Array.isArray(value)) {
    if (value.length > 0) cells.set(field, { type: 'text', value: serializeArray(value) });
  } else if (typeof value === 'object') {
    for (const [key, nestedValue] of Object.entries(value)) {
      addCell(cells, `${field}.${key}`, nestedValue);
    }
  } else if (typeof value === 'number') {
    cells.set(field, { type: 'decimal', value: new Big(value).toFixed() });
  } else if (MONEY_FIELDS.has(field)) {
    cells.set(field, { type: 'decimal', value: String(value) });
  } else if (DIGIT_FIELDS.has(field)) {
    // The space makes Excel read the digits as text, which keeps the leading zero.
    cells.set(field, { type: 'text', value: String(value).replace(/^(0\d{3})(\d+)$/, '$1 $2') });
  } else {
    cells.set(field, { type: DATE_FIELDS.has(field) ? 'date' : 'text', value: String(value) });
  }
}

/** Returns the non-empty fields of `record` by column title. A nested field is `parent.child`. */
export function getRecordCells(record: object): RecordCells {
  const cells: RecordCells = new Map();
  for (const [field, value] of Object.entries(record)) addCell(cells, field, value);
  return cells;
}
