import { Module } from '@nestjs/common';

import { AttemptLimitService } from './attempt-limit.service';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { SessionService } from './session.service';

@Module({
  controllers: [AuthController],
  providers: [AuthService, SessionService, AttemptLimitService],
  exports: [AuthService, SessionService, AttemptLimitService],
})
export class AuthModule {}
