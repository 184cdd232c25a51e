import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/design-system';
import { useLocationSharing, useSharingProblem } from '@/hooks/use-location-sharing';

/** For use inside a `RowGroup`. */
export function SharingSwitchRow(): ReactElement {
  const { t } = useTranslation();
  const { isOn, setSharing } = useLocationSharing();
  const problem = useSharingProblem();
  return (
    <SwitchRow
      title={t('crew.sharing.title')}
      description={t(problem ? `crew.problems.${problem}.message` : 'crew.sharing.description')}
      isOn={isOn}
      onChange={setSharing}
    />
  );
}
