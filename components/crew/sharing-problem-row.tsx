import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordRow } from '@/components/design-system';
import { useRuntime } from '@/contexts/services-context';
import { useAction } from '@/hooks/use-action';
import { useSharingProblem } from '@/hooks/use-location-sharing';
import { useLocationAccessRequest } from '@/hooks/use-own-position';

/** Shows why location sharing fails. A press requests access, opens Settings or restarts tracking. */
export function SharingProblemRow(): ReactElement | null {
  const { t } = useTranslation();
  const { locationSharing, services } = useRuntime();
  const runAction = useAction();
  const requestAccess = useLocationAccessRequest();
  const problem = useSharingProblem();
  if (!problem) return null;

  async function resolveProblem(): Promise<void> {
    if (problem === 'undetermined') await requestAccess('sharing');
    else if (problem !== 'failed') await services.openSettings();
    await locationSharing.updateTracking();
  }

  return (
    <RecordRow
      icon="location-outline"
      tone="warning"
      title={t(`crew.problems.${problem}.title`)}
      details={[t(`crew.problems.${problem}.message`)]}
      onPress={() => void runAction(resolveProblem)}
    />
  );
}
