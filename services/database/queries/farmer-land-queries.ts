import type { LocalListQuery } from '../local-query';
import { selectFarmerAgreements, type AgreementItem } from './agreement-queries';
import { farmerLandQuery, type ParcelItem } from './parcel-queries';

export const farmerAgreementListQuery: LocalListQuery<{ farmerId: string }, AgreementItem> = {
  name: 'farmerAgreementList',
  tables: farmerLandQuery.tables,
  // A variance depends on the farmer's other agreements, so `limit` applies after it is computed.
  readResult: async (orm, { farmerId, limit }) =>
    (await selectFarmerAgreements(orm, farmerId)).slice(0, limit),
};

export const farmerParcelListQuery: LocalListQuery<{ farmerId: string }, ParcelItem> = {
  name: 'farmerParcelList',
  tables: farmerLandQuery.tables,
  async readResult(orm, { farmerId, limit }) {
    const { parcels } = await farmerLandQuery.readResult(orm, farmerId);
    return parcels.filter(({ status }) => status === 'active').slice(0, limit);
  },
};
