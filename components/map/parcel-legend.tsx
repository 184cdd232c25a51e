import type { ParcelJobState } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Typography } from '@/components/design-system';

import { JobStateSymbol } from './job-state-symbol';

const LEGEND_STATES: ParcelJobState[] = ['none', 'planned', 'in_progress', 'done'];

export function ParcelLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isSpread isWrapping>
      {LEGEND_STATES.map((state) => (
        <Row key={state} gap="xs">
          <JobStateSymbol state={state} />
          <Typography variant="caption" tone="muted">
            {t(`jobs.states.${state}`)}
          </Typography>
        </Row>
      ))}
    </Row>
  );
}
