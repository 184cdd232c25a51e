import type { RecordLink } from '@/lib/record-links';

import { useLinks, type RouteName } from './use-app-navigation';

const ROUTE_NAMES = {
  parcel: 'ParcelDetail',
  job: 'JobDetail',
  customer: 'CustomerDetail',
  farmer: 'FarmerDetail',
  stack: 'StackDetail',
  agreement: 'AgreementDetail',
  machine: 'MachineForm',
  member: 'MemberDetail',
  shipment: 'ShipmentDetail',
  ledgerEntry: 'LedgerEntry',
} as const satisfies Record<RecordLink['recordType'], RouteName>;

/** `getRecordLink` returns a press handler, or undefined when the member may not open the record. */
export function useRecordLinks(): (link: RecordLink) => (() => void) | undefined {
  const getLink = useLinks();
  return ({ recordType, id }) => getLink(ROUTE_NAMES[recordType], { id });
}
