// WebKit, which prints on iOS, does not repeat a thead on each page (WebKit bug 17205). Each page
// therefore gets its own table, filled from estimates of text size. Lengths are in points.
import { PDF_MARGIN_POINTS } from '../files/file-service';

const SHORT_SIDE = 595 - 2 * PDF_MARGIN_POINTS;
const LONG_SIDE = 842 - 2 * PDF_MARGIN_POINTS;
/** Leaves room for differences between the platforms' fonts and print scales. */
const PAGE_FILL_FRACTION = 0.92;
const DIGIT_WIDTH = 5.4;
const AVERAGE_CHARACTER_WIDTH = 4.7;
const UPPERCASE_WIDTH_RATIO = 1.3;
const LINE_HEIGHT = 12.2;
const CELL_PADDING = { horizontal: 10, vertical: 8 };
const TEXT_CHARACTER_COUNTS = { min: 11, max: 50 };
const MIN_SPARE_PORTRAIT_WIDTH = 50;

export interface LayoutColumn {
  heading: string;
  isWrapping: boolean;
}

export interface TableLayout {
  isLandscape: boolean;
  columnWidths: number[];
}

export function sumLengths(lengths: number[]): number {
  return lengths.reduce((total, length) => total + length, 0);
}

/** Fits each non-wrapping column to its longest cell, and gives most spare width to long text. */
export function calculateLayout(columns: LayoutColumn[], rows: { cells: string[] }[]): TableLayout {
  const sizes = columns.map(({ heading, isWrapping }, index) => {
    const cellLength = rows.reduce((length, { cells }) => Math.max(length, cells[index].length), 0);
    const minLength = Math.max(
      isWrapping ? Math.min(cellLength, TEXT_CHARACTER_COUNTS.min) : cellLength,
      // Bold headings are about one character wider.
      ...heading.split(' ').map(({ length }) => length + 1),
    );
    const overflowLength = Math.min(cellLength, TEXT_CHARACTER_COUNTS.max) - minLength;
    return {
      minWidth: minLength * DIGIT_WIDTH + CELL_PADDING.horizontal,
      weight: Math.max(overflowLength, 1),
    };
  });
  const minTableWidth = sumLengths(sizes.map(({ minWidth }) => minWidth));
  const totalWeight = sumLengths(sizes.map(({ weight }) => weight));
  const isLandscape = minTableWidth + MIN_SPARE_PORTRAIT_WIDTH > SHORT_SIDE;
  const spareWidth = Math.max((isLandscape ? LONG_SIDE : SHORT_SIDE) - minTableWidth, 0);
  return {
    isLandscape,
    columnWidths: sizes.map(
      ({ minWidth, weight }) => minWidth + (spareWidth * weight) / totalWeight,
    ),
  };
}

/** Returns the width of `word` in average characters. Company names are often in uppercase. */
function estimateWordLength(word: string): number {
  const isUppercase = word.length > 3 && word === word.toUpperCase() && word !== word.toLowerCase();
  return isUppercase ? word.length * UPPERCASE_WIDTH_RATIO : word.length;
}

function countLines(text: string, columnWidth: number): number {
  const maxLength = Math.round((columnWidth - CELL_PADDING.horizontal) / AVERAGE_CHARACTER_WIDTH);
  let lineCount = 0;
  let lineLength = maxLength;
  for (const length of text.split(' ').map(estimateWordLength)) {
    if (lineLength + 1 + length <= maxLength) {
      lineLength += 1 + length;
    } else {
      lineCount += Math.max(Math.ceil(length / maxLength), 1);
      lineLength = length;
    }
  }
  return lineCount;
}

export function estimateRowHeight(cells: string[], { columnWidths }: TableLayout): number {
  const lineCounts = cells.map((text, index) => countLines(text, columnWidths[index]));
  return Math.max(...lineCounts) * LINE_HEIGHT + CELL_PADDING.vertical;
}

/** Splits `rows` into pages. `firstPageOffset` is the height of the content above the table. */
export function paginateRows<Row extends { height: number }>(
  rows: Row[],
  { isLandscape }: TableLayout,
  { headingHeight, firstPageOffset }: { headingHeight: number; firstPageOffset: number },
): Row[][] {
  const maxHeight = (isLandscape ? SHORT_SIDE : LONG_SIDE) * PAGE_FILL_FRACTION - headingHeight;
  let page: Row[] = [];
  const pages = [page];
  let usedHeight = firstPageOffset;
  for (const row of rows) {
    if (usedHeight + row.height > maxHeight && page.length > 0) {
      page = [];
      pages.push(page);
      usedHeight = 0;
    }
    page.push(row);
    usedHeight += row.height;
  }
  return pages;
}
