import { useState, type ReactElement } from 'react';

import { ParcelRow } from '@/components/parcels/parcel-row';
import { DEFAULT_DIRECTORY_FILTER, DirectoryView } from '@/components/records/directory-view';
import { useLinks } from '@/hooks/use-app-navigation';
import { useParcelList } from '@/hooks/use-parcels';

export function ParcelListScreen(): ReactElement {
  const getLink = useLinks();
  const [filter, setFilter] = useState(DEFAULT_DIRECTORY_FILTER);
  return (
    <DirectoryView
      collection="parcels"
      icon="vector-polygon"
      list={useParcelList(filter)}
      filter={filter}
      onFilterChange={setFilter}
      renderItem={(parcel) => <ParcelRow parcel={parcel} />}
      onAdd={getLink('ParcelForm')}
    />
  );
}
