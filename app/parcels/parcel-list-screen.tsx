import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/design-system';
import { HeaderAction } from '@/components/navigation/header-action';
import { ExportSheet } from '@/components/parcels/export-sheet';
import { ParcelRow } from '@/components/parcels/parcel-row';
import { DEFAULT_DIRECTORY_FILTER, DirectoryView } from '@/components/records/directory-view';
import { useLinks } from '@/hooks/use-app-navigation';
import { useParcelList } from '@/hooks/use-parcels';

export function ParcelListScreen(): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const [filter, setFilter] = useState(DEFAULT_DIRECTORY_FILTER);
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <HeaderAction label={t('jobs.plan.title')} onPress={getLink('PlanJobs')} />
      <DirectoryView
        collection="parcels"
        icon="vector-polygon"
        list={useParcelList(filter)}
        filter={filter}
        onFilterChange={setFilter}
        renderItem={(parcel) => <ParcelRow parcel={parcel} />}
        onAdd={getLink('ParcelForm')}
        header={
          <Row>
            <Button
              isFlexible
              size="small"
              kind="outline"
              icon="download-outline"
              label={t('parcels.import.action')}
              onPress={getLink('ImportParcels')}
            />
            <Button
              isFlexible
              size="small"
              kind="outline"
              icon="share-outline"
              label={t('parcels.export.action')}
              onPress={() => setIsExporting(true)}
            />
          </Row>
        }
      />
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}
