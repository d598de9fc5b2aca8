// ─── callTrigger ─────────────────────────────────────────────────────────────
// Runs what follows from a change of a call: the room's cleanup, the ringing push and missed-call notifications.

import { differenceWith, isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { getCallKey, type Call } from '@domain/calls/call';
import { formatCallPush } from '@domain/calls/callPush';
import { getRingDeadline } from '@domain/calls/callTiming';
import type { Conversation } from '@domain/conversations/conversation';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';
import { notifyUsers } from '../notifications/notifyUsers';
import { pushToUsers } from '../notifications/pushToUsers';
import { getCallReference } from './callAccess';

async function loadOrigin(
  firestore: Firestore,
  call: Call,
): Promise<{ actorId: string; conversation: Conversation | null; callerName: string }> {
  const [conversation, caller] = await Promise.all([
    getConversationReference(firestore, call).get(),
    getCollection(firestore, getMembersPath(call.workspaceId)).doc(call.callerId).get(),
  ]);
  return {
    actorId: call.callerId,
    conversation: conversation.data() ?? null,
    callerName: caller.data()?.displayName ?? '',
  };
}

async function pushRinging(dependencies: Dependencies, created: Call): Promise<void> {
  const { firestore, clock } = dependencies;
  const { workspaceId, conversationId, kind } = created;
  const reference = getCallReference(firestore, getCallKey(created));
  const [snapshot, { callerName, ...origin }] = await Promise.all([reference.get(), loadOrigin(firestore, created)]);
  const timeToLiveMs = getRingDeadline(created) - clock.getTime();
  if (timeToLiveMs <= 0) return;
  await pushToUsers(dependencies, {
    ...origin,
    workspaceId,
    type: 'missed_call',
    userIds: snapshot.data()?.ringingUserIds ?? [],
    timeToLiveMs,
    message: {
      ...formatCallPush('Incoming', kind, callerName),
      // The id that notifyUsers gives the missed-call push, which therefore replaces this one.
      id: hashText(reference.path),
      target: { kind: 'call', workspaceId, conversationId },
    },
  });
}

function notifyMissedUsers(dependencies: Dependencies, call: Call): Promise<void> {
  const { firestore, clock } = dependencies;
  const { workspaceId, conversationId, kind } = call;
  const reference = getCallReference(firestore, getCallKey(call));
  return notifyUsers(dependencies, {
    workspaceId,
    sourceKey: reference.path,
    loadEvent: async (transaction) => {
      const userIds = (await transaction.get(reference)).data()?.missedUserIds ?? [];
      const { callerName, ...origin } = await loadOrigin(firestore, call);
      return {
        ...origin,
        createdAt: clock.getTime(),
        audiences: [{ userIds, content: { type: 'missed_call', targetId: call.id, conversationId, kind } }],
        push: {
          ...formatCallPush('Missed', kind, callerName),
          target: { kind: 'conversation', workspaceId, conversationId },
        },
      };
    },
  });
}

async function updateRoom({ callRoomProvider }: Dependencies, before: Call | null, after: Call): Promise<void> {
  if (after.endedAt !== null) return callRoomProvider.destroyRoom(after.roomName);
  for (const connection of differenceWith(before?.connections ?? [], after.connections, isEqual))
    await callRoomProvider.removeParticipant(after.roomName, connection);
}

/** Idempotent, since a failure of any part retries all. */
export async function handleCallChange(
  dependencies: Dependencies,
  before: Call | null,
  after: Call | null,
): Promise<void> {
  if (!after) return before?.endedAt === null ? dependencies.callRoomProvider.destroyRoom(before.roomName) : undefined;
  await Promise.all([
    updateRoom(dependencies, before, after),
    !before && after.ringingUserIds.length > 0 && pushRinging(dependencies, after),
    !isEqual(before?.missedUserIds ?? [], after.missedUserIds) && notifyMissedUsers(dependencies, after),
  ]);
}
