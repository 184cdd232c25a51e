// Expected figures are derived from the events in `createSampleSeason`.
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createDeliveredShipment,
  createSeason,
  createStack,
  logProduction,
} from '@/test/support/builders';
import { createInMemoryGroup } from '@/test/support/in-memory-group';
import { listCells, openReports } from '@/test/support/report-fixtures';
import { createSampleSeason } from '@/test/support/sample-season';

import { REPORT_DEFINITIONS } from './report-definitions';

let sample, seasonId;
beforeEach(async () => {
  sample = await createSampleSeason();
  seasonId = sample.season.id;
});

async function readReport(name, filter) {
  return (await openReports(sample.testGroup)).readReport(name, filter);
}

async function readCells(name, filter) {
  return listCells(await readReport(name, filter));
}

function moveDelivery({ id }, deliveredAt) {
  return sample
    .getOwnerOn('2026-08-20')
    .submitMutation('updateShipment', { id, deliveredAt, reason: 'Wrong day' });
}

it.each(Object.keys(REPORT_DEFINITIONS))('has no %s rows in a new group', async (name) => {
  const reports = await openReports(await createInMemoryGroup());

  expect(await reports.readReport(name)).toMatchObject({ rows: [], charts: [] });
});

it.each(['stock', 'balances'])('neither applies nor names a season in %s', async (name) => {
  const report = await readReport(name, { seasonId: sample.silageSeason.id });

  expect(report.subject).toBeNull();
  expect(listCells(report)).toEqual(await readCells(name));
});

it('neither applies nor names a date range in summary', async () => {
  const report = await readReport('summary', { seasonId, startDate: '2026-08-01' });

  expect(report.period).toBe('All dates');
  expect(listCells(report)).toEqual(await readCells('summary', { seasonId }));
});

describe('production', () => {
  it('lists merge sources under the merged parcel, with the area worked in each season', async () => {
    expect(await readCells('production')).toEqual([
      ['Big field', 'Ali', 'Round bale · 2025', 'bales', 50, 4000, 12.5],
      ['Big field', 'Ali', 'Round bale · 2026', 'bales', 200, 10_000, 20],
      ['Hill', 'Veli', 'Silage · 2026', 'tonnes', 12.5, 5000, 2.5],
      ['Total', null, 'Round bale · 2025', 'bales', 50, 4000, 12.5],
      ['Total', null, 'Round bale · 2026', 'bales', 200, 10_000, 20],
      ['Total', null, 'Silage · 2026', 'tonnes', 12.5, 5000, 2.5],
    ]);
  });

  it('counts a log made at 00:30 on its local date', async () => {
    const { totals } = await readReport('production', { seasonId, startDate: '2026-07-02' });

    expect(totals).toMatchObject([{ qty: '120.00' }]);
  });

  it('covers all 25 hours of the day on which daylight saving ends', async () => {
    const { owner } = sample.testGroup;
    await owner.submitMutation('updateGroup', { timeZone: 'Europe/London' });
    const qtyByInstant = {
      '2026-10-24T22:59:59.999Z': 1,
      '2026-10-24T23:00:00.000Z': 2,
      '2026-10-25T23:59:59.999Z': 4,
      '2026-10-26T00:00:00.000Z': 8,
    };
    for (const [occurredAt, qty] of Object.entries(qtyByInstant)) {
      await logProduction(owner.overrideOrigin({ occurredAt }), sample.job.id, qty);
    }

    const { totals } = await readReport('production', {
      startDate: '2026-10-25',
      endDate: '2026-10-25',
    });

    expect(totals).toMatchObject([{ qty: '6.00' }]);
  });

  it('keeps the unvoided logs of a cancelled job', async () => {
    await sample.testGroup.owner.submitMutation('cancelJob', { id: sample.job.id });

    expect((await readReport('production', { seasonId })).totals).toMatchObject([
      { qty: '200.00' },
    ]);
  });
});

describe('shipments', () => {
  it('counts corrected deliveries on their delivery date and omits void ones', async () => {
    expect(
      await readCells('shipments', { startDate: '2026-07-01', endDate: '2026-07-31' }),
    ).toEqual([
      ['Dairy', 'Round bale', 'bales', 30, 2, 600],
      ['Ranch', 'Round bale', 'bales', 30, 1, 750],
      ['Ranch', 'Silage', 'tonnes', 12.5, 1, 1250],
      ['Total', 'Round bale', 'bales', 60, 3, 1350],
      ['Total', 'Silage', 'tonnes', 12.5, 1, 1250],
      ['Total of all products', null, null, null, 4, 2600],
    ]);
  });

  it.each([
    ['2026-07-04', '30.00'],
    ['2026-07-05', '20.00'],
  ])('sums deliveries at 23:30 from %s to 5 July as %s', async (startDate, qty) => {
    const { totals } = await readReport('shipments', { startDate, endDate: '2026-07-05' });

    expect(totals).toMatchObject([{ qty }]);
  });

  it('counts a delivery once after deliveredAt changes', async () => {
    await moveDelivery(sample.corrected, '2026-08-10T09:00:00.000Z');

    const july = await readReport('shipments', { seasonId, endDate: '2026-07-31' });
    const august = await readReport('shipments', { seasonId, startDate: '2026-08-01' });

    expect([...july.totals, ...august.totals]).toMatchObject([
      { amount: '600.00' },
      { amount: '750.00' },
    ]);
  });

  it('warns about sales of the product that have no season', async () => {
    const { owner } = sample.testGroup;
    const stack = await createStack(owner, { qty: 100 });
    await createDeliveredShipment(owner, { source: stack });
    const season = await createSeason(owner, { productId: stack.productId });

    expect(await readReport('shipments', { seasonId: season.id })).toMatchObject({
      rows: [],
      warnings: [expect.stringContaining('₺2,000.00')],
    });
  });
});

