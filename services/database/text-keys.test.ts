import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { openMemoryConnection } from '@/test/support/memory-sqlite';

import { LocalDatabase } from './local-database';
import { buildSearchCondition, getSearchKey, getSortKey } from './text-keys';

describe('getSortKey', () => {
  it.each([
    [['Cuma', 'Çağrı', 'Deniz', 'Oya', 'Ömer', 'Suat', 'Şahin', 'Uzun', 'Ümit', 'Veli']],
    [['Hüseyin', 'Irmak', 'Işık', 'İbrahim', 'İsmail', 'Jale']],
    [['adam', 'Henry', 'Ian', 'Ivy', 'jack']],
    [['Field 2', 'Field 10', 'Field 100']],
  ])('orders %j', (names) => {
    const keys = names.map(getSortKey);

    expect(keys.toSorted()).toEqual(keys);
  });

  it('gives composed and decomposed letters the same key', () => {
    expect(getSortKey('İlkçağ'.normalize('NFD'))).toBe(getSortKey('İlkçağ'));
  });
});

describe('buildSearchCondition on getSearchKey', () => {
  const registryRef = { neighbourhood: 'Yeniköy', block: '101', parcelNo: '7' };

  it.each([
    ['şa', { name: 'Şahin' }, 1],
    ['ISIK cagri', { name: 'Çağrı Işık' }, 1],
    ['yenikoy 101/7', { name: 'North field', registryRef }, 1],
    ['42 abc', { name: 'Truck', plate: '42 ABC 123' }, 1],
    ['north yard', { name: 'North field' }, 0],
    ['%', { name: 'North field' }, 0],
  ])('evaluates %j against %j as %i', async (searchText, record, expected) => {
    const database = await LocalDatabase.open(await openMemoryConnection());
    const condition = buildSearchCondition(searchText, sql`${getSearchKey(record)}`);

    expect(await database.runRead((orm) => orm.values(sql`SELECT ${condition}`))).toEqual([
      [expected],
    ]);
  });
});
