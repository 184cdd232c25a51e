import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createHmac } from 'node:crypto';

import type { Settings } from '../config/settings';

/** Hashes low-entropy values, which a copy of the database must not reveal by brute force. */
@Injectable()
export class KeyedHashService {
  constructor(private readonly config: ConfigService<Settings, true>) {}

  hashText(text: string): string {
    return createHmac('sha256', this.config.get('JWT_SECRET')).update(text).digest('hex');
  }
}
