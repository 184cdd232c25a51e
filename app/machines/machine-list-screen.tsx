import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow } from '@/components/design-system';
import { MACHINE_ICONS } from '@/components/jobs/machine-icons';
import { DEFAULT_DIRECTORY_FILTER, DirectoryView } from '@/components/records/directory-view';
import { useLinks } from '@/hooks/use-app-navigation';
import { useDirectory } from '@/hooks/use-records';
import { joinDetails } from '@/lib/formatter';

export function MachineListScreen(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const [filter, setFilter] = useState(DEFAULT_DIRECTORY_FILTER);
  return (
    <DirectoryView
      collection="machines"
      icon="tractor"
      list={useDirectory('machines', filter)}
      filter={filter}
      onFilterChange={setFilter}
      renderItem={({ id, name, type, plate }) => (
        <RecordRow
          icon={MACHINE_ICONS[type]}
          title={name}
          details={[joinDetails(t(`machines.types.${type}`), plate)]}
          onPress={getLink('MachineForm', { id })}
        />
      )}
      onAdd={getLink('MachineForm')}
    />
  );
}
