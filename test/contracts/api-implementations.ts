import { createFakeApiClient } from '../fakes/fake-api';
import { createTestHttpClient } from '../support/http-client';

export const API_IMPLEMENTATIONS = [
  { name: 'fake API', createHttpClient: createFakeApiClient },
  { name: 'server', createHttpClient: createTestHttpClient },
];
