import { describe, expect, it } from 'vitest';

import { PERMISSIONS } from '../records/enums';
import { getReadAccessKey, redactRecord, requireWritableFields } from './redaction';

const OWNER = { id: 'member', role: 'owner', permissions: [] };

function buildManager(excludedPermission?) {
  return {
    id: 'member',
    role: 'manager',
    permissions: PERMISSIONS.filter((permission) => permission !== excludedPermission),
  };
}

describe.each([
  ['shipments', 'unitPrice', 'view_finance'],
  ['agreements', 'pricePerM2', 'view_finance'],
  ['agreements', 'amount', 'view_finance'],
  ['agreements', 'notes', 'view_finance'],
  ['customers', 'taxNo', 'view_finance'],
  ['customers', 'phone', 'view_contacts'],
  ['farmers', 'phone', 'view_contacts'],
  ['farmers', 'notes', 'view_contacts'],
])('%s.%s, which needs %s', (collection, field, permission) => {
  const record = Object.freeze({
    id: 'record',
    [field]: '20',
    fieldEdits: Object.freeze({ [field]: { version: 2 } }),
  });

  it('is absent from the record and its fieldEdits without the permission', () => {
    expect(redactRecord(collection, record, buildManager(permission))).toStrictEqual({
      id: 'record',
      fieldEdits: {},
    });
  });

  it('is readable by an operator with the permission', () => {
    expect(
      redactRecord(collection, record, { role: 'operator', permissions: [permission] }),
    ).toEqual(record);
  });

  it('cannot be cleared without the permission', () => {
    expect(() =>
      requireWritableFields(buildManager(permission), collection, { [field]: null }),
    ).toThrow(permission);
  });
});

describe('redactRecord', () => {
  it.each(['ledgerEntries', 'expenses'])(
    'returns null for %s without view_finance',
    (collection) => {
      expect(
        redactRecord(collection, { amount: '20.00' }, buildManager('view_finance')),
      ).toBeNull();
    },
  );

  it.each([
    ['shipment', undefined],
    ['adjustment', 'Rain damage'],
  ])('without view_finance, returns the note of a %s movement as %s', (refType, expected) => {
    const movement = { refType, note: 'Rain damage' };

    expect(redactRecord('stockMovements', movement, buildManager('view_finance')).note).toBe(
      expected,
    );
  });

  it('returns inviteCode only to the owner', () => {
    const group = { inviteCode: 'ABC234' };

    expect(redactRecord('groups', group, OWNER)).toEqual(group);
    expect(redactRecord('groups', group, buildManager())).not.toHaveProperty('inviteCode');
  });

  it('returns a notification only to its recipient', () => {
    expect(redactRecord('notifications', { memberId: OWNER.id }, OWNER)).not.toBeNull();
    expect(redactRecord('notifications', { memberId: 'other' }, OWNER)).toBeNull();
  });
});

describe('getReadAccessKey', () => {
  it('changes only with view_finance and view_contacts among the permissions', () => {
    const isKeyChangedWithout = (permission) =>
      getReadAccessKey(buildManager(permission)) !== getReadAccessKey(buildManager());

    expect(PERMISSIONS.filter(isKeyChangedWithout)).toEqual(['view_finance', 'view_contacts']);
  });

  it('changes with ownership', () => {
    expect(getReadAccessKey(OWNER)).not.toBe(getReadAccessKey(buildManager()));
  });
});
