import type { ReactElement } from 'react';

import { DetailHeading } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import type { Party } from '@/services/database/queries/ledger-queries';

/** Identifies the account that a form posts to. */
export function PartyHeading({ party }: { party: Party }): ReactElement {
  return (
    <DetailHeading title={party.name} subtitle={useFormatter().formatBalance(party.balance)} />
  );
}
