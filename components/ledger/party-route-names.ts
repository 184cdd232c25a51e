export const PARTY_ROUTE_NAMES = {
  customer: { detail: 'CustomerDetail', form: 'CustomerForm' },
  farmer: { detail: 'FarmerDetail', form: 'FarmerForm' },
} as const;
