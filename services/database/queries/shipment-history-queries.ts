import type { Instant, Money } from '@windrow/domain';
import { eq } from 'drizzle-orm';

import type { LocalQuery } from '../local-query';
import { customers, ledgerEntries, stacks, stockMovements } from '../schema';

/** A ledger entry or a stock movement that a shipment caused. */
export type ShipmentPosting = {
  id: string;
  at: Instant;
  createdBy: string;
  note?: string | null;
  /** The name of the customer or stack. */
  targetName: string;
} & ({ amount: Money } | { qtyDelta: number });

/** A shipment's postings, newest first. */
export const shipmentHistoryQuery: LocalQuery<string, ShipmentPosting[]> = {
  name: 'shipmentHistory',
  tables: ['ledgerEntries', 'customers', 'stockMovements', 'stacks'],
  async readResult(orm, shipmentId) {
    const entryRows = await orm
      .select({ entry: ledgerEntries.data, targetName: customers.name })
      .from(ledgerEntries)
      .innerJoin(customers, eq(customers.id, ledgerEntries.partyId))
      .where(eq(ledgerEntries.refId, shipmentId));
    const movementRows = await orm
      .select({ movement: stockMovements.data, targetName: stacks.name })
      .from(stockMovements)
      .innerJoin(stacks, eq(stacks.id, stockMovements.stackId))
      .where(eq(stockMovements.refId, shipmentId));
    return [
      ...entryRows.map(({ entry, targetName }) => ({ ...entry, at: entry.createdAt, targetName })),
      ...movementRows.map(({ movement, targetName }) => ({ ...movement, targetName })),
    ].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  },
};
