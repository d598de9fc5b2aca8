// ─── polls ───────────────────────────────────────────────────────────────────
// Creates and closes polls, and keeps the votes on a message equal to the documents that the voters own.

import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { canClosePoll } from '@domain/access/conversationAccess';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { EMPTY_MESSAGE_CONTENT, type MessageKey } from '@domain/messages/message';
import { getPollVotesPath } from '@domain/polls/poll';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { retryOnConflict, runContendedTransaction } from '../common/optimisticWrites';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { loadWritableConversation } from '../conversations/conversationStore';
import type { MessageChange } from '../messages/messageChange';
import { getMessageReference, requireUndeletedMessage } from '../messages/messageStore';
import { postMessage } from '../messages/messageWrites';

const POLL_RATE_LIMIT: RateLimit = { name: 'createPoll', maxAttemptCount: 30, windowMs: 10 * MINUTE_MS };

export const createPoll: CallableHandler<'createPoll'> = async (
  { question, options, isMultipleChoice, ...location },
  context,
) => {
  await consumeRateLimit(context, POLL_RATE_LIMIT, context.caller.userId);
  await postMessage(context, location, () => ({
    kindFields: { kind: 'poll', poll: { options, isMultipleChoice, isClosed: false }, votes: {} },
    origin: 'user',
    content: { ...EMPTY_MESSAGE_CONTENT, text: question },
  }));
};

export const closePoll: CallableHandler<'closePoll'> = async (key, context) => {
  await loadWritableConversation(context, key);
  await retryOnConflict(async () => {
    const snapshot = await getMessageReference(context.firestore, key).get();
    const message = requireUndeletedMessage(snapshot);
    if (message.kind !== 'poll') throw new DomainError('invalid-request', `messageId ${key.messageId} is not a poll`);
    if (!canClosePoll(context.caller.member, message))
      throw new DomainError('access-denied', `messageId ${key.messageId} has another author`);
    const precondition = { lastUpdateTime: snapshot.updateTime };
    await snapshot.ref.update('poll.isClosed', true, 'updatedAt', FieldValue.serverTimestamp(), precondition);
  });
};

/** Locks only the voter's document and writes only their key, so simultaneous votes do not abort each other. */
export async function copyPollVote(
  { firestore }: Dependencies,
  { userId, ...key }: MessageKey & { userId: string },
): Promise<void> {
  const messageReference = getMessageReference(firestore, key);
  const voteReference = getCollection(firestore, getPollVotesPath(key)).doc(userId);
  if ((await messageReference.get()).data()?.kind !== 'poll') return void (await voteReference.delete());
  await runContendedTransaction(firestore, async (transaction) => {
    const indexes = (await transaction.get(voteReference)).data()?.optionIndexes ?? [];
    const value = indexes.length > 0 ? indexes : FieldValue.delete();
    transaction.update(
      messageReference,
      new FieldPath('votes', userId),
      value,
      'updatedAt',
      FieldValue.serverTimestamp(),
    );
  });
}

/** Also runs after a vote that raced the deletion has been copied to the tombstone. */
export async function deletePollVotes({ firestore }: Dependencies, change: MessageChange): Promise<void> {
  const { before, after } = change;
  if (after.deletedAt === null || (before?.kind !== 'poll' && !('votes' in after))) return;
  const key = { ...change, messageId: after.id };
  await firestore.recursiveDelete(firestore.collection(getPollVotesPath(key)));
  const snapshot = await getMessageReference(firestore, key).get();
  if (snapshot.get('votes') !== undefined) await snapshot.ref.update('votes', FieldValue.delete());
}
