import { Injectable } from '@nestjs/common';
import {
  correctClientTime,
  DomainError,
  type Member,
  type Position,
  type PositionReport,
} from '@windrow/domain';
import { eq, getTableColumns } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';
import { positions } from '../database/schema';
import { RealtimeGateway } from '../realtime/realtime.gateway';

// FOR SHARE orders this statement against a write that ends sharing: either the statement sees the
// change and stores nothing, or that write waits and then erases the fix. The group is not locked.
const UPSERT_POSITION_STATEMENT = {
  name: 'upsert_position',
  text: `
    WITH sharing_member AS (
      SELECT group_id, id FROM members
      WHERE group_id = $1 AND id = $2 AND status = 'active' AND sharing_location
      FOR SHARE
    ), stored_position AS (
      INSERT INTO positions (group_id, member_id, lat, lng, heading, speed, accuracy_m, at)
      SELECT group_id, id, $3, $4, $5, $6, $7, $8 FROM sharing_member
      ON CONFLICT (group_id, member_id) DO UPDATE
      SET lat = $3, lng = $4, heading = $5, speed = $6, accuracy_m = $7, at = $8
      WHERE positions.at <= $8
      RETURNING member_id
    )
    SELECT version, EXISTS (SELECT FROM stored_position) AS "isStored"
    FROM sharing_member JOIN group_versions USING (group_id)`,
};

@Injectable()
export class PositionsService {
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
    const { rows } = await this.database.pool.query<{ version: string; isStored: boolean }>({
      ...UPSERT_POSITION_STATEMENT,
      values: [groupId, memberId, lat, lng, heading, speed, accuracyM, at],
    });
    const [row] = rows;
    if (!row) throw new DomainError('invalid_state', `member ${memberId} has sharingLocation off`);

    if (row.isStored) {
      const position: Position = { memberId, lat, lng, heading, speed, accuracyM, at };
      this.realtime.getRoom('group', groupId).emit('position_updated', position);
    }
    return { version: Number(row.version) };
  }

  /** Needs no member filter, because `finalizeWrite` erases a position when its sharing ends. */
  listPositions(groupId: string): Promise<Position[]> {
    const { groupId: groupIdColumn, ...columns } = getTableColumns(positions);
    return this.database.orm.select(columns).from(positions).where(eq(groupIdColumn, groupId));
  }
}
