import type { UseQueryResult } from '@tanstack/react-query';
import type { PartyType } from '@windrow/domain';

import {
  accountSummaryQuery,
  chequeListQuery,
  type AccountSummary,
  type ChequeItem,
  type ChequeStatus,
} from '@/services/database/queries/account-queries';
import {
  ledgerEntryQuery,
  ledgerQuery,
  partyListQuery,
  partyQuery,
  type LedgerEntryDetail,
  type LedgerItem,
  type Party,
  type PartyKey,
} from '@/services/database/queries/ledger-queries';
import type { DirectoryFilter } from '@/services/database/queries/record-queries';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';
import { useToday } from './use-today';

export function usePartyList(partyType: PartyType, filter: DirectoryFilter): LocalList<Party> {
  return useLocalList(partyListQuery, { ...filter, partyType });
}

export function useParty({ partyType, partyId }: PartyKey): UseQueryResult<Party | null> {
  return useLocalQuery(partyQuery, { partyType, partyId });
}

export function useLedger(partyKey: PartyKey): LocalList<LedgerItem> {
  return useLocalList(ledgerQuery, partyKey);
}

export function useLedgerEntry(id: string): UseQueryResult<LedgerEntryDetail | null> {
  return useLocalQuery(ledgerEntryQuery, id);
}

export function useAccountSummary(): UseQueryResult<AccountSummary> {
  return useLocalQuery(accountSummaryQuery, useToday());
}

export function useChequeList(status: ChequeStatus): LocalList<ChequeItem> {
  return useLocalList(chequeListQuery, { status, today: useToday() });
}
