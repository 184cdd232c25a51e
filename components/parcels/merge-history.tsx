import type { Parcel } from '@windrow/domain';
import type { ReactElement } from 'react';

import { RecordRow, Section } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Links to the sources or the successor of a merge. It is not rendered without `parcels`. */
export function MergeHistory({
  title,
  parcels,
}: {
  title: string;
  parcels: Parcel[];
}): ReactElement | null {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  if (parcels.length === 0) return null;
  return (
    <Section title={title}>
      {parcels.map(({ id, name, areaM2 }) => (
        <RecordRow
          key={id}
          icon="git-merge-outline"
          title={name}
          details={[formatter.formatArea(areaM2)]}
          onPress={() => navigation.push('ParcelDetail', { id })}
        />
      ))}
    </Section>
  );
}
