import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { JwtModule, type JwtModuleOptions } from '@nestjs/jwt';
import { createSecretKey } from 'node:crypto';

import type { Settings } from '../config/settings';
import { AccessTokenService } from './access-token.service';

function createJwtOptions(config: ConfigService<Settings, true>): JwtModuleOptions {
  return {
    // A string secret would be converted to a key object on every request.
    secret: createSecretKey(config.get('JWT_SECRET'), 'utf8'),
    signOptions: { algorithm: 'HS256', expiresIn: '15m' },
    verifyOptions: { algorithms: ['HS256'] },
  };
}

@Global()
@Module({
  imports: [JwtModule.registerAsync({ inject: [ConfigService], useFactory: createJwtOptions })],
  providers: [AccessTokenService],
  exports: [AccessTokenService],
})
export class AccessTokenModule {}
