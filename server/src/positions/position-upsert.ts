import type { GroupPosition } from '../realtime/realtime.gateway';
import type { Pool } from 'pg';

export interface UpsertResult {
  memberId: string;
  /** The version of the member's group. */
  version: string;
  isStored: boolean;
}

const SELECT_SHARING_MEMBER = `
  SELECT FROM members
  WHERE group_id = "groupId" AND id = "memberId" AND status = 'active' AND sharing_location`;

// FOR SHARE orders this statement against a write that ends sharing: either the statement stores
// nothing, or that write waits and then erases the fix. SKIP LOCKED drops the fix of a member whose
// row is being written, because waiting would delay other groups and could deadlock with that write.
// ORDER BY prevents a deadlock with another batch. OFFSET 0 keeps the last subquery an index lookup
// per fix, which the planner could otherwise turn into a scan of all members.
const UPSERT_STATEMENT = {
  name: 'upsert_positions',
  text: `
    WITH fixes AS (
      SELECT * FROM json_to_recordset($1) AS fix("groupId" uuid, "memberId" uuid, lat float8,
        lng float8, heading float8, speed float8, "accuracyM" float8, at timestamptz)
    ), stored_fixes AS (
      INSERT INTO positions (group_id, member_id, lat, lng, heading, speed, accuracy_m, at)
      SELECT * FROM fixes
      WHERE EXISTS (${SELECT_SHARING_MEMBER} FOR SHARE SKIP LOCKED)
      ORDER BY "memberId"
      ON CONFLICT (group_id, member_id) DO UPDATE
      SET lat = excluded.lat, lng = excluded.lng, heading = excluded.heading,
        speed = excluded.speed, accuracy_m = excluded.accuracy_m, at = excluded.at
      WHERE positions.at <= excluded.at
      RETURNING member_id
    )
    SELECT "memberId", (SELECT version FROM group_versions WHERE group_id = "groupId"),
      "memberId" IN (SELECT member_id FROM stored_fixes) AS "isStored"
    FROM fixes WHERE EXISTS (${SELECT_SHARING_MEMBER} OFFSET 0)`,
};

/**
 * Stores each of `positions`, which has at most one per member, unless a newer one is stored.
 * Members who are not sharing have no result.
 */
export async function upsertPositions(
  pool: Pool,
  positions: GroupPosition[],
): Promise<Map<string, UpsertResult>> {
  const { rows } = await pool.query<UpsertResult>({
    ...UPSERT_STATEMENT,
    values: [JSON.stringify(positions)],
  });
  return new Map(rows.map((row) => [row.memberId, row]));
}
