import { Module, type DynamicModule } from '@nestjs/common';

import { RealtimeGateway } from '../realtime/realtime.gateway';
import { DevicesController } from './devices.controller';
import { DevicesService } from './devices.service';
import { PushGateway, type PushGatewayFactory } from './push-gateway';

@Module({ controllers: [DevicesController], providers: [DevicesService] })
export class PushModule {
  static forRoot(createPushGateway: PushGatewayFactory): DynamicModule {
    return {
      module: PushModule,
      global: true,
      providers: [
        { provide: PushGateway, inject: [RealtimeGateway], useFactory: createPushGateway },
      ],
      exports: [PushGateway],
    };
  }
}
