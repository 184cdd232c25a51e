import { Controller, Get, HttpStatus, Res } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import type { Response } from 'express';

import { Access } from '../common/decorators/access.decorators';
import { DatabaseService } from '../database/database.service';

@Controller('health')
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  // Phones behind one carrier address all probe this route, and a 429 would show them as offline.
  @Get()
  @Access('public')
  @SkipThrottle()
  async getHealth(@Res({ passthrough: true }) response: Response): Promise<{ status: string }> {
    try {
      await this.database.pool.query('SELECT 1');
      return { status: 'ok' };
    } catch {
      response.status(HttpStatus.SERVICE_UNAVAILABLE);
      return { status: 'database_unavailable' };
    }
  }
}
