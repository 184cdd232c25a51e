export const TEST_PASSWORD = 'windrow-demo';

export const TEST_LOGINS = {
  owner: { email: 'owner@windrow.test', displayName: 'Hasan Yılmaz' },
  manager: { email: 'manager@windrow.test', displayName: 'Elif Kaya' },
  operator: { email: 'operator@windrow.test', displayName: 'Murat Demir' },
} as const;
