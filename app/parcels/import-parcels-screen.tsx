import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LoadingView, MessageView, ScrollScreen } from '@/components/design-system';
import { ImportReview } from '@/components/parcels/import-review';
import { useBoundaryFiles } from '@/hooks/use-boundary-files';
import { usePendingAction } from '@/hooks/use-pending-action';
import type { ImportPlan } from '@/services/files/boundary-import';

export function ImportParcelsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPending: isReading, runAction } = usePendingAction();
  const { pickImportPlan } = useBoundaryFiles();
  const [plan, setPlan] = useState<ImportPlan | null>(null);

  function pickFiles(): void {
    void runAction(async () => setPlan((await pickImportPlan()) ?? plan));
  }

  if (isReading) return <LoadingView />;
  if (plan) return <ImportReview plan={plan} onPickFiles={pickFiles} />;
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
