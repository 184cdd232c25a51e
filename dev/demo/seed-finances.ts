import { PAYMENT_METHODS, type ExpenseCategory, type LedgerEntry } from '@windrow/domain';
import Big from 'big.js';
import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import {
  CREW,
  CROPS,
  CUSTOMERS,
  FARMERS,
  MACHINES,
  type DemoCrop,
  type DemoMachine,
} from './demo-catalog';
import type { DemoGroup } from './demo-group';
import { getLocalDate, getWorkdayStart, PREVIOUS_SEASON, type DemoSeason } from './demo-seasons';
import { getNoise } from './noise';

const CHEQUE_TERM_DAYS = 45;
const EXPENSE_INTERVAL_DAYS = 3;

/** In the two weeks before `day`, each party settles `balanceRatio` of its balance. */
const INSTALMENTS = [
  { day: PREVIOUS_SEASON.startDay + 45, balanceRatio: 0.4 },
  { day: PREVIOUS_SEASON.startDay + 90, balanceRatio: 0.6 },
  { day: PREVIOUS_SEASON.endDay + 14, balanceRatio: 1 },
  { day: -30, balanceRatio: 0.4 },
  { day: -1, balanceRatio: 0.5 },
];

const EXPENSES: [ExpenseCategory, note: string, amount: number, DemoCrop, DemoMachine?][] = [
  ['fuel', 'Mazot', 32_000, CROPS.silage, MACHINES.harvester],
  ['twine_and_film', 'Balya filesi', 11_000, CROPS.hay, MACHINES.roundBaler],
  ['wages', 'Yevmiyeler', 45_000, CROPS.silage],
  ['fuel', 'Mazot', 18_000, CROPS.hay, MACHINES.tractor],
  ['repairs', 'Düğüm atıcı bakımı', 7_500, CROPS.straw, MACHINES.squareBaler],
  ['haulage', 'Hamaliye', 9_000, CROPS.straw, MACHINES.truck],
  ['wages', 'Yevmiyeler', 30_000, CROPS.hay],
  ['other', 'Kantar ve yemek', 4_000, CROPS.silage],
];

export function queueExpenses(group: DemoGroup, season: DemoSeason): void {
  const dayCount = Math.min(season.endDay, -1) - season.startDay;
  for (let index = 0; index * EXPENSE_INTERVAL_DAYS <= dayCount; index++) {
    const [category, note, amount, crop, machine] = EXPENSES[index % EXPENSES.length];
    const time = getWorkdayStart(season.startDay + index * EXPENSE_INTERVAL_DAYS);
    const amountRatio = season.priceRatio * (1 + 0.25 * getNoise(index));
    group.queueMutation(CREW.manager, time, 'createExpense', {
      id: randomUUID(),
      category,
      note,
      date: getLocalDate(time),
      amount: new Big(amount).times(amountRatio).round(-1).toFixed(2),
      seasonId: season.idByProductId[crop.product.id],
      machineId: machine?.id,
    });
  }
}

/** Queues each party's instalments on `charges`. */
export function queuePayments(group: DemoGroup, charges: LedgerEntry[]): void {
  for (const [partyIndex, { id: partyId }] of [...CUSTOMERS, ...FARMERS].entries()) {
    const partyCharges = charges.filter((charge) => charge.partyId === partyId);
    let settledAmount = new Big(0);
    for (const [index, { day, balanceRatio }] of INSTALMENTS.entries()) {
      const time = getWorkdayStart(day - partyIndex);
      const date = getLocalDate(time);
      const balance = partyCharges
        .filter((charge) => charge.date <= date)
        .reduce((sum, charge) => sum.plus(charge.amount), settledAmount.neg());
      const amount = balanceRatio === 1 ? balance : balance.times(balanceRatio).round(-3);
      if (amount.eq(0)) continue;
      settledAmount = settledAmount.plus(amount);

      const method = PAYMENT_METHODS[(partyIndex + index) % PAYMENT_METHODS.length];
      const cheque = method === 'cheque' && {
        chequeNo: String(4_820_100 + partyIndex * 1_370 + index),
        dueDate: getLocalDate(addDays(time, CHEQUE_TERM_DAYS)),
      };
      const payment = {
        id: randomUUID(),
        amount: amount.abs().toFixed(2),
        date,
        method,
        ...cheque,
      };
      if (amount.gt(0)) {
        const [{ partyType }] = partyCharges;
        group.queueMutation(CREW.owner, time, 'recordPayment', { ...payment, partyType, partyId });
      } else {
        group.queueMutation(CREW.owner, time, 'recordFarmerPayment', {
          ...payment,
          farmerId: partyId,
        });
      }
    }
  }
}
