import type { Instant } from '@windrow/domain';

import { buildFileName } from '@/lib/file-names';
import { joinDetails } from '@/lib/formatter';
import { calculateNetKg } from '@/lib/shipment-figures';

import type { LocalOrm } from '../database/local-database';
import type { ShipmentItem } from '../database/queries/shipment-queries';
import { getRecord } from '../database/record-rows';
import type { PdfDocument } from '../files/file-service';
import { buildHtmlDocument, buildMarkup } from './html-document';
import type { ReportContext } from './report-types';

const REFERENCE_LENGTH = 8;

/** Returns undefined when `locationId` is a job or a customer. */
async function findWarehouseName(orm: LocalOrm, locationId: string): Promise<string | undefined> {
  const stack = await getRecord(orm, 'stacks', locationId);
  return (stack && (await getRecord(orm, 'warehouses', stack.warehouseId)))?.name;
}

/** Builds a slip without prices. Unknown times and weights stay blank, for filling in by hand. */
export async function buildDeliverySlip(
  orm: LocalOrm,
  shipment: ShipmentItem,
  context: ReportContext,
): Promise<PdfDocument> {
  const { t, formatter, groupName } = context;
  const { product, driverId, grossKg, tareKg } = shipment;
  const driver = driverId ? await getRecord(orm, 'members', driverId) : null;
  const formatWeight = (kg: number | null): string =>
    kg === null ? '' : formatter.formatNumber(kg);
  const formatTime = (at: Instant | null): string => (at ? formatter.formatDateTime(at) : '');
  const netKg = grossKg === null || tareKg === null ? null : calculateNetKg(grossKg, tareKg);

  const fields = [
    [t('reports.slip.sender'), groupName],
    [
      t('fields.sourceId'),
      joinDetails(await findWarehouseName(orm, shipment.sourceId), shipment.sourceName),
    ],
    [
      t('fields.destId'),
      joinDetails(await findWarehouseName(orm, shipment.destId), shipment.destName),
    ],
    [t('reports.slip.loadedAt'), formatTime(shipment.loadedAt)],
    [t('reports.slip.startedAt'), formatTime(shipment.startedAt)],
    [t('reports.slip.deliveredAt'), formatTime(shipment.deliveredAt)],
    [t('fields.plate'), shipment.plate],
    [t('shipments.driver'), driver?.displayName],
    [t('fields.productId'), product.name],
    [t('fields.qty'), formatter.formatQuantity(shipment.qty, product.unit)],
    [t('fields.grossKg'), formatWeight(grossKg)],
    [t('fields.tareKg'), formatWeight(tareKg)],
    [t('shipments.weighing.netKg'), formatWeight(netKg)],
    [t('fields.ticketNo'), shipment.ticketNo],
    [t('reports.slip.waybillNo'), ''],
  ].map(([label, value]) => buildMarkup`<tr><th>${label}</th><td>${value}</td></tr>`);
  const signatures = [t('reports.slip.deliveredBy'), t('reports.slip.receivedBy')].map(
    (role) => buildMarkup`<div class="card">
      <h2>${role}</h2><p class="signature muted">${t('reports.slip.signature')}</p>
    </div>`,
  );
  const body = buildMarkup`
    <p class="warning"><b>${t('reports.slip.disclaimer')}</b></p>
    <table class="fields">${fields}</table>
    <div class="cards">${signatures}</div>`;

  const title = t('reports.slip.title');
  const reference = shipment.id.slice(0, REFERENCE_LENGTH).toUpperCase();
  const subject = t('reports.slip.reference', { reference });
  return {
    fileName: buildFileName([title, shipment.destName, shipment.plate, reference], 'pdf'),
    html: buildHtmlDocument({ title, subject, isLandscape: false, body }, context),
    isLandscape: false,
  };
}
