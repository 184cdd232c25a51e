import {
  calculateAreaVariances,
  VARIANCE_TOLERANCE_PERCENT,
  type AreaVariance,
} from '@windrow/domain';

import { joinDetails } from '@/lib/formatter';
import type { LocalOrm } from '@/services/database/local-database';
import {
  selectReportParcels,
  selectReportSeasons,
  type ReportScope,
} from '@/services/database/queries/quantity-report-queries';
import { findRecords } from '@/services/database/record-rows';

import {
  findLargestRows,
  groupRows,
  sortRows,
  subtractDecimals,
  sumFields,
} from '../report-builders';
import type { ReportContent, ReportContext, ReportRow } from '../report-types';

const AREA_FIELDS = ['contractedM2', 'markedM2'] as const;

interface VarianceRow extends ReportRow {
  name: string;
  parcelNames?: string;
  seasonLabel?: string;
  agreementCount?: number;
  contractedM2: string;
  markedM2: string;
  percent: string;
}

/** Returns one row for each set of agreements that are compared together. */
async function readRows(
  orm: LocalOrm,
  { season, startAt, endAt }: ReportScope,
): Promise<VarianceRow[]> {
  const agreements = await findRecords(orm, 'agreements', { seasonId: season?.id });
  const parcels = await selectReportParcels(orm);
  const seasons = await selectReportSeasons(orm);
  const seasonLabels = new Map(
    seasons.map(({ id, productName, name }) => [id, joinDetails(productName, name)]),
  );
  const variances = calculateAreaVariances(
    agreements,
    new Map(Object.values(parcels).map(({ id, areaM2 }) => [id, areaM2])),
  );

  return groupRows(agreements, ({ id }) => variances.get(id)).flatMap((cluster): VarianceRow[] => {
    const { id, farmerId, seasonId } = cluster[0];
    const variance = variances.get(id);
    // The range selects whole clusters: a part of one would be compared with all of its land.
    const isInRange = cluster.some(({ createdAt }) => createdAt >= startAt && createdAt <= endAt);
    if (!variance || !isInRange) return [];
    const parcelIds = [...new Set(cluster.flatMap((agreement) => agreement.parcelIds))];
    return [
      {
        id,
        link:
          cluster.length > 1
            ? { recordType: 'farmer', id: farmerId }
            : { recordType: 'agreement', id },
        name: parcels[parcelIds[0]].farmerName,
        parcelNames: parcelIds.map((parcelId) => parcels[parcelId].name).join(', '),
        seasonLabel: seasonLabels.get(seasonId),
        agreementCount: cluster.length,
        contractedM2: String(variance.contractedM2),
        markedM2: String(variance.markedM2),
        percent: variance.percent.toFixed(1),
        isWarning: variance.isBeyondTolerance,
      },
    ];
  });
}

function getDifference({
  markedM2,
  contractedM2,
}: Pick<VarianceRow, 'markedM2' | 'contractedM2'>): string {
  return subtractDecimals(markedM2, contractedM2);
}

/** Compares the totals as one agreement, so that the domain's rounding and tolerance apply. */
function calculateTotalVariance(contractedM2: number, markedM2: number): AreaVariance | undefined {
  if (contractedM2 === 0) return undefined;
  const id = 'total';
  const agreement = { id, seasonId: id, parcelIds: [id], contractedM2, cancelledAt: null };
  return calculateAreaVariances([agreement], new Map([[id, markedM2]])).get(id);
}

export async function readVarianceReport(
  orm: LocalOrm,
  scope: ReportScope,
  { t, formatter }: ReportContext,
): Promise<ReportContent<VarianceRow>> {
  const rows = sortRows(await readRows(orm, scope), (row) => `${row.name} ${row.parcelNames}`);
  const areas = sumFields(rows, AREA_FIELDS);
  const totalVariance = calculateTotalVariance(Number(areas.contractedM2), Number(areas.markedM2));
  const percent = totalVariance?.percent.toFixed(1) ?? '0';
  const warningCount = rows.filter(({ isWarning }) => isWarning).length;

  return {
    figures: AREA_FIELDS.map((field) => ({
      kind: 'area',
      label: t(`agreements.${field}`),
      value: formatter.formatSquareMetres(Number(areas[field])),
    })),
    netResult: {
      label: t('agreements.variance'),
      value: formatter.formatSignedPercent(Number(percent)),
      caption: t('reports.variance.warningCount', {
        warningCount,
        rowCount: rows.length,
        tolerance: VARIANCE_TOLERANCE_PERCENT,
      }),
      tone: totalVariance?.isBeyondTolerance ? 'warning' : 'success',
    },
    charts: [
      {
        title: t('reports.charts.differences'),
        seriesNames: [t('agreements.contractedM2'), t('agreements.markedM2')],
        categories: findLargestRows(rows, getDifference).map((row) => ({
          label: joinDetails(
            row.name,
            !scope.season && row.seasonLabel,
            formatter.formatSignedPercent(Number(row.percent)),
          ),
          bars: AREA_FIELDS.map((field) => Number(row[field])).map((value) => ({
            value,
            text: formatter.formatSquareMetres(value),
          })),
        })),
      },
    ],
    columns: [
      { title: t('fields.farmerId'), type: 'text', slot: 'title', getValue: (row) => row.name },
      {
        title: t('parcels.title'),
        type: 'text',
        slot: 'subtitle',
        getValue: (row) => row.parcelNames,
      },
      {
        title: t('fields.seasonId'),
        type: 'text',
        slot: 'subtitle',
        getValue: (row) => row.seasonLabel,
      },
      {
        title: t('fields.note'),
        type: 'text',
        slot: 'subtitle',
        getValue: ({ agreementCount = 1, isWarning }) =>
          joinDetails(
            agreementCount > 1 && t('reports.variance.combined', { agreementCount }),
            isWarning &&
              t('reports.variance.beyondTolerance', { tolerance: VARIANCE_TOLERANCE_PERCENT }),
          ),
      },
      {
        title: t('reports.columns.contractedM2'),
        type: 'number',
        getValue: (row) => row.contractedM2,
      },
      { title: t('reports.columns.markedM2'), type: 'number', getValue: (row) => row.markedM2 },
      { title: t('reports.columns.differenceM2'), type: 'number', getValue: getDifference },
      {
        title: t('reports.columns.differencePercent'),
        type: 'percent',
        slot: 'headline',
        getValue: (row) => row.percent,
      },
    ],
    rows,
    totals: [{ id: 'total', name: t('reports.total'), ...areas, percent }],
  };
}
