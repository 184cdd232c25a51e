import type { AccessRule } from '@windrow/domain';

import type { RouteDefinition } from '../navigation/route-definition';
import { AddParcelScreen } from './add-parcel-screen';
import { EditParcelScreen } from './edit-parcel-screen';
import { ParcelDetailScreen } from './parcel-detail-screen';
import { ParcelListScreen } from './parcel-list-screen';

export interface ParcelRouteParams {
  Parcels: undefined;
  ParcelDetail: { id: string };
  ParcelForm: { newId?: string; farmerId?: string } | undefined;
  EditParcel: { id: string };
}

const access: AccessRule = ['manage_parcels'];

export const parcelRoutes: RouteDefinition[] = [
  { name: 'Parcels', component: ParcelListScreen, titleKey: 'parcels.title', access },
  { name: 'ParcelDetail', component: ParcelDetailScreen, titleKey: 'fields.parcelId', access },
  { name: 'ParcelForm', component: AddParcelScreen, titleKey: 'records.add.parcels', access },
  { name: 'EditParcel', component: EditParcelScreen, titleKey: 'records.edit.parcels', access },
];
