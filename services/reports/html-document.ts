import { LIGHT_PALETTE } from '@/constants/palettes';

import { PDF_MARGIN_POINTS } from '../files/file-service';
import type { ReportContext } from './report-types';

export interface Markup {
  source: string;
}

type Interpolation = string | number | Markup | Markup[] | null | undefined | false;

function serializeInterpolation(value: Interpolation): string {
  if (value === null || value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeInterpolation).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function buildMarkup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    source: literals
      .map((literal, index) => literal + serializeInterpolation(values[index]))
      .join(''),
  };
}

const { colors, tones } = LIGHT_PALETTE;

// The print web view cannot load the app's fonts on iOS, so documents use system fonts.
const STYLES = buildMarkup`
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.text}; font: 9pt/1.35 -apple-system, Roboto, Arial, sans-serif;
    font-variant-ligatures: none; }
  header { display: flex; justify-content: space-between; gap: 24pt; margin-bottom: 12pt;
    padding-bottom: 8pt; border-bottom: 1.5pt solid ${tones.brand.solid}; }
  h1 { margin: 0 0 2pt; color: ${colors.title}; font: bold 18pt Georgia, serif; }
  h2 { margin: 0 0 3pt; font-size: 10pt; }
  p { margin: 0 0 3pt; }
  h2, p, td { overflow-wrap: anywhere; }
  table { width: 100%; margin: 10pt 0; border-collapse: collapse; table-layout: fixed; }
  table + table { margin-top: 0; page-break-before: always; }
  tr, .card { break-inside: avoid; }
  th, td { padding: 3.5pt 5pt; border-bottom: 0.5pt solid ${colors.handle}; text-align: left;
    vertical-align: top; }
  th { background: ${colors.mutedSurface}; }
  td.date, td.numeric { white-space: nowrap; }
  .issuer { flex-shrink: 0; max-width: 45%; }
  .numeric, .issuer { text-align: right; font-variant-numeric: tabular-nums; }
  .total td { background: ${tones.brand.background}; font-weight: bold; }
  .warning { background: ${tones.warning.background}; color: ${tones.warning.text}; }
  p.warning { padding: 5pt; }
  .muted { color: ${colors.mutedText}; }
  .cards { display: flex; flex-wrap: wrap; gap: 6pt; margin: 8pt 0; }
  .card { flex: 1 1 110pt; padding: 7pt; border: 0.5pt solid ${colors.handle}; border-radius: 6pt; }
  .figure { font-size: 13pt; font-weight: bold; white-space: nowrap; }
  .chart { flex-basis: 220pt; }
  .bar-label { display: flex; justify-content: space-between; gap: 8pt; margin: 4pt 0 1pt; }
  .bar-label b { white-space: nowrap; }
  .bar { height: 5pt; margin-bottom: 1pt; border-radius: 3pt; background: currentColor; }
  .series-0 { color: ${tones.brand.solid}; }
  .series-1 { color: ${tones.accent.solid}; }
  .fields { font-size: 11pt; }
  .fields th { width: 35%; }
  .fields th, .fields td { padding: 7pt; }
  .signature { margin-top: 54pt; padding-top: 3pt; border-top: 0.5pt solid ${colors.text}; }`;

interface DocumentContent {
  title: string;
  subject: string | null;
  subjectDetail?: string;
  period?: string;
  isLandscape: boolean;
  body: Markup;
}

/** Returns a complete A4 document under the group's letterhead. */
export function buildHtmlDocument(
  { title, subject, subjectDetail, period, isLandscape, body }: DocumentContent,
  { t, formatter, groupName, today }: ReportContext,
): string {
  return buildMarkup`<!DOCTYPE html>
<html lang="${formatter.language}">
<head>
  <meta charset="utf-8">
  <title>${title}</title>
  <style>
    @page { size: A4 ${isLandscape ? 'landscape' : 'portrait'}; margin: ${PDF_MARGIN_POINTS}pt;
      @bottom-right { content: counter(page) " / " counter(pages); font: 8pt Arial, sans-serif; } }
    ${STYLES}
  </style>
</head>
<body>
  <header>
    <div><h1>${title}</h1><h2>${subject}</h2><p>${subjectDetail}</p><p>${period}</p></div>
    <div class="issuer">
      <h2>${groupName}</h2>
      <p class="muted">${t('reports.issuedOn', { date: formatter.formatDate(today) })}</p>
    </div>
  </header>
  ${body}
</body>
</html>`.source;
}
