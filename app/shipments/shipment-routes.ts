import type { Shipment } from '@windrow/domain';

import type { RouteDefinition } from '../navigation/route-definition';
import { EditShipmentScreen } from './edit-shipment-screen';
import { RepeatShipmentScreen } from './repeat-shipment-screen';
import { ReverseShipmentScreen } from './reverse-shipment-screen';
import { ShipmentDetailScreen } from './shipment-detail-screen';
import { ShipmentFormScreen } from './shipment-form-screen';
import { WeighingFormScreen } from './weighing-form-screen';

export interface ShipmentRouteParams {
  ShipmentDetail: { id: string };
  ShipmentForm:
    Partial<Pick<Shipment, 'sourceType' | 'sourceId' | 'destType' | 'destId'>> | undefined;
  EditShipment: { id: string };
  ReverseShipment: { id: string };
  RepeatShipment: { id: string };
  WeighingForm: { id: string };
}

export const shipmentRoutes: RouteDefinition[] = [
  { name: 'ShipmentDetail', component: ShipmentDetailScreen, titleKey: 'shipments.detailTitle' },
  {
    name: 'ShipmentForm',
    component: ShipmentFormScreen,
    titleKey: 'shipments.create',
    access: ['manage_shipments'],
  },
  {
    name: 'EditShipment',
    component: EditShipmentScreen,
    titleKey: 'shipments.edit.loaded',
    access: ['manage_shipments'],
  },
  {
    name: 'ReverseShipment',
    component: ReverseShipmentScreen,
    titleKey: 'shipments.reverse.action',
    access: ['manage_shipments'],
  },
  {
    name: 'RepeatShipment',
    component: RepeatShipmentScreen,
    titleKey: 'shipments.repeat.action',
    access: ['manage_shipments', 'repeat_shipments'],
  },
  {
    name: 'WeighingForm',
    component: WeighingFormScreen,
    titleKey: 'shipments.weighing.title',
    access: ['manage_shipments', 'drive_shipments'],
  },
];
