import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LoadingView, MessageView, ScrollScreen } from '@/components/design-system';
import { ImportReview } from '@/components/parcels/import-review';
import { useAction } from '@/hooks/use-action';
import { useBoundaryFiles } from '@/hooks/use-boundary-files';
import type { ImportPlan } from '@/services/files/boundary-import';

export function ImportParcelsScreen(): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const { pickImportPlan } = useBoundaryFiles();
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function pickFiles(): Promise<void> {
    setIsReading(true);
    await runAction(async () => setPlan((await pickImportPlan()) ?? plan));
    setIsReading(false);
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
