import { Module, type DynamicModule } from '@nestjs/common';

import { REGISTRY_GATEWAY, type RegistryGateway } from './registry-gateway';
import { RegistryController } from './registry.controller';

@Module({ controllers: [RegistryController] })
export class RegistryModule {
  static forRoot(gateway: RegistryGateway | null): DynamicModule {
    return {
      module: RegistryModule,
      providers: [{ provide: REGISTRY_GATEWAY, useValue: gateway }],
    };
  }
}
