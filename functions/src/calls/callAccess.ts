// ─── callAccess ──────────────────────────────────────────────────────────────
// Reads a call on behalf of a caller, and checks which users the caller may invite.

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { getCallsPath, type Call, type CallKey } from '@domain/calls/call';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import type { Conversation } from '@domain/conversations/conversation';
import { listBlockerIds } from '../access/blocks';
import type { CallContext, MemberCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { loadReadableConversation } from '../conversations/conversationStore';

export function getCallReference(firestore: Firestore, key: CallKey): DocumentReference<Call, Stored<Call>> {
  return getCollection(firestore, getCallsPath(key)).doc(key.callId);
}

/** Throws `not-found` for a missing call and for one in a conversation that the caller cannot read. */
export async function loadReadableCall(
  context: CallContext<MemberCaller>,
  key: CallKey,
  transaction?: Transaction,
): Promise<{ call: Call; conversation: Conversation }> {
  const conversation = await loadReadableConversation(context, key, transaction);
  const reference = getCallReference(context.firestore, key);
  return { conversation, call: requireData(await (transaction ? transaction.get(reference) : reference.get())) };
}

/** Throws `call-recipient-blocked` if the caller has blocked `userId`. */
export async function assertRecipientNotBlocked(
  { firestore, caller }: CallContext<MemberCaller>,
  userId: string,
): Promise<void> {
  if ((await listBlockerIds(firestore, caller.member.workspaceId, userId, [caller.userId])).length > 0)
    throw new DomainError('call-recipient-blocked', `userId ${caller.userId} has blocked userId ${userId}`);
}
