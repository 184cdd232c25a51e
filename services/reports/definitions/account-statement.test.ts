import { beforeEach, expect, it } from 'vitest';

import { listCells, openReports } from '@/test/support/report-fixtures';
import { createSampleSeason } from '@/test/support/sample-season';

let sample, reports;
beforeEach(async () => {
  sample = await createSampleSeason();
  reports = await openReports(sample.testGroup);
});

/** Returns the date, entry, debit, credit and balance of each line. */
function listLines(statement) {
  return listCells(statement).map((cells) => [cells[0], cells[2], ...cells.slice(-3)]);
}

it('brings the balance forward and lists amendments on their own dates', async () => {
  const filter = { startDate: '2026-07-10', endDate: '2026-08-03' };

  expect(listLines(await reports.readStatement('customer', sample.ranch.id, filter))).toEqual([
    ['2026-07-10', 'Brought forward', null, null, 1250],
    ['2026-07-10', 'Delivery · Corrected', 1000, null, 2250],
    ['2026-07-11', 'Delivery · Reversed', 375, null, 2625],
    ['2026-08-02', 'Delivery · Correction', null, 250, 2375],
    ['2026-08-03', 'Delivery · Reversal', null, 375, 2000],
    [null, 'Total', 1375, 625, 2000],
  ]);
});

it('states the current pricing of a corrected delivery on its correction', async () => {
  const filter = { startDate: '2026-08-02', endDate: '2026-08-02' };

  const statement = await reports.readStatement('customer', sample.ranch.id, filter);

  expect(listCells(statement)[1][3]).toBe(
    'Round bale · Now 30 bales × ₺25.00 · 42 ABC 123 · Miscounted',
  );
});

it('states no pricing for a delivery that moved to another customer', async () => {
  await sample.getOwnerOn('2026-08-20').submitMutation('updateShipment', {
    id: sample.corrected.id,
    destType: 'customer',
    destId: sample.dairy.id,
    reason: 'Wrong customer',
  });
  const { readStatement } = await openReports(sample.testGroup);

  const statement = await readStatement('customer', sample.ranch.id, { startDate: '2026-08-20' });

  expect(listCells(statement)[1][3]).toBe('Round bale · 42 ABC 123 · Wrong customer');
});

it('credits a crop purchase and debits a payment to the farmer', async () => {
  const statement = await reports.readStatement('farmer', sample.veli.id, {
    startDate: '2026-06-02',
  });

  expect(listCells(statement).slice(1)).toEqual([
    ['2026-06-05', null, 'Agreement', '4,500\u00a0m² × ₺0.40', null, null, 1800, -1800],
    ['2026-06-06', null, 'Payment made', 'Cash', null, 1000, null, -800],
    [null, null, 'Total', null, null, 1000, 1800, -800],
  ]);
});

it('brings no balance forward without a start date', async () => {
  const [firstLine] = listLines(await reports.readStatement('customer', sample.dairy.id));

  expect(firstLine).toEqual(['2025-07-01', 'Delivery', 750, null, 750]);
});

it('keeps the balance of a range without entries', async () => {
  const filter = { startDate: '2026-01-01', endDate: '2026-01-31' };

  expect(listLines(await reports.readStatement('customer', sample.dairy.id, filter))).toEqual([
    ['2026-01-01', 'Brought forward', null, null, 750],
    [null, 'Total', 0, 0, 750],
  ]);
});
