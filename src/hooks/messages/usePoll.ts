// ─── usePoll ─────────────────────────────────────────────────────────────────
// A poll's votes, and the requests that create and close a poll.

import { isEqual, xor } from 'es-toolkit';
import { useState } from 'react';
import { getMessageLocation, type Message } from '@domain/messages/message';
import { getPollVotesPath, type PollVote } from '@domain/polls/poll';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createDocumentOverlay } from '@/services/common/documentWrites';
import { buildWriteOperation } from '@/services/outbox/outboxEntry';
import { useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';
import { useQueuedWrites } from '../outbox/useOutboxEntries';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

interface PollVoting {
  votes: Message<'poll'>['votes'];
  /** Choosing a chosen option withdraws it. */
  toggleOption: (optionIndex: number) => void;
}

/** The component must be remounted for another message. */
/** Shows the user's own choice before the server has counted it. */
export function usePollVotes(message: Message<'poll'>): PollVoting {
  const { userId } = useSession();
  const submitOperation = useSubmitOperation();
  const workspaceId = useWorkspace().id;
  const path = getPollVotesPath(getMessageLocation(workspaceId, message));
  const queuedVote = createDocumentOverlay(path, userId).applyWrites(null, useQueuedWrites([path]));
  const [pendingVote, setPendingVote] = useState<{ indexes: number[]; isWritten: boolean } | null>(null);
  const storedIndexes = message.votes[userId] ?? [];
  if (pendingVote?.isWritten && isEqual(pendingVote.indexes, storedIndexes)) setPendingVote(null);
  const ownIndexes = pendingVote?.indexes ?? queuedVote?.optionIndexes ?? storedIndexes;

  const toggleOption = (optionIndex: number): void => {
    const keptIndexes = ownIndexes.filter((index) => message.poll.isMultipleChoice || index === optionIndex);
    const indexes = xor(keptIndexes, [optionIndex]);
    const settleWrite = (next: typeof pendingVote): void =>
      setPendingVote((current) => (current?.indexes === indexes ? next : current));
    setPendingVote({ indexes, isWritten: false });
    const fields = { optionIndexes: indexes } satisfies Partial<PollVote>;
    const operation = buildWriteOperation(
      {
        workspaceId,
        conversationId: message.conversationId,
        subject: 'vote',
        text: message.text,
        writes: [{ type: 'set', path, id: userId, fields }],
      },
      `vote:${message.id}`,
    );
    submitOperation(operation).then(
      (isApplied) => settleWrite(isApplied ? { indexes, isWritten: true } : null),
      (error: unknown) => {
        settleWrite(null);
        showErrorToast(error);
      },
    );
  };
  return { votes: { ...message.votes, [userId]: ownIndexes }, toggleOption };
}

export function useCreatePoll(): RequestFunction<'createPoll'> {
  return useRequest('createPoll');
}

export function useClosePollMutation(): CallableMutation<'closePoll'> {
  return useCallable('closePoll');
}
