import { isShipmentVoid } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  ProgressTrack,
  Row,
  ScreenFooter,
  Typography,
} from '@/components/design-system';
import { useServices } from '@/contexts/services-context';
import { useMembership, useSession } from '@/contexts/session-context';
import { useFileExport, useReportContext } from '@/hooks/use-reports';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';
import type { ProgressListener } from '@/services/reports/chunks';
import { buildDataArchive } from '@/services/reports/data-archive';
import { buildDeliverySlip } from '@/services/reports/delivery-slip';
import { buildReportCsv } from '@/services/reports/report-csv';
import { buildReportPdf } from '@/services/reports/report-pdf';
import type { Report } from '@/services/reports/report-types';

function ExportProgress({ progress }: { progress: number | null }): ReactElement | null {
  const { t } = useTranslation();
  if (progress === null) return null;
  return (
    <Column gap="xs">
      <Typography variant="caption" tone="muted" aria-live="polite">
        {t('reports.preparing')}
      </Typography>
      <ProgressTrack fraction={progress} label={t('reports.preparing')} />
    </Column>
  );
}

/** `isStale` is true while `report` belongs to the previous filter. */
export function ReportExportFooter({
  report,
  isStale,
}: {
  report: Report;
  isStale: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const context = useReportContext();
  const { progress, runExport } = useFileExport();
  const isDisabled = isStale || progress !== null;
  const shareCsv = async (onProgress: ProgressListener): Promise<void> =>
    files.shareFile(await buildReportCsv(report, context, onProgress));
  const sharePdf = async (onProgress: ProgressListener): Promise<void> =>
    files.sharePdf(await buildReportPdf(report, context, onProgress));
  return (
    <ScreenFooter>
      <ExportProgress progress={progress} />
      <Row>
        <Button
          isFlexible
          kind="outline"
          icon="grid-outline"
          label={t('reports.shareCsv')}
          isDisabled={isDisabled}
          onPress={() => runExport(shareCsv)}
        />
        <Button
          isFlexible
          icon="share-outline"
          label={t('reports.sharePdf')}
          isDisabled={isDisabled}
          onPress={() => runExport(sharePdf)}
        />
      </Row>
    </ScreenFooter>
  );
}

/** It is rendered for the owner only. */
export function DataExportCard(): ReactElement | null {
  const { t } = useTranslation();
  const { files } = useServices();
  const { database } = useSession();
  const { member } = useMembership();
  const context = useReportContext();
  const { progress, runExport } = useFileExport();
  if (member.role !== 'owner') return null;

  const shareArchive = async (onProgress: ProgressListener): Promise<void> =>
    files.shareFile(await buildDataArchive(database, context, onProgress));
  return (
    <Card>
      <Column gap="xs">
        <Typography variant="bodyStrong">{t('reports.archive.title')}</Typography>
        <Typography variant="small" tone="muted">
          {t('reports.archive.hint')}
        </Typography>
      </Column>
      <ExportProgress progress={progress} />
      <Button
        kind="outline"
        icon="download-outline"
        label={t('reports.archive.export')}
        isBusy={progress !== null}
        onPress={() => runExport(shareArchive)}
      />
    </Card>
  );
}

/** It is not rendered for a cancelled or reversed shipment. */
export function DeliverySlipButton({ shipment }: { shipment: ShipmentItem }): ReactElement | null {
  const { t } = useTranslation();
  const { files } = useServices();
  const { database } = useSession();
  const context = useReportContext();
  const { progress, runExport } = useFileExport();
  if (isShipmentVoid(shipment)) return null;

  const shareSlip = async (): Promise<void> =>
    files.sharePdf(await database.runRead((orm) => buildDeliverySlip(orm, shipment, context)));
  return (
    <Button
      kind="outline"
      icon="share-outline"
      label={t('reports.slip.title')}
      isBusy={progress !== null}
      onPress={() => runExport(shareSlip)}
    />
  );
}
