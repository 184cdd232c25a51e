import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, MenuRow, Notice, QueryView, RowGroup } from '@/components/design-system';
import { useAction } from '@/hooks/use-action';
import { useBoundaryFiles } from '@/hooks/use-boundary-files';
import { useExportedParcels } from '@/hooks/use-parcels';

export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const { exportParcels } = useBoundaryFiles();
  return (
    <BottomSheet
      title={t('parcels.export.title')}
      subtitle={t('parcels.export.hint')}
      onClose={onClose}
    >
      <QueryView result={useExportedParcels()}>
        {(parcels) =>
          parcels.length === 0 ? (
            <Notice tone="brand" text={t('records.empty.parcels')} />
          ) : (
            <RowGroup>
              {(['kml', 'geojson'] as const).map((format) => (
                <MenuRow
                  key={format}
                  icon="share-outline"
                  title={t(`parcels.export.formats.${format}`)}
                  details={[t(`parcels.export.formatHints.${format}`)]}
                  // iOS presents the share sheet from this modal, which must stay open until it ends.
                  onPress={() => runAction(() => exportParcels(parcels, format).finally(onClose))}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
