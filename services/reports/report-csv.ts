import { serializeCsv, serializeCsvRows, type CsvTable } from '@windrow/domain';

import { buildFileName } from '@/lib/file-names';

import type { SharedFile } from '../files/file-service';
import { mapChunks, type ProgressListener } from './chunks';
import type { Report, ReportContext, ReportRow } from './report-types';
import { getColumnHeading } from './report-values';

export async function buildReportCsv(
  report: Report,
  context: ReportContext,
  onProgress?: ProgressListener,
): Promise<SharedFile> {
  const { language } = context.formatter;
  const columns: CsvTable['columns'] = report.columns.map((column) => ({
    title: getColumnHeading(column, context),
    type: column.type === 'text' || column.type === 'date' ? column.type : 'decimal',
  }));
  const getCells = (row: ReportRow): string[] =>
    report.columns.map((column) => column.getValue(row) ?? '');
  const chunks = await mapChunks(
    [...report.rows, ...report.totals],
    (rows) => serializeCsvRows({ columns, rows: rows.map(getCells) }, language),
    onProgress,
  );
  return {
    fileName: buildFileName(report.fileNameParts, 'csv'),
    mimeType: 'text/csv',
    content: serializeCsv({ columns, rows: [] }, language) + chunks.join(''),
  };
}
