import { Module } from '@nestjs/common';

import { AttemptLimitService } from './attempt-limit.service';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { KeyedHashService } from './keyed-hash.service';
import { SessionService } from './session.service';

@Module({
  controllers: [AuthController],
  providers: [AuthService, SessionService, AttemptLimitService, KeyedHashService],
  exports: [AuthService, SessionService, AttemptLimitService, KeyedHashService],
})
export class AuthModule {}
