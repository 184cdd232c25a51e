import { Controller, Get, Inject, Query } from '@nestjs/common';
import {
  RegistryLookupError,
  registryRefSchema,
  type Polygon,
  type RegistryRef,
} from '@windrow/domain';

import { Access } from '../common/decorators/access.decorators';
import { REGISTRY_GATEWAY, type RegistryGateway } from './registry-gateway';

@Controller('registry')
export class RegistryController {
  constructor(@Inject(REGISTRY_GATEWAY) private readonly registry: RegistryGateway | null) {}

  @Get('parcel')
  @Access(['manage_parcels'])
  async findParcel(@Query({ schema: registryRefSchema }) query: RegistryRef): Promise<Polygon> {
    if (!this.registry) throw new RegistryLookupError('disabled');
    const result = await this.registry.findParcel(query);
    if ('reason' in result) throw new RegistryLookupError(result.reason);
    return result.polygon;
  }
}
