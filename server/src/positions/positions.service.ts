import { Injectable } from '@nestjs/common';
import {
  correctClientTime,
  DomainError,
  type Member,
  type Position,
  type PositionReport,
} from '@windrow/domain';
import { eq, getTableColumns } from 'drizzle-orm';

import { batchCalls } from '../database/batch-calls';
import { DatabaseService } from '../database/database.service';
import { positions } from '../database/schema';
import { RealtimeGateway, type GroupPosition } from '../realtime/realtime.gateway';
import { upsertPositions } from './position-upsert';

/** Keeps the event of a batch below the 8,000 bytes that a PostgreSQL notification holds. */
const MAX_BATCH_SIZE = 20;

/** Returns the newest of each member's `positions`. */
function selectNewestPositions(positions: readonly GroupPosition[]): GroupPosition[] {
  const oldestFirst = positions.toSorted(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
  return [...new Map(oldestFirst.map((position) => [position.memberId, position])).values()];
}

@Injectable()
export class PositionsService {
  private readonly storePosition = batchCalls<GroupPosition, number>(
    (batch) => this.storePositions(batch),
    MAX_BATCH_SIZE,
  );

  constructor(
    private readonly database: DatabaseService,
    private readonly realtime: RealtimeGateway,
  ) {}

  /** Stores the fix unless a newer one is stored, and returns the group's version. */
  async reportPosition(
    { id: memberId, groupId }: Member,
    report: PositionReport,
  ): Promise<{ version: number }> {
    const { lat, lng, heading = null, speed = null, accuracyM = null } = report;
    const at = correctClientTime(report.at, report.sentAt, new Date());
    const position = { groupId, memberId, lat, lng, heading, speed, accuracyM, at };
    return { version: await this.storePosition(position) };
  }

  /** Needs no member filter, because `finalizeWrite` erases a position when its sharing ends. */
  listPositions(groupId: string): Promise<Position[]> {
    const { groupId: groupIdColumn, ...columns } = getTableColumns(positions);
    return this.database.orm.select(columns).from(positions).where(eq(groupIdColumn, groupId));
  }

  /** Returns the group's version for each position of `batch`, or the error that refuses it. */
  private async storePositions(batch: readonly GroupPosition[]): Promise<(number | DomainError)[]> {
    const newestPositions = selectNewestPositions(batch);
    const results = await upsertPositions(this.database.pool, newestPositions);
    this.realtime.emitPositions(
      newestPositions.filter(({ memberId }) => results.get(memberId)?.isStored),
    );
    return batch.map(({ memberId }) => {
      const result = results.get(memberId);
      if (result) return Number(result.version);
      return new DomainError('invalid_state', `member ${memberId} has sharingLocation off`);
    });
  }
}
