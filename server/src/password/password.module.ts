import { Module, type DynamicModule } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module';
import { MAIL_GATEWAY, type MailGateway } from '../mail/mail-gateway';
import { PasswordResetService } from './password-reset.service';
import { PasswordController } from './password.controller';
import { PasswordService } from './password.service';

@Module({
  imports: [AuthModule],
  controllers: [PasswordController],
  providers: [PasswordService, PasswordResetService],
})
export class PasswordModule {
  static forRoot(mailGateway: MailGateway | null): DynamicModule {
    return {
      module: PasswordModule,
      providers: [{ provide: MAIL_GATEWAY, useValue: mailGateway }],
    };
  }
}
