import type { AreaVariance } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, StatusBadge, Typography } from '@/components/design-system';
import { useFormatter } from '@/contexts/session-context';

export function VarianceBadge({ variance }: { variance: AreaVariance }): ReactElement {
  const label = useFormatter().formatSignedPercent(variance.percent);
  return variance.isBeyondTolerance ? (
    <StatusBadge tone="warning" icon="warning" label={label} />
  ) : (
    <StatusBadge tone="neutral" label={label} />
  );
}

/** Contracted area against marked area. */
export function VarianceSummary({ variance }: { variance: AreaVariance }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Column gap="xs">
      {(['contractedM2', 'markedM2'] as const).map((field) => (
        <Row key={field} isSpread>
          <Typography variant="small" tone="muted">
            {t(`agreements.${field}`)}
          </Typography>
          <Typography variant="smallStrong">{formatter.formatArea(variance[field])}</Typography>
        </Row>
      ))}
      <Row isSpread>
        <Typography variant="small" tone="muted">
          {t('agreements.variance')}
        </Typography>
        <VarianceBadge variance={variance} />
      </Row>
      {variance.agreementIds.length > 1 && (
        <Typography variant="caption" tone="muted">
          {t('agreements.comparedTogether', { agreementCount: variance.agreementIds.length })}
        </Typography>
      )}
    </Column>
  );
}
