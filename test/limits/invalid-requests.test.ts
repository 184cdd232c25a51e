import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPositionReport, sendPublicRequest } from '../support/api-requests';
import { createFarmer } from '../support/builders';
import { REGISTRY_REF } from '../support/registry-mock';
import { buildCredentials, createTestGroup, createTestUser } from '../support/test-group';
import { createCorruptionArbitrary } from './invalid-values';

const { paths } = (await sendPublicRequest('GET', '/openapi.json')).data;
const ROUTES = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => [method.toUpperCase(), path, operation]),
);

/** Returns a caller and a valid value for each parameter or body field name of any route. */
async function arrangeValidValues(pathTemplate: string) {
  const { group, owner, addMember } = await createTestGroup();
  await owner.submitMutation('updateProfile', { sharingLocation: true });
  const { member } = /memberId|owner/.test(pathTemplate) ? await addMember('manager') : owner;
  const caller = ['/groups', '/groups/join'].includes(pathTemplate)
    ? await createTestUser()
    : owner;
  const values = {
    ...buildCredentials(),
    ...buildPositionReport(),
    ...REGISTRY_REF,
    groupId: group.id,
    memberId: member.id,
    collection: 'farmers',
    recordId: (await createFarmer(owner)).id,
    name: 'updateProfile',
    displayName: 'Ece',
    inviteCode: group.inviteCode,
    currentPassword: caller.credentials.password,
    refreshToken: 'token',
    deviceToken: 'token',
    code: '12345678',
    ...(pathTemplate === '/sync' && { cursor: { version: 0, accessScope: '' }, mutations: [] }),
  };
  return { caller, values };
}

/** Percent-encodes bytes, because `encodeURIComponent` throws for an unpaired surrogate. */
function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return Buffer.from(text).toString('hex').replace(/../g, '%$&');
}

/** Generates requests in which one of the path parameters, the query and the body is corrupt. */
function createRequestArbitrary({ parameters = [], requestBody }, values) {
  const listParameterNames = (location) =>
    parameters.filter((item) => item.in === location).map(({ name }) => name);
  const [bodyContent] = Object.values(requestBody?.content ?? {});
  const namesByPart = Object.entries({
    path: listParameterNames('path'),
    query: listParameterNames('query'),
    body: Object.keys(bodyContent?.schema.properties ?? {}),
  });
  const validRequest = Object.fromEntries(
    namesByPart.map(([part, names]) => [
      part,
      Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name))),
    ]),
  );
  return fc.oneof(
    ...namesByPart.map(([part, names]) => ({
      weight: 1 + 4 * names.length,
      arbitrary: createCorruptionArbitrary(validRequest[part], names).map((value) => ({
        ...validRequest,
        [part]: value,
      })),
    })),
  );
}

describe('invalid input', () => {
  it.each(ROUTES)('to %s %s causes no server error', async (method, pathTemplate, operation) => {
    const { caller, values } = await arrangeValidValues(pathTemplate);

    async function assertHandled({ path, query, body }) {
      const url = pathTemplate.replace(/{(\w+)}/g, (_match, name) => encodeUrlValue(path?.[name]));
      const queryPairs = Object.entries(typeof query === 'object' ? { ...query } : { query }).map(
        (pair) => pair.map(encodeUrlValue).join('='),
      );
      const { status } = await sendPublicRequest(
        method,
        `${url}?${queryPairs.join('&')}`,
        Buffer.from(JSON.stringify(body) ?? ''),
        {
          headers: {
            Authorization: `Bearer ${caller.tokens.accessToken}`,
            'Content-Type': 'application/json',
          },
        },
      );
      expect(status).toBeLessThan(500);
    }

    await fc.assert(fc.asyncProperty(createRequestArbitrary(operation, values), assertHandled), {
      numRuns: 60,
      endOnFailure: true,
    });
  });
});
