import { Global, Module } from '@nestjs/common';

import { GroupWriteService } from './group-write.service';

@Global()
@Module({ providers: [GroupWriteService], exports: [GroupWriteService] })
export class GroupWriteModule {}
