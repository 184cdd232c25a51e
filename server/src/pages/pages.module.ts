import { Module } from '@nestjs/common';

import { AccountModule } from '../account/account.module';
import { AuthModule } from '../auth/auth.module';
import { PagesController } from './pages.controller';

@Module({ imports: [AccountModule, AuthModule], controllers: [PagesController] })
export class PagesModule {}
