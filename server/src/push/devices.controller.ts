import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { registerDeviceSchema, type RegisterDeviceInput } from '@windrow/domain';

import type { Caller } from '../common/caller';
import { Access } from '../common/decorators/access.decorators';
import { CurrentCaller } from '../common/decorators/caller.decorators';
import { DevicesService } from './devices.service';

@Controller('me/devices')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Post()
  @Access('user')
  @HttpCode(HttpStatus.NO_CONTENT)
  registerDevice(
    @CurrentCaller() caller: Caller,
    @Body({ schema: registerDeviceSchema }) input: RegisterDeviceInput,
  ): Promise<void> {
    return this.devices.registerDevice(caller.sessionId, input.deviceToken);
  }
}
