import type { Shipment } from '@windrow/domain';

import type { RouteDefinition } from '../navigation/route-definition';
import { ShipmentDetailScreen } from './shipment-detail-screen';
import { ShipmentFormScreen } from './shipment-form-screen';

export interface ShipmentRouteParams {
  ShipmentDetail: { id: string };
  ShipmentForm: Pick<Shipment, 'sourceType' | 'sourceId'> | undefined;
}

export const shipmentRoutes: RouteDefinition[] = [
  { name: 'ShipmentDetail', component: ShipmentDetailScreen, titleKey: 'shipments.detailTitle' },
  {
    name: 'ShipmentForm',
    component: ShipmentFormScreen,
    titleKey: 'shipments.create',
    access: ['manage_shipments'],
  },
];
