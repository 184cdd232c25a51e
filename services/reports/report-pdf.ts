import { buildFileName } from '@/lib/file-names';
import { protectShortDetails } from '@/lib/formatter';

import type { PdfDocument } from '../files/file-service';
import { mapChunks, type ProgressListener } from './chunks';
import { buildHtmlDocument, buildMarkup, type Markup } from './html-document';
import type {
  Report,
  ReportChart,
  ReportColumn,
  ReportContext,
  ReportFigure,
  ReportRow,
} from './report-types';
import {
  createChartScale,
  formatTableValue,
  getColumnHeading,
  isNumericColumn,
} from './report-values';
import { calculateLayout, estimateRowHeight, paginateRows, sumLengths } from './table-layout';

/** Estimates in points of the blocks above the table. */
const BLOCK_HEIGHTS = { letterhead: 90, figureLine: 62, warning: 38 };
const FIGURES_PER_LINE = 4;

interface TableRow {
  cells: string[];
  className: string;
}

function renderFigure({ label, value, caption }: Omit<ReportFigure, 'kind'>): Markup {
  return buildMarkup`<div class="card">
    <p class="muted">${label}</p><div class="figure">${value}</div><div class="muted">${caption}</div>
  </div>`;
}

function renderChart(chart: ReportChart): Markup {
  const getLength = createChartScale(chart);
  const legend = chart.seriesNames?.map(
    (name, index) => buildMarkup`<span class="series-${index}">●</span> ${name} `,
  );
  const categories = chart.categories.map(({ label, bars }) => {
    const values = bars.map(({ text }) => text).join(' / ');
    const barElements = bars.map(
      ({ value }, index) =>
        buildMarkup`<div class="bar series-${index}" style="width: ${(getLength(value) * 100).toFixed(1)}%"></div>`,
    );
    return buildMarkup`<p class="bar-label"><span>${label}</span><b>${values}</b></p>${barElements}`;
  });
  return buildMarkup`<div class="card chart"><h2>${chart.title}</h2>${legend}${categories}</div>`;
}

function getCellClass(column: ReportColumn): string {
  return isNumericColumn(column) ? 'numeric' : column.type;
}

/** A plate in a description wraps as a whole. */
function formatCell(column: ReportColumn, row: ReportRow, context: ReportContext): string {
  const text = formatTableValue(column, row, context);
  return column.slot === 'subtitle' ? protectShortDetails(text) : text;
}

function renderRow({ cells, className }: TableRow, columns: ReportColumn[]): Markup {
  const cellElements = columns.map(
    (column, index) => buildMarkup`<td class="${getCellClass(column)}">${cells[index]}</td>`,
  );
  return buildMarkup`<tr class="${className}">${cellElements}</tr>`;
}

function estimateOverviewHeight({ figures, netResult, warnings = [] }: Report): number {
  const figureLineCount = Math.ceil((figures.length + (netResult ? 1 : 0)) / FIGURES_PER_LINE);
  const { letterhead, figureLine, warning } = BLOCK_HEIGHTS;
  return letterhead + figureLineCount * figureLine + warnings.length * warning;
}

/** Returns one table for each page. */
async function renderTables(
  report: Report,
  context: ReportContext,
  onProgress?: ProgressListener,
): Promise<{ tables: Markup[]; isLandscape: boolean }> {
  const { columns, totals } = report;
  const formatRow = (row: ReportRow): TableRow => ({
    cells: columns.map((column) => formatCell(column, row, context)),
    className: row.isWarning ? 'warning' : '',
  });
  const rowChunks = await mapChunks(
    report.rows,
    (chunk) => chunk.map(formatRow),
    (fraction) => onProgress?.(fraction / 2),
  );
  const rows = [
    ...rowChunks.flat(),
    ...totals.map((row) => ({ ...formatRow(row), className: 'total' })),
  ];

  const headings = columns.map((column) => getColumnHeading(column, context));
  const layout = calculateLayout(
    columns.map(({ type }, index) => ({ heading: headings[index], isWrapping: type === 'text' })),
    rows,
  );
  const renderedChunks = await mapChunks(
    rows,
    (chunk) =>
      chunk.map((row) => ({
        ...renderRow(row, columns),
        height: estimateRowHeight(row.cells, layout),
      })),
    (fraction) => onProgress?.((1 + fraction) / 2),
  );
  const pages = paginateRows(renderedChunks.flat(), layout, {
    headingHeight: estimateRowHeight(headings, layout),
    firstPageOffset: estimateOverviewHeight(report),
  });

  const headingElements = columns.map((column, index) => {
    const percent = (layout.columnWidths[index] / sumLengths(layout.columnWidths)) * 100;
    return buildMarkup`<th class="${getCellClass(column)}" style="width: ${percent.toFixed(2)}%">${headings[index]}</th>`;
  });
  const tables = pages.map(
    (page) =>
      buildMarkup`<table><thead><tr>${headingElements}</tr></thead><tbody>${page}</tbody></table>`,
  );
  return { tables, isLandscape: layout.isLandscape };
}

export async function buildReportPdf(
  report: Report,
  context: ReportContext,
  onProgress?: ProgressListener,
): Promise<PdfDocument> {
  const { columns, figures, netResult } = report;
  const { tables, isLandscape } = await renderTables(report, context, onProgress);
  const hasBalance = columns.some(({ type }) => type === 'balance');
  const body = buildMarkup`
    <div class="cards">${figures.map(renderFigure)}${netResult && renderFigure(netResult)}</div>
    ${report.warnings?.map((warning) => buildMarkup`<p class="warning">${warning}</p>`)}
    ${tables}
    <p class="muted">${hasBalance && context.t('reports.balanceLegend')} ${report.explanation}</p>
    <div class="cards">${report.charts.map(renderChart)}</div>`;
  return {
    fileName: buildFileName(report.fileNameParts, 'pdf'),
    html: buildHtmlDocument({ ...report, isLandscape, body }, context),
    isLandscape,
  };
}
