// ─── joinCallRoom ───────────────────────────────────────────────────────────
// Joins one of a call's current connections to the media server's room.

import { DomainError } from '@domain/common/errors';
import type { CallableHandler } from '../common/callable';
import { loadReadableCall } from './callAccess';

/** Needs no transaction: `join.handleId` predates this read, so any later removal destroys that handle. */
export const joinCallRoom: CallableHandler<'joinCallRoom'> = async ({ connectionId, join, ...key }, context) => {
  const { call } = await loadReadableCall(context, key);
  if (call.endedAt !== null) throw new DomainError('call-ended');
  const connection = call.connections.find(({ userId }) => userId === context.caller.userId);
  if (!connection) throw new DomainError('call-connection-lost');
  if (connection.connectionId !== connectionId) throw new DomainError('call-moved');
  await context.callRoomProvider.joinRoom(call.roomName, connection, join);
};
