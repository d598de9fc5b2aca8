// ─── ringing ─────────────────────────────────────────────────────────────────
// The callables that invite a member to a call in progress, and that decline a call.

import { isUserInCall } from '@domain/calls/call';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { assertNotBlocked } from '../access/blocks';
import { loadEntitlements } from '../billing/entitlements';
import type { CallableHandler } from '../common/callable';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { loadWritableConversation } from '../conversations/conversationStore';
import { loadRecipients } from '../notifications/recipients';
import { assertRecipientNotBlocked } from './callAccess';
import { assertCallCapacity, markDeclined, startRinging } from './callTransitions';
import { updateCall } from './callWrites';

/** Per caller and recipient. */
const RING_RATE_LIMIT: RateLimit = { name: 'ringCallMember', maxAttemptCount: 5, windowMs: 10 * MINUTE_MS };

export const ringCallMember: CallableHandler<'ringCallMember'> = async ({ userId, ...key }, context) => {
  const { firestore, callRoomProvider, clock } = context;
  const callerId = context.caller.userId;
  const conversation = await loadWritableConversation(context, key);
  const [entitlements, recipients] = await Promise.all([
    loadEntitlements(context, key.workspaceId),
    loadRecipients(context, key.workspaceId, { actorId: callerId, conversation }, [userId]),
    assertNotBlocked(context, [userId]),
    assertRecipientNotBlocked(context, userId),
  ]);
  if (recipients.length === 0 || !conversation.memberIds.includes(userId))
    throw new DomainError('call-recipient-unavailable', `userId ${userId} is not in conversationId ${conversation.id}`);
  await consumeRateLimit(context, RING_RATE_LIMIT, `${callerId}:${userId}`);
  const call = await updateCall(firestore, key, (current) => {
    if (!isUserInCall(current, callerId)) throw new DomainError('call-participant-required');
    assertCallCapacity(current, userId, entitlements, callRoomProvider.getMaxParticipantCount());
    return startRinging(current, userId, { callerId, startTime: clock.getTime() });
  });
  if (call?.endedAt !== null) throw new DomainError('call-ended');
};

export const declineCall: CallableHandler<'declineCall'> = async (key, { firestore, clock, caller }) => {
  await updateCall(firestore, key, (call) => markDeclined(call, caller.userId, clock.getTime()));
};
