import type { ArchivableCollection } from '@windrow/domain';

import type { OutboxEntry } from '@/services/database/schema';

/** How each typed field of a mutation's input is shown and edited. */
const INPUT_FIELD_KINDS = {
  name: 'text',
  displayName: 'text',
  plate: 'text',
  phone: 'text',
  taxNo: 'text',
  chequeNo: 'text',
  ticketNo: 'text',
  qty: 'quantity',
  qtyDelta: 'quantity',
  expectedQty: 'quantity',
  contractedM2: 'quantity',
  grossKg: 'quantity',
  tareKg: 'quantity',
  amount: 'money',
  unitPrice: 'money',
  pricePerM2: 'areaRate',
  date: 'date',
  start: 'date',
  end: 'date',
  plannedDate: 'date',
  dueDate: 'date',
  note: 'text',
  notes: 'text',
  reason: 'text',
} as const;

export interface InputField {
  name: keyof typeof INPUT_FIELD_KINDS;
  kind: (typeof INPUT_FIELD_KINDS)[keyof typeof INPUT_FIELD_KINDS];
}

export function listInputFields(input: OutboxEntry['input']): InputField[] {
  // The reason of a stock adjustment is an enum value instead of typed text.
  const isStockAdjustment = 'qtyDelta' in input;
  return (Object.keys(INPUT_FIELD_KINDS) as InputField['name'][])
    .filter((name) => name in input && !(name === 'reason' && isStockAdjustment))
    .map((name) => ({ name, kind: INPUT_FIELD_KINDS[name] }));
}

type ReferenceName =
  | 'farmerId'
  | 'parcelId'
  | 'seasonId'
  | 'machineId'
  | 'warehouseId'
  | 'stackId'
  | 'sourceId'
  | 'destId'
  | 'partyId';

export function listReferenceFields(
  input: OutboxEntry['input'],
): [ReferenceName, ArchivableCollection][] {
  const references: [ReferenceName, ArchivableCollection][] = [
    ['farmerId', 'farmers'],
    ['parcelId', 'parcels'],
    ['seasonId', 'seasons'],
    ['machineId', 'machines'],
    ['warehouseId', 'warehouses'],
    ['stackId', 'stacks'],
    ['destId', input.destType === 'stack' ? 'stacks' : 'customers'],
    ['partyId', input.partyType === 'farmer' ? 'farmers' : 'customers'],
  ];
  if (input.sourceType === 'stack') references.unshift(['sourceId', 'stacks']);
  return references.filter(([name]) => name in input);
}

export function listEditableFieldNames(input: OutboxEntry['input']): string[] {
  return [
    ...listReferenceFields(input).map(([name]) => name),
    ...listInputFields(input).map(({ name }) => name),
  ];
}
