import { Logger } from '@nestjs/common';
import {
  WebSocketGateway,
  WebSocketServer,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import { createAdapter } from '@socket.io/postgres-adapter';
import { DomainError, type Member, type Position, type ServerEvents } from '@windrow/domain';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import { AccessTokenService } from '../auth/access-token.service';
import type { Caller } from '../common/caller';
import { describeError } from '../common/describe-error';
import { DatabaseService } from '../database/database.service';

export type GroupPosition = Position & { groupId: string };

/** Events between server processes. */
interface ProcessEvents {
  positions_stored(positions: GroupPosition[]): void;
}

type SocketCaller = Caller & { member: Member };
type MemberSocket = Socket<DefaultEventsMap, ServerEvents, ProcessEvents, SocketCaller>;
type SocketServer = Server<DefaultEventsMap, ServerEvents, ProcessEvents, SocketCaller>;
type RoomKind = 'group' | 'member' | 'session';

function getRoomName(kind: RoomKind, id: string): string {
  return `${kind}:${id}`;
}

/** Emits events to phones. The PostgreSQL adapter forwards them to the other server processes. */
@WebSocketGateway({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 10_000 })
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  @WebSocketServer() private readonly server!: SocketServer;
  private readonly logger = new Logger(RealtimeGateway.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly accessTokens: AccessTokenService,
  ) {}

  afterInit(server: SocketServer): void {
    server.adapter(
      createAdapter(this.database.pool, {
        errorHandler: (error) => this.logger.warn(describeError(error)),
      }),
    );
    server.on('positions_stored', (positions) => this.emitLocalPositions(positions));
    server.use(async (socket, next) => {
      try {
        socket.data = await this.authenticateSocket(socket);
        next();
      } catch (error) {
        next(new Error(error instanceof DomainError ? error.code : 'internal_error'));
      }
    });
  }

  async handleConnection(socket: MemberSocket): Promise<void> {
    const { member, sessionId, tokenExpiresAtMs } = socket.data;
    const expiryTimer = setTimeout(() => socket.disconnect(true), tokenExpiresAtMs - Date.now());
    socket.once('disconnect', () => clearTimeout(expiryTimer));
    await socket.join([
      getRoomName('group', member.groupId),
      getRoomName('member', member.id),
      getRoomName('session', sessionId),
    ]);
    // Access that was revoked between the handshake and the join missed this socket.
    await this.authenticateSocket(socket).catch(() => socket.disconnect(true));
  }

  getRoom(kind: RoomKind, id: string): ReturnType<SocketServer['to']> {
    return this.server.to(getRoomName(kind, id));
  }

  /** Sends the other processes one event for all of `positions`, because each event is a query. */
  emitPositions(positions: GroupPosition[]): void {
    if (positions.length === 0) return;
    this.emitLocalPositions(positions);
    this.server.serverSideEmit('positions_stored', positions);
  }

  disconnectSockets(kind: RoomKind, id: string): void {
    this.getRoom(kind, id).disconnectSockets(true);
  }

  private emitLocalPositions(positions: GroupPosition[]): void {
    for (const { groupId, ...position } of positions) {
      this.getRoom('group', groupId).local.emit('position_updated', position);
    }
  }

  private async authenticateSocket(socket: MemberSocket): Promise<SocketCaller> {
    const { member, ...caller } = await this.accessTokens.authenticateCaller(
      socket.handshake.auth.token,
    );
    if (!member) throw new DomainError('not_a_member', 'caller has no active membership');
    return { ...caller, member };
  }
}
