import type { AccessRule } from '@windrow/domain';

import type { RouteDefinition } from '../navigation/route-definition';
import { AddParcelScreen } from './add-parcel-screen';
import { EditParcelScreen } from './edit-parcel-screen';
import { EditShapeScreen } from './edit-shape-screen';
import { ImportParcelsScreen } from './import-parcels-screen';
import { MergeParcelsScreen } from './merge-parcels-screen';
import { ParcelDetailScreen } from './parcel-detail-screen';
import { ParcelListScreen } from './parcel-list-screen';

export interface ParcelRouteParams {
  Parcels: undefined;
  ParcelDetail: { id: string };
  ParcelForm: { newId?: string; farmerId?: string } | undefined;
  EditParcel: { id: string };
  EditShape: { id: string };
  MergeParcels: { farmerId: string; parcelId?: string };
  ImportParcels: undefined;
}

const access: AccessRule = ['manage_parcels'];

export const parcelRoutes: RouteDefinition[] = [
  { name: 'Parcels', component: ParcelListScreen, titleKey: 'parcels.title', access },
  { name: 'ParcelDetail', component: ParcelDetailScreen, titleKey: 'fields.parcelId', access },
  { name: 'ParcelForm', component: AddParcelScreen, titleKey: 'records.add.parcels', access },
  { name: 'EditParcel', component: EditParcelScreen, titleKey: 'records.edit.parcels', access },
  { name: 'EditShape', component: EditShapeScreen, titleKey: 'parcels.editShape', access },
  { name: 'MergeParcels', component: MergeParcelsScreen, titleKey: 'parcels.merge.title', access },
  {
    name: 'ImportParcels',
    component: ImportParcelsScreen,
    titleKey: 'parcels.import.title',
    access,
  },
];
