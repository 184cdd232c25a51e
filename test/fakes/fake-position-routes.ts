import { correctClientTime, DomainError, positionReportSchema } from '@windrow/domain';

import type { FakeRequest, FakeRoute } from './fake-route';

function reportPosition({ database, member, body }: FakeRequest) {
  const { id: memberId, sharingLocation } = member;
  if (!sharingLocation) {
    throw new DomainError('invalid_state', `member ${memberId} has sharingLocation off`);
  }
  const { lat, lng, heading = null, speed = null, accuracyM = null } = body;
  const at = correctClientTime(body.at, body.sentAt, new Date());
  const storedPosition = database.positionByMemberId.get(memberId);
  if (!storedPosition || storedPosition.at <= at) {
    database.positionByMemberId.set(memberId, {
      memberId,
      lat,
      lng,
      heading,
      speed,
      accuracyM,
      at,
    });
  }
  return { version: database.version };
}

export const POSITION_ROUTES: FakeRoute[] = [
  {
    pattern: 'POST /positions',
    access: 'member',
    bodySchema: positionReportSchema,
    handleRequest: reportPosition,
  },
  {
    pattern: 'GET /groups/:groupId/positions',
    access: 'member',
    handleRequest: ({ database }) => ({ items: [...database.positionByMemberId.values()] }),
  },
];
