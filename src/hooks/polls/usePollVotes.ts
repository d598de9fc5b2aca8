// ─── usePollVotes ────────────────────────────────────────────────────────────
// A poll's votes, with the user's own choice shown before the server has counted it.

import { isEqual, xor } from 'es-toolkit';
import { useState } from 'react';
import { getMessageLocation, type Message } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { writePollVote } from '@/services/messages/writePollVote';

interface PollVoting {
  votes: Message<'poll'>['votes'];
  /** Choosing a chosen option withdraws it. */
  toggleOption: (optionIndex: number) => void;
}

/** The component must be remounted for another message. */
export function usePollVotes(message: Message<'poll'>): PollVoting {
  const { firebase, userId } = useSession();
  const workspaceId = useWorkspace().id;
  const [pending, setPending] = useState<{ indexes: number[]; isWritten: boolean } | null>(null);
  const storedIndexes = message.votes[userId] ?? [];
  if (pending?.isWritten && isEqual(pending.indexes, storedIndexes)) setPending(null);
  const ownIndexes = pending?.indexes ?? storedIndexes;

  const toggleOption = (optionIndex: number): void => {
    const keptIndexes = ownIndexes.filter((index) => message.poll.isMultipleChoice || index === optionIndex);
    const indexes = xor(keptIndexes, [optionIndex]);
    const settleWrite = (next: typeof pending): void =>
      setPending((current) => (current?.indexes === indexes ? next : current));
    setPending({ indexes, isWritten: false });
    writePollVote(firebase, getMessageLocation(workspaceId, message), { id: userId, optionIndexes: indexes }).then(
      () => settleWrite({ indexes, isWritten: true }),
      (error: unknown) => {
        settleWrite(null);
        showErrorToast(error);
      },
    );
  };
  return { votes: { ...message.votes, [userId]: ownIndexes }, toggleOption };
}
