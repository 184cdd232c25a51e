export const PARTY_ROUTE_NAMES = {
  customer: { detail: 'CustomerDetail', form: 'CustomerForm' },
  farmer: { detail: 'FarmerDetail', form: 'FarmerForm' },
} as const;

export const PARTY_ICONS = { customer: 'storefront-outline', farmer: 'person-outline' } as const;