describe('stock', () => {
  it.each([
    [null, null, [0, 100, 32, 68]],
    ['2026-07-04', '2026-07-31', [100, 0, 30, 70]],
    ['2026-08-01', '2026-08-31', [70, 0, 2, 68]],
  ])('omits void shipments from %s to %s', async (startDate, endDate, quantities) => {
    expect(await readCells('stock', { startDate, endDate })).toEqual([
      ['North stack', 'Main yard', 'Round bale', 'bales', ...quantities],
      ['Total', null, 'Round bale', 'bales', ...quantities],
    ]);
  });

  it('counts a delivery once after deliveredAt changes', async () => {
    await moveDelivery(sample.stackDelivery, '2026-07-06T09:00:00.000Z');

    const [row] = await readCells('stock', { startDate: '2026-07-04' });

    expect(row.slice(-4)).toEqual([0, 100, 32, 68]);
  });
});

it('splits balances on the end date into receivables and payables', async () => {
  expect(await readCells('balances', { startDate: '2026-07-05', endDate: '2026-08-03' })).toEqual([
    ['Ali', 'Farmer', 5000, 0, 5000, 0, 5000],
    ['Dairy', 'Customer', 950, -100, 850, 0, 850],
    ['Ranch', 'Customer', 1250, 750, 2000, 0, 2000],
    ['Veli', 'Farmer', -800, 0, 0, 800, -800],
    ['Net total', null, 6400, 650, 7850, 800, 7050],
  ]);
});

describe('variance', () => {
  it('compares the agreements of merged parcels together and omits a cancelled one', async () => {
    expect(await readCells('variance', { seasonId })).toEqual([
      ['Ali', 'Big field', 'Round bale · 2026', '2 agreements together', 10_000, 10_000, 0, 0],
      ['Veli', 'Hill', 'Round bale · 2026', 'Beyond ±5%', 4500, 5000, 500, 11.1],
      ['Total', null, null, null, 14_500, 15_000, 500, 3.4],
    ]);
  });

  it('does not highlight a total within 5% when one row is beyond it', async () => {
    const { netResult } = await readReport('variance', { seasonId });

    expect(netResult).toMatchObject({
      value: '+3.4%',
      caption: '1 of 2 beyond ±5%',
      tone: 'success',
    });
  });

  it('keeps agreements together when the range covers only one of them', async () => {
    const { rows } = await readReport('variance', { endDate: '2026-06-01' });

    expect(rows).toMatchObject([{ name: 'Ali', contractedM2: '10000', percent: '0.0' }]);
  });
});

describe('summary', () => {
  it('shows the season beside the previous season of its product', async () => {
    expect(await readCells('summary', { seasonId })).toEqual([
      ['Sales', 'TRY', 1350, 750, 600],
      ['Fees from farmers', 'TRY', 5000, 0, 5000],
      ['Crop purchases', 'TRY', 1800, 0, 1800],
      ['Expenses', 'TRY', 700, 200, 500],
      ['Margin', 'TRY', 3850, 550, 3300],
      ['Production', 'bales', 200, 50, 150],
      ['Cost per bale', 'TRY', 12.5, 4, 8.5],
    ]);
  });

  it('warns about expenses that have no season', async () => {
    expect((await readReport('summary', { seasonId })).warnings).toEqual([
      expect.stringContaining('₺90.00'),
    ]);
  });

  it('includes expenses without a season and no quantity for all seasons', async () => {
    expect(await readCells('summary')).toEqual([
      ['Sales', 'TRY', 3350],
      ['Fees from farmers', 'TRY', 5000],
      ['Crop purchases', 'TRY', 1800],
      ['Expenses', 'TRY', 990],
      ['Margin', 'TRY', 5560],
    ]);
  });
});

describe('output', () => {
  it('omits the chart of a product with one operator', async () => {
    expect((await readReport('operators')).charts).toMatchObject([
      { title: 'Highest production · Round bale' },
    ]);
  });

  it('sums the logs of each operator by product', async () => {
    expect(await readCells('operators')).toEqual([
      ['Olivia Owner', 'Round bale', 'bales', 130, 2],
      ['Olivia Owner', 'Silage', 'tonnes', 12.5, 1],
      ['Test operator', 'Round bale', 'bales', 120, 1],
      ['Total', 'Round bale', 'bales', 250, 3],
      ['Total', 'Silage', 'tonnes', 12.5, 1],
    ]);
  });

  it('lists logs without a machine in a row of their own', async () => {
    expect(await readCells('machines', { seasonId })).toEqual([
      ['Baler 1', 'Round bale', 'bales', 120, 1],
      ['No machine recorded', 'Round bale', 'bales', 80, 1],
      ['Total', 'Round bale', 'bales', 200, 2],
    ]);
  });
});
