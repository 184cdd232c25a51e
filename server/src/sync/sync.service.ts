import { Injectable } from '@nestjs/common';
import {
  isCursorObsolete,
  requireRequestMember,
  type Member,
  type SyncReply,
  type SyncRequest,
} from '@windrow/domain';

import { PullService } from './pull.service';
import { UploadService } from './upload.service';

@Injectable()
export class SyncService {
  constructor(
    private readonly upload: UploadService,
    private readonly pull: PullService,
  ) {}

  async syncGroup(member: Member, request: SyncRequest): Promise<SyncReply> {
    requireRequestMember(request, member.id);
    const cursor = await this.pull.getLatestCursor(member);
    const isReset = isCursorObsolete(request.cursor, cursor);

    // Most syncs have nothing to send or receive.
    if (!isReset && request.cursor?.version === cursor.version && request.mutations.length === 0) {
      return {
        results: [],
        changes: {},
        deletions: {},
        cursor,
        hasMore: false,
        isReset,
        latestVersion: cursor.version,
      };
    }
    const results =
      isReset && request.deferOnReset ? [] : await this.upload.applyMutations(member, request);
    // The upload can raise the group's version past an obsolete cursor, which would then look valid.
    const page = await this.pull.pullPage(member, isReset ? { ...request, cursor: null } : request);
    return { results, ...page, isReset: isReset || page.isReset };
  }
}
