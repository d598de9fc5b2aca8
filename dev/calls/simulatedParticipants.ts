// ─── simulatedParticipants ───────────────────────────────────────────────────
// Joins members to a call through the real callables, without a device.

import { isUserInCall, type CallKey } from '@domain/calls/call';
import type { CallKind } from '@domain/calls/callSummaries';
import { HOUR_MS } from '@domain/common/durations';
import { GENERAL_CHANNEL_ID, type ConversationKey } from '@domain/conversations/conversation';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCallReference } from '@functions/calls/callAccess';
import { getHeartbeatReference } from '@functions/calls/callHeartbeats';
import { removeConnections } from '@functions/calls/callTransitions';
import { updateCall } from '@functions/calls/callWrites';
import type { TokenClaims } from '@functions/common/callable';
import { getCollection, requireData } from '@functions/common/collections';
import { getConversationReference } from '@functions/conversations/conversationStore';
import type { LocalBackend } from '../seed/localBackend';
import { SIMULATED_CONNECTION_ID } from './simulatedConnections';

/** Starts the call if there is none. The heartbeat has a future timestamp, so the participant remains for an hour. */
export async function joinSimulatedParticipant(
  backend: LocalBackend,
  account: TokenClaims,
  { workspaceId, conversationId }: ConversationKey,
  kind: CallKind = 'voice',
): Promise<CallKey> {
  const { firestore, clock } = backend.dependencies;
  const key = { workspaceId, conversationId };
  const { callId } = await backend.callFunction(account, 'joinCall', {
    ...key,
    kind,
    connectionId: SIMULATED_CONNECTION_ID,
  });
  await getHeartbeatReference(firestore, callId, account.userId).update({
    receivedAt: new Date(clock.getTime() + HOUR_MS),
  });
  return { ...key, callId };
}

async function createGuest(
  backend: LocalBackend,
  inviter: TokenClaims,
  key: ConversationKey,
  name: string,
): Promise<TokenClaims> {
  const { workspaceId, conversationId } = key;
  const admins = await getCollection(backend.dependencies.firestore, getMembersPath(workspaceId))
    .where('role', '==', 'admin')
    .get();
  const admin = await backend.createSession(admins.docs[0]?.id ?? inviter.userId);
  const guest = await backend.createAccount(name);
  const { code } = await backend.callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 });
  await backend.callFunction(guest, 'joinWorkspace', { code });
  await backend.callFunction(admin, 'revokeInvite', { workspaceId, code });
  if (conversationId !== GENERAL_CHANNEL_ID)
    await backend.callFunction(inviter, 'addChannelMembers', { workspaceId, conversationId, userIds: [guest.userId] });
  return guest;
}

/** Adds a member of the conversation who is not in the call, or else a new member of the channel. */
export async function addSimulatedParticipant(backend: LocalBackend, caller: TokenClaims, key: CallKey): Promise<void> {
  const { firestore } = backend.dependencies;
  const call = requireData(await getCallReference(firestore, key).get());
  const { memberIds } = requireData(await getConversationReference(firestore, key).get());
  const absentId = memberIds.find((userId) => !isUserInCall(call, userId));
  const account =
    absentId === undefined
      ? await createGuest(backend, caller, key, `Guest ${memberIds.length + 1}`)
      : await backend.createSession(absentId);
  await joinSimulatedParticipant(backend, account, key);
}

export async function removeSimulatedParticipants({ dependencies }: LocalBackend, key: CallKey): Promise<void> {
  await updateCall(dependencies.firestore, key, (call) =>
    removeConnections(
      call,
      ({ connectionId }) => connectionId === SIMULATED_CONNECTION_ID,
      dependencies.clock.getTime(),
    ),
  );
}

/** Subtracts `durationMs` from the call's timestamps. */
export async function advanceCallTime({ dependencies }: LocalBackend, key: CallKey, durationMs: number): Promise<void> {
  await updateCall(dependencies.firestore, key, (call) => ({
    ...call,
    startedAt: call.startedAt - durationMs,
    answeredAt: call.answeredAt && call.answeredAt - durationMs,
    expiresAt: call.expiresAt && call.expiresAt - durationMs,
  }));
}
