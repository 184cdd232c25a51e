import { sumQuantities } from '@windrow/domain';
import Big from 'big.js';

import { joinDetails, SQUARE_METRES_PER_UNIT } from '@/lib/formatter';
import type { LocalOrm } from '@/services/database/local-database';
import {
  selectParcelProduction,
  selectReportParcels,
  type ParcelProduction,
  type ReportParcel,
  type ReportScope,
} from '@/services/database/queries/quantity-report-queries';

import {
  buildQuantityCharts,
  buildQuantityFigures,
  buildUnitColumn,
  groupRows,
  sortRows,
  sumByProduct,
  sumFields,
  type ProductRow,
} from '../report-builders';
import type { ReportContent, ReportContext } from '../report-types';

type ProductionRow = ProductRow &
  Pick<ParcelProduction, 'seasonId' | 'seasonName' | 'qty'> & {
    farmerName?: string;
    areaM2: string;
  };

/** Lists the production of merge sources under the parcel that replaced them. */
function buildRows(
  production: ParcelProduction[],
  parcels: Record<string, ReportParcel>,
): ProductionRow[] {
  const mergedIdBySourceId = new Map(
    Object.values(parcels).flatMap(({ id, mergedFrom }) =>
      mergedFrom.map((sourceId) => [sourceId, id] as const),
    ),
  );
  function listSuccessorIds(parcelId: string): string[] {
    const mergedId = mergedIdBySourceId.get(parcelId);
    return mergedId ? [mergedId, ...listSuccessorIds(mergedId)] : [];
  }
  const getCurrentId = (parcelId: string): string => listSuccessorIds(parcelId).at(-1) ?? parcelId;
  const getRowId = (item: ParcelProduction): string =>
    `${getCurrentId(item.parcelId)}:${item.seasonId}`;

  return groupRows(production, getRowId).map((items) => {
    const { id, name, farmerName } = parcels[getCurrentId(items[0].parcelId)];
    const workedIds = new Set(items.map(({ parcelId }) => parcelId));
    // A worked successor already contains the area of its sources.
    const areas = [...workedIds]
      .filter((parcelId) => !listSuccessorIds(parcelId).some((mergedId) => workedIds.has(mergedId)))
      .map((parcelId) => parcels[parcelId].areaM2);
    return {
      ...items[0],
      ...sumFields(items, ['qty']),
      id: getRowId(items[0]),
      link: { recordType: 'parcel', id },
      name,
      farmerName,
      areaM2: String(sumQuantities(areas)),
    };
  });
}

function getSeasonLabel({ productName, seasonName }: ProductionRow): string {
  return joinDetails(productName, seasonName);
}

export async function readProductionReport(
  orm: LocalOrm,
  scope: ReportScope,
  context: ReportContext,
): Promise<ReportContent<ProductionRow>> {
  const { t, formatter } = context;
  const rows = sortRows(
    buildRows(await selectParcelProduction(orm, scope), await selectReportParcels(orm)),
    (row) => `${row.name} ${getSeasonLabel(row)}`,
  );
  const totals = groupRows(rows, ({ seasonId }) => seasonId).map((seasonRows) => {
    const { seasonId, seasonName } = seasonRows[0];
    const [total] = sumByProduct(seasonRows, ['qty', 'areaM2'], context);
    return { ...total, id: seasonId, seasonId, seasonName };
  });
  const chartRows = scope.season
    ? rows
    : rows.map((row) => ({ ...row, name: joinDetails(row.name, row.seasonName) }));
  // A yield per square metre would round to zero.
  const yieldUnit = formatter.group.areaUnit === 'hectare' ? 'hectare' : 'decare';

  return {
    figures: buildQuantityFigures(sumByProduct(totals, ['qty'], context), context),
    charts: buildQuantityCharts(t('reports.charts.production'), chartRows, context),
    columns: [
      { title: t('fields.parcelId'), type: 'text', slot: 'title', getValue: (row) => row.name },
      {
        title: t('fields.farmerId'),
        type: 'text',
        slot: 'subtitle',
        getValue: (row) => row.farmerName,
      },
      { title: t('fields.seasonId'), type: 'text', slot: 'subtitle', getValue: getSeasonLabel },
      buildUnitColumn(context),
      { title: t('fields.qty'), type: 'quantity', slot: 'headline', getValue: (row) => row.qty },
      { title: t('reports.columns.area'), type: 'number', getValue: (row) => row.areaM2 },
      {
        title: t(`reports.columns.yield.${yieldUnit}`),
        type: 'quantity',
        getValue: ({ qty, areaM2 }) =>
          new Big(qty).times(SQUARE_METRES_PER_UNIT[yieldUnit]).div(areaM2).toFixed(2),
      },
    ],
    rows,
    totals: sortRows(totals, getSeasonLabel),
  };
}
