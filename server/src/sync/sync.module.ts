import { Module } from '@nestjs/common';

import { PullService } from './pull.service';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';
import { UploadService } from './upload.service';

@Module({ controllers: [SyncController], providers: [SyncService, PullService, UploadService] })
export class SyncModule {}
