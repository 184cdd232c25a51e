import { describe, expect, it } from 'vitest';

import { REGISTRY_POLYGON, REGISTRY_REF, startRegistryMock } from '@/test/support/registry-mock';
import { createTestHttpClient } from '@/test/support/http-client';
import { startProductionServer } from '@/test/support/server-state';
import { createTestGroup } from '@/test/support/test-group';

async function requestParcel(overrides = {}, apiUrl?: string) {
  const { owner } = await createTestGroup({}, createTestHttpClient(apiUrl));
  const query = new URLSearchParams({ ...REGISTRY_REF, ...overrides });
  return owner.sendRequest('GET', `/registry/parcel?${query}`);
}

describe('GET /registry/parcel', () => {
  it("returns the gateway's polygon", async () => {
    expect((await requestParcel()).data).toEqual(REGISTRY_POLYGON);
  });

  it('is 404 with a reason for an unknown parcel', async () => {
    expect(await requestParcel({ parcelNo: '999' })).toMatchObject({
      status: 404,
      data: { code: 'not_found', reason: 'not_found' },
    });
  });

  it('names a blank field', async () => {
    expect((await requestParcel({ district: ' ' })).data.fieldErrors).toEqual({
      district: 'required',
    });
  });

  it('queries the registry at REGISTRY_URL', async () => {
    const { url, requestedPaths } = await startRegistryMock();

    const response = await requestParcel(
      {},
      await startProductionServer({ REGISTRY_URL: `${url}/` }),
    );

    expect(response.data).toEqual(REGISTRY_POLYGON);
    expect(requestedPaths).toHaveLength(4);
  });

  it('is disabled without REGISTRY_URL', async () => {
    expect(await requestParcel({}, await startProductionServer())).toMatchObject({
      status: 404,
      data: { reason: 'disabled' },
    });
  });
});
