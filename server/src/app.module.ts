import { Module, type DynamicModule } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';

import { AccountModule } from './account/account.module';
import { AccessTokenModule } from './auth/access-token.module';
import { AuthModule } from './auth/auth.module';
import { ApiExceptionFilter } from './common/api-exception.filter';
import { AccessGuard } from './common/guards/access.guard';
import { AuthenticationGuard } from './common/guards/authentication.guard';
import { createRateLimitOptions } from './common/guards/rate-limit-options';
import { SchemaValidationPipe } from './common/schema-validation.pipe';
import type { Settings } from './config/settings';
import { DatabaseModule } from './database/database.module';
import { GroupsModule } from './groups/groups.module';
import { HealthModule } from './health/health.module';
import type { MailGateway } from './mail/mail-gateway';
import { PagesModule } from './pages/pages.module';
import { PasswordModule } from './password/password.module';
import { PositionsModule } from './positions/positions.module';
import type { PushGatewayFactory } from './push/push-gateway';
import { PushModule } from './push/push.module';
import { RealtimeModule } from './realtime/realtime.module';
import { GroupWriteModule } from './records/group-write.module';
import { RecordsModule } from './records/records.module';
import type { RegistryGateway } from './registry/registry-gateway';
import { RegistryModule } from './registry/registry.module';
import { StaffModule } from './staff/staff.module';
import { SyncModule } from './sync/sync.module';

/** What an entry point hands to the server. */
export interface ServerOptions {
  settings: Settings;
  /** Null disables registry lookups. */
  registryGateway: RegistryGateway | null;
  /** Null disables password reset. */
  mailGateway: MailGateway | null;
  createPushGateway: PushGatewayFactory;
}

@Module({})
export class AppModule {
  static forRoot({
    settings,
    registryGateway,
    mailGateway,
    createPushGateway,
  }: ServerOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          load: [(): Settings => settings],
        }),
        ThrottlerModule.forRoot(createRateLimitOptions(settings.AUTH_RATE_LIMIT_PER_MINUTE)),
        DatabaseModule,
        AccessTokenModule,
        RealtimeModule,
        // Express tries routes in order, and this one receives the most requests.
        PositionsModule,
        PushModule.forRoot(createPushGateway),
        GroupWriteModule,
        HealthModule,
        AuthModule,
        PasswordModule.forRoot(mailGateway),
        AccountModule,
        PagesModule,
        GroupsModule,
        StaffModule,
        RegistryModule.forRoot(registryGateway),
        SyncModule,
        // Last, because its `:collection` parameter matches every path under a group.
        RecordsModule,
      ],
      providers: [
        // Guards run in this order. The rate limit is per user, so authentication comes first.
        { provide: APP_GUARD, useClass: AuthenticationGuard },
        { provide: APP_GUARD, useClass: ThrottlerGuard },
        { provide: APP_GUARD, useClass: AccessGuard },
        { provide: APP_PIPE, useClass: SchemaValidationPipe },
        { provide: APP_FILTER, useClass: ApiExceptionFilter },
      ],
    };
  }
}
