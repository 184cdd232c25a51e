import type { UseQueryResult } from '@tanstack/react-query';
import type { PartyType } from '@windrow/domain';

import {
  ledgerQuery,
  partyListQuery,
  partyQuery,
  type LedgerItem,
  type Party,
  type PartyKey,
} from '@/services/database/queries/ledger-queries';
import type { DirectoryFilter } from '@/services/database/queries/record-queries';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';

export function usePartyList(partyType: PartyType, filter: DirectoryFilter): LocalList<Party> {
  return useLocalList(partyListQuery, { ...filter, partyType });
}

export function useParty({ partyType, partyId }: PartyKey): UseQueryResult<Party | null> {
  return useLocalQuery(partyQuery, { partyType, partyId });
}

export function useLedger(partyKey: PartyKey): LocalList<LedgerItem> {
  return useLocalList(ledgerQuery, partyKey);
}
