import type { LedgerEntry } from '@windrow/domain';

export interface RecordLink {
  recordType:
    | 'parcel'
    | 'job'
    | 'customer'
    | 'farmer'
    | 'stack'
    | 'agreement'
    | 'machine'
    | 'member'
    | 'shipment'
    | 'ledgerEntry';
  id: string;
}

/** A charge links to its shipment or agreement, and any other entry to itself. */
export function getEntryLink({ id, kind, refId }: LedgerEntry): RecordLink {
  if (!refId) return { recordType: 'ledgerEntry', id };
  return { recordType: kind === 'shipment_charge' ? 'shipment' : 'agreement', id: refId };
}
