import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LoadingView, MessageView, ScrollScreen } from '@/components/design-system';
import { ImportReview } from '@/components/parcels/import-review';
import { useBoundaryFiles, type PickedImport } from '@/hooks/use-boundary-files';
import { usePendingAction } from '@/hooks/use-pending-action';

export function ImportParcelsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPending: isReading, runAction } = usePendingAction();
  const { pickImport } = useBoundaryFiles();
  const [pickedImport, setPickedImport] = useState<PickedImport | null>(null);

  function pickFiles(): void {
    void runAction(async () => setPickedImport((await pickImport()) ?? pickedImport));
  }

  if (isReading) return <LoadingView />;
  if (pickedImport) return <ImportReview {...pickedImport} onPickFiles={pickFiles} />;
  return (
    <ScrollScreen
      footer={
        <Button
          size="large"
          icon="folder-open-outline"
          label={t('parcels.import.pick')}
          onPress={pickFiles}
        />
      }
    >
      <MessageView
        icon="documents-outline"
        title={t('parcels.import.introTitle')}
        message={t('parcels.import.intro')}
      />
    </ScrollScreen>
  );
}
