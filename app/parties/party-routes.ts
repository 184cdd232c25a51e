import type { AccessRule } from '@windrow/domain';

import type { RecordFormParams } from '@/hooks/use-app-navigation';

import {
  CancelAgreementScreen,
  SettleAgreementScreen,
} from '../agreements/agreement-amendment-screens';
import { AgreementDetailScreen } from '../agreements/agreement-detail-screen';
import { AgreementFormScreen } from '../agreements/agreement-form-screen';
import type { RouteDefinition } from '../navigation/route-definition';
import { CustomerFormScreen } from './customer-form-screen';
import { FarmerFormScreen } from './farmer-form-screen';
import { FarmerAgreementsScreen, FarmerParcelsScreen } from './farmer-land-screens';
import { CustomerDetailScreen, FarmerDetailScreen } from './party-detail-screen';
import { CustomerListScreen, FarmerListScreen } from './party-list-screen';

export interface PartyRouteParams {
  Farmers: undefined;
  FarmerDetail: { id: string };
  FarmerForm: RecordFormParams | undefined;
  AgreementForm: { farmerId: string; parcelId?: string; id?: string };
  AgreementDetail: { id: string };
  SettleAgreement: { id: string };
  CancelAgreement: { id: string };
  FarmerAgreements: { farmerId: string };
  FarmerParcels: { farmerId: string };
  Customers: undefined;
  CustomerDetail: { id: string };
  CustomerForm: RecordFormParams | undefined;
}

const FARMER_READ_ACCESS: AccessRule = ['manage_parcels', 'view_finance'];

export const partyRoutes: RouteDefinition[] = [
  {
    name: 'Farmers',
    component: FarmerListScreen,
    titleKey: 'ledger.farmers',
    access: FARMER_READ_ACCESS,
  },
  {
    name: 'FarmerDetail',
    component: FarmerDetailScreen,
    titleKey: 'fields.farmerId',
    access: FARMER_READ_ACCESS,
  },
  {
    name: 'FarmerForm',
    component: FarmerFormScreen,
    titleKey: 'records.add.farmers',
    editTitleKey: 'records.edit.farmers',
    access: ['manage_parcels'],
  },
  {
    name: 'AgreementForm',
    component: AgreementFormScreen,
    titleKey: 'agreements.add',
    editTitleKey: 'agreements.edit',
    access: ['manage_finance'],
  },
  {
    name: 'AgreementDetail',
    component: AgreementDetailScreen,
    titleKey: 'ledger.kinds.agreement_charge',
    access: ['view_finance'],
  },
  {
    name: 'SettleAgreement',
    component: SettleAgreementScreen,
    titleKey: 'agreements.settlement.title',
    access: ['manage_finance'],
  },
  {
    name: 'CancelAgreement',
    component: CancelAgreementScreen,
    titleKey: 'agreements.cancellation.title',
    access: ['manage_finance'],
  },
  {
    name: 'FarmerAgreements',
    component: FarmerAgreementsScreen,
    titleKey: 'agreements.title',
    access: FARMER_READ_ACCESS,
  },
  {
    name: 'FarmerParcels',
    component: FarmerParcelsScreen,
    titleKey: 'parcels.title',
    access: FARMER_READ_ACCESS,
  },
  {
    name: 'Customers',
    component: CustomerListScreen,
    titleKey: 'ledger.customers',
    access: ['view_finance'],
  },
  {
    name: 'CustomerDetail',
    component: CustomerDetailScreen,
    titleKey: 'fields.customerId',
    access: ['view_finance'],
  },
  {
    name: 'CustomerForm',
    component: CustomerFormScreen,
    titleKey: 'records.add.customers',
    editTitleKey: 'records.edit.customers',
    access: ['manage_finance'],
  },
];
