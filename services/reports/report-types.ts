import type { CalendarDate, ProductUnit } from '@windrow/domain';
import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/palettes';
import type { Formatter } from '@/lib/formatter';
import type { RecordLink } from '@/lib/record-links';

import type { LocalOrm } from '../database/local-database';
import type { ReportScope } from '../database/queries/quantity-report-queries';

/** A null field does not restrict the report. Both dates are inclusive. */
export interface ReportFilter {
  seasonId: string | null;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export interface ReportContext {
  t: TFunction;
  formatter: Formatter;
  groupName: string;
  today: CalendarDate;
}

export type ValueType = 'text' | 'date' | 'number' | 'quantity' | 'money' | 'balance' | 'percent';

/** The report or list that itemises a season's total. */
export interface BreakdownLink {
  breakdown: 'shipments' | 'production' | 'expenses';
  seasonId: string | null;
}

export interface ReportRow {
  id: string;
  link?: RecordLink | BreakdownLink;
  /** The unit of the row's `quantity` values. */
  unit?: ProductUnit;
  /** Replaces the type of the `number` columns, in a report whose rows are different measures. */
  numberType?: ValueType;
  isWarning?: boolean;
}

export interface ReportColumn<Row = ReportRow> {
  title: string;
  type: ValueType;
  /** The position in a row's card on screen. By default the value is listed under its title. */
  slot?: 'title' | 'subtitle' | 'headline' | 'labelledHeadline' | 'none';
  /** Returns the value in API format. It runs only for rows that are displayed or exported. */
  getValue(row: Row): string | null | undefined;
}

export interface ReportFigure {
  kind: 'quantity' | 'area' | 'income' | 'cost';
  label: string;
  value: string;
  caption?: string;
}

export interface ChartCategory {
  label: string;
  /** One for each series. */
  bars: { value: number; text: string }[];
}

export interface ReportChart {
  title: string;
  /** Present when each category has a pair of bars. */
  seriesNames?: [string, string];
  isTimeSeries?: boolean;
  categories: ChartCategory[];
}

export interface ReportContent<Row extends ReportRow = ReportRow> {
  figures: ReportFigure[];
  netResult?: Omit<ReportFigure, 'kind'> & { tone: Tone };
  charts: ReportChart[];
  /** Amounts that the filter leaves out although a user could expect them. */
  warnings?: string[];
  columns: ReportColumn<Row>[];
  rows: Row[];
  totals: Row[];
}

/** The one input of the screen, the CSV and the PDF. */
export interface Report extends ReportContent {
  title: string;
  /** The season or party that the report is about. */
  subject: string | null;
  /** Printed under `subject` in the PDF. */
  subjectDetail?: string;
  period: string;
  /** What the figures include. */
  explanation: string;
  fileNameParts: string[];
}

export interface ReportDefinition {
  hasSeasonFilter: boolean;
  hasDateFilter: boolean;
  readContent(orm: LocalOrm, scope: ReportScope, context: ReportContext): Promise<ReportContent>;
}
