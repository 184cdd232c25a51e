import type { UseQueryResult } from '@tanstack/react-query';
import { COLLECTIONS } from '@windrow/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter, useMembership } from '@/contexts/session-context';
import type { LocalOrm } from '@/services/database/local-database';
import type { PartyKey } from '@/services/database/queries/ledger-queries';
import type { ProgressListener } from '@/services/reports/chunks';
import { readStatement } from '@/services/reports/definitions/account-statement';
import { readReport, type ReportName } from '@/services/reports/report-definitions';
import type { Report, ReportContext, ReportFilter } from '@/services/reports/report-types';

import { useAction } from './use-action';
import { useLocalQuery } from './use-local-query';
import { useToday } from './use-today';

export function useReportContext(): ReportContext {
  const { t } = useTranslation();
  return { t, formatter: useFormatter(), groupName: useMembership().group.name, today: useToday() };
}

function useReportQuery<Key>(
  readResult: (
    orm: LocalOrm,
    key: Key,
    filter: ReportFilter,
    context: ReportContext,
  ) => Promise<Report | null>,
  key: Key,
  filter: ReportFilter,
): UseQueryResult<Report | null> {
  const context = useReportContext();
  const { language, group } = context.formatter;
  return useLocalQuery(
    {
      name: 'report',
      tables: COLLECTIONS,
      readResult: (orm) => readResult(orm, key, filter, context),
    },
    // A report contains formatted text, so its cache key includes the formats.
    { key, filter, language, group, today: context.today },
    { keepsPreviousResult: true },
  );
}

export function useReport(name: ReportName, filter: ReportFilter): UseQueryResult<Report | null> {
  return useReportQuery(readReport, name, filter);
}

export function useStatement(
  partyKey: PartyKey,
  filter: ReportFilter,
): UseQueryResult<Report | null> {
  return useReportQuery(readStatement, partyKey, filter);
}

interface FileExport {
  /** Between 0 and 1 while an export runs, and null otherwise. */
  progress: number | null;
  runExport(shareFile: (onProgress: ProgressListener) => Promise<void>): Promise<boolean>;
}

/** Runs one export at a time, because Android throws when a share sheet is already open. */
export function useFileExport(): FileExport {
  const runAction = useAction();
  const [progress, setProgress] = useState<number | null>(null);
  return {
    progress,
    runExport: (shareFile) =>
      runAction(() => {
        setProgress(0);
        return shareFile(setProgress).finally(() => setProgress(null));
      }),
  };
}
