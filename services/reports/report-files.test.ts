import { COLLECTIONS } from '@windrow/domain';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createCustomer, createDeliveredShipment, recordPayment } from '@/test/support/builders';
import { createInMemoryGroup } from '@/test/support/in-memory-group';
import { openReports } from '@/test/support/report-fixtures';

import { shipmentDetailQuery } from '../database/queries/shipment-queries';
import { buildDataArchive } from './data-archive';
import { buildDeliverySlip } from './delivery-slip';
import { buildReportCsv } from './report-csv';
import { buildReportPdf } from './report-pdf';

let testGroup;
beforeEach(async () => {
  testGroup = await createInMemoryGroup();
});

/** Delivers 10 bales for 1,234.50 to a new customer. */
async function createSale(name, customerFields = {}) {
  const { id } = await createCustomer(testGroup.owner, { name, ...customerFields });
  return createDeliveredShipment(testGroup.owner, { destId: id, qty: 10, unitPrice: '123.45' });
}

it('keeps names as text and negative amounts as numbers in a Turkish CSV', async () => {
  await createSale('Çağrı "Işık"; Oğulları');
  await recordPayment(
    testGroup.owner,
    (await createCustomer(testGroup.owner, { name: '=1+1' })).id,
  );
  const { readReport, context } = await openReports(testGroup, 'tr');

  const { content, fileName } = await buildReportCsv(await readReport('balances'), context);

  expect(fileName).toBe('test-baling-alacaklar-ve-borclar-2026-09-01.csv');
  expect(content.split('\r\n')).toEqual([
    '\ufeffCari;Tür;Devir (TRY);Değişim (TRY);Alacağımız (TRY);Borcumuz (TRY);Bakiye (TRY)',
    "'=1+1;Müşteri;0,00;-500,00;0,00;500,00;-500,00",
    '"Çağrı ""Işık""; Oğulları";Müşteri;0,00;1234,50;1234,50;0,00;1234,50',
    'Net toplam;;0,00;734,50;1234,50;500,00;734,50',
    '',
  ]);
});

it('escapes markup in the names of a PDF', async () => {
  await createSale('<b>Ali</b>');
  const { readReport, context } = await openReports(testGroup);

  const { html } = await buildReportPdf(await readReport('shipments'), context);

  expect(html).toContain('&#60;b&#62;Ali&#60;/b&#62;');
  expect(html).not.toContain('<b>Ali');
});

describe('a statement of 500 entries', () => {
  let statement, context;
  beforeEach(async () => {
    const { id } = await createCustomer(testGroup.owner);
    for (let index = 0; index < 500; index += 1) await recordPayment(testGroup.owner, id);
    const reports = await openReports(testGroup);
    statement = await reports.readStatement('customer', id, {
      startDate: '2026-07-01',
      endDate: '2026-07-31',
    });
    context = reports.context;
  });

  it('prints the group, the period, every entry and one total, with headings on each page', async () => {
    const { html } = await buildReportPdf(statement, context);

    const [letterhead, ...pages] = html.split('<table>');
    expect(letterhead).toMatch(/1 Jul 2026 – 31 Jul 2026.*Test Baling/s);
    expect(pages.length).toBeGreaterThan(10);
    expect(pages.filter((page) => !page.includes('Balance (TRY)'))).toEqual([]);
    expect(html.match(/Payment received/g)).toHaveLength(500);
    expect(html.match(/>Total<.*?250,000\.00 \(Cr\)/g)).toHaveLength(1);
  });

  it.each([
    ['CSV', buildReportCsv],
    ['PDF', buildReportPdf],
  ])('runs timers and reports progress during a %s export', async (_, buildFile) => {
    const onProgress = vi.fn();
    const onTimeout = vi.fn();
    setTimeout(onTimeout, 0);

    await buildFile(statement, context, onProgress);

    expect(onTimeout).toHaveBeenCalled();
    expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

it('prints a delivery slip with its disclaimer and without prices', async () => {
  const { id } = await createSale('Ova');
  const { database, context } = await openReports(testGroup, 'tr');

  const { html } = await database.runRead(async (orm) =>
    buildDeliverySlip(orm, await shipmentDetailQuery.readResult(orm, id), context),
  );

  expect(html).toContain('Bilgi amaçlıdır. Sevk irsaliyesi, e-İrsaliye veya fatura yerine geçmez.');
  expect(html).toMatch(/North field.*Ova.*42 ABC 123.*10 balya/s);
  expect(html).not.toMatch(/₺|123,45|234,50/);
});

describe('the data archive', () => {
  let textByFileName;
  beforeEach(async () => {
    const { id } = await createSale('Çağrı', { taxNo: '0123456789' });
    await testGroup.owner.submitMutation('updateShipment', { id, qty: 9, reason: 'Miscount' });
    const { database, context } = await openReports(testGroup, 'tr');
    const entries = Object.entries(unzipSync((await buildDataArchive(database, context)).content));
    textByFileName = Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
  });

  it('has a file for each collection', () => {
    expect(Object.keys(textByFileName)).toEqual([
      ...COLLECTIONS.map((name) => `${name}.csv`),
      'parcels.geojson',
    ]);
  });

  it('writes the parcels as GeoJSON', () => {
    expect(JSON.parse(textByFileName['parcels.geojson']).features).toMatchObject([
      {
        properties: { name: 'North field', farmer: 'Ali Farmer', status: 'active' },
        geometry: { type: 'Polygon' },
      },
    ]);
  });

  it('writes amounts as numbers', () => {
    expect(textByFileName['ledgerEntries.csv']).toContain('1234,50');
  });

  it('keeps the leading zero of a tax number', () => {
    expect(textByFileName['customers.csv']).toContain('Çağrı;0123 456789');
  });

  it('writes the corrections of a shipment as JSON', () => {
    expect(textByFileName['shipments.csv']).toContain('""reason"":""Miscount""');
  });

  it('omits a column whose arrays are all empty', () => {
    expect(textByFileName['parcels.csv']).not.toContain('mergedFrom');
  });

  it('omits the invite code', async () => {
    const { inviteCode } = await testGroup.database.getGroup();

    expect(textByFileName['groups.csv']).not.toContain(inviteCode);
  });
});
