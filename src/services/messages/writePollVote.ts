// ─── writePollVote ───────────────────────────────────────────────────────────
// Writes the user's own vote in a poll.

import { setDoc } from 'firebase/firestore';
import type { MessageKey } from '@domain/messages/message';
import { getPollVotesPath, type PollVote } from '@domain/polls/poll';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocumentReference } from '../common/collections';
import { runWrite } from '../common/requests';

export function writePollVote(firebase: FirebaseClient, key: MessageKey, vote: PollVote): Promise<void> {
  return runWrite(() => setDoc(getDocumentReference(firebase, getPollVotesPath(key), vote.id), vote));
}
