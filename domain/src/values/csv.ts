import Papa from 'papaparse';

import type { Language } from '../records/enums';

export type CsvColumnType = 'text' | 'decimal' | 'date';

export interface CsvTable {
  columns: { title: string; type: CsvColumnType }[];
  /** Values in API format. Null is an empty cell. */
  rows: (string | null)[][];
}

/** Excel reads a file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r])/;
const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;

const DIALECTS: Record<Language, { delimiter: string; decimalMark: string; datePattern: string }> =
  {
    en: { delimiter: ',', decimalMark: '.', datePattern: '$1-$2-$3' },
    tr: { delimiter: ';', decimalMark: ',', datePattern: '$3.$2.$1' },
  };

function formatCell(value: string, type: CsvColumnType, language: Language): string {
  const { decimalMark, datePattern } = DIALECTS[language];
  if (type === 'decimal') return value.replace('.', decimalMark);
  if (type === 'date') return value.replace(ISO_DATE, datePattern);
  // Papa's `escapeFormulae` ignores column types and would turn negative amounts into text.
  return FORMULA_PREFIX.test(value) ? `'${value}` : value;
}

/** Returns the lines of `rows` without a header, for appending to a result of `serializeCsv`. */
export function serializeCsvRows({ columns, rows }: CsvTable, language: Language): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) =>
    columns.map(({ type }, index) => formatCell(row[index] ?? '', type, language)),
  );
  const { delimiter } = DIALECTS[language];
  return Papa.unparse(cells, { delimiter, newline: LINE_ENDING }) + LINE_ENDING;
}

/** Returns the text of a CSV file that Excel opens correctly in `language`. */
export function serializeCsv(table: CsvTable, language: Language): string {
  const header: CsvTable = {
    columns: table.columns.map(({ title }) => ({ title, type: 'text' })),
    rows: [table.columns.map(({ title }) => title)],
  };
  return BYTE_ORDER_MARK + serializeCsvRows(header, language) + serializeCsvRows(table, language);
}
