// ─── callTrigger ─────────────────────────────────────────────────────────────
// Handles a change of a call: the room's cleanup, the summary, ringing pushes and missed calls.

import { difference, differenceWith, isEqual, uniqWith } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { getCallKey, getInvitation, type Call } from '@domain/calls/call';
import { formatCallPush } from '@domain/calls/callPush';
import type { CallInvitation } from '@domain/calls/callSummaries';
import { RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import type { Conversation } from '@domain/conversations/conversation';
import type { CallTarget } from '@domain/notifications/push';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';
import { notifyUsers } from '../notifications/notifyUsers';
import { dismissOnPhones } from '../notifications/unreadPushes';
import { getCallReference } from './callAccess';
import { synchronizeOngoingCall } from './callWrites';

type UserListName = 'ringingUserIds' | 'missedUserIds';

/** The invitations of the users whom `call` has in that list and `other` does not. */
function listAddedInvitations(call: Call | null, other: Call | null, listName: UserListName): CallInvitation[] {
  if (!call) return [];
  const userIds = difference(call[listName], other?.[listName] ?? []);
  return uniqWith(
    userIds.map((userId) => getInvitation(call, userId)),
    isEqual,
  );
}

function listInvitedUserIds(call: Call | undefined, invitation: CallInvitation, listName: UserListName): string[] {
  return call?.[listName].filter((userId) => isEqual(getInvitation(call, userId), invitation)) ?? [];
}

function getSourceKey(call: Call, { callerId, startTime }: CallInvitation): string {
  return `calls/${call.id}/${callerId}/${startTime}`;
}

async function loadOrigin(
  firestore: Firestore,
  call: Call,
  { callerId }: CallInvitation,
): Promise<{ actorId: string; conversation: Conversation | null; callerName: string }> {
  const [conversation, caller] = await Promise.all([
    getConversationReference(firestore, call).get(),
    getCollection(firestore, getMembersPath(call.workspaceId)).doc(callerId).get(),
  ]);
  return {
    actorId: callerId,
    conversation: conversation.data() ?? null,
    callerName: caller.data()?.displayName ?? '',
  };
}

function getRingingTarget({ workspaceId, conversationId, id, kind }: Call): CallTarget {
  return { kind: 'call', workspaceId, conversationId, callId: id, callKind: kind };
}

/** Rings each invited user once, and withdraws a queued push from those who are no longer being rung. */
function updateRinging(dependencies: Dependencies, call: Call, invitation: CallInvitation): Promise<void> {
  const { firestore } = dependencies;
  const reference = getCallReference(firestore, getCallKey(call));
  return notifyUsers(dependencies, {
    workspaceId: call.workspaceId,
    sourceKey: `${getSourceKey(call, invitation)}/ringing`,
    loadEvent: async (transaction) => {
      const userIds = listInvitedUserIds((await transaction.get(reference)).data(), invitation, 'ringingUserIds');
      const { callerName, ...origin } = await loadOrigin(firestore, call, invitation);
      return {
        ...origin,
        createdAt: invitation.startTime,
        audiences: [{ userIds, content: null, preferenceType: 'missed_call' }],
        pushExpiryTime: invitation.startTime + RING_TIMEOUT_MS,
        push: {
          ...formatCallPush('Incoming', call.kind, callerName),
          // The id that notifyUsers gives the missed-call push, which therefore replaces this one.
          id: hashText(getSourceKey(call, invitation)),
          target: getRingingTarget(call),
        },
      };
    },
  });
}

/** Stops the other phones of users who have answered or declined. */
async function dismissRinging(dependencies: Dependencies, before: Call | null, after: Call): Promise<void> {
  const userIds = difference(before?.ringingUserIds ?? [], [...after.ringingUserIds, ...after.missedUserIds]);
  await dismissOnPhones(dependencies, after.workspaceId, userIds, [getPushGroupId(getRingingTarget(after))]);
}

function notifyMissedUsers(dependencies: Dependencies, call: Call, invitation: CallInvitation): Promise<void> {
  const { firestore, clock } = dependencies;
  const { workspaceId, conversationId, kind } = call;
  const reference = getCallReference(firestore, getCallKey(call));
  return notifyUsers(dependencies, {
    workspaceId,
    sourceKey: getSourceKey(call, invitation),
    loadEvent: async (transaction) => {
      const userIds = listInvitedUserIds((await transaction.get(reference)).data(), invitation, 'missedUserIds');
      const { callerName, ...origin } = await loadOrigin(firestore, call, invitation);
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
  const missedInvitations = [
    ...listAddedInvitations(after, before, 'missedUserIds'),
    // Joining late withdraws a missed call.
    ...listAddedInvitations(before, after, 'missedUserIds'),
  ];
  const ringingInvitations = [
    ...listAddedInvitations(after, before, 'ringingUserIds'),
    ...listAddedInvitations(before, after, 'ringingUserIds'),
  ];
  await Promise.all([
    updateRoom(dependencies, before, after),
    before && after.endedAt === null && synchronizeOngoingCall(dependencies.firestore, getCallKey(after)),
    dismissRinging(dependencies, before, after),
    ...ringingInvitations.map((invitation) => updateRinging(dependencies, after, invitation)),
    ...missedInvitations.map((invitation) => notifyMissedUsers(dependencies, after, invitation)),
  ]);
}
