// ─── postNotes ───────────────────────────────────────────────────────────────
// Decides when a call's notes get cards: at Post, at the end of the call, and for every text that arrives after either.

import { compact, uniq } from 'es-toolkit';
import { getCallKey, type Call, type CallKey } from '@domain/calls/call';
import { DomainError } from '@domain/common/errors';
import { RECAP_SOURCE_ID } from '@domain/notes/meetingNotes';
import { loadSystemContext } from '../access/members';
import { getCallReference } from '../calls/callAccess';
import type { CallableHandler } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { assertCanPostTopLevel, loadWritableConversation } from '../conversations/conversationStore';
import { synchronizeCard } from './notesCards';
import { indexTranscript } from './notesSearch';
import { loadJoinedCall, loadNotes, loadSectionTexts } from './notesStore';

interface NotesChange {
  sourceId: string;
  /** The writer, the speaker, or the requester of the summary. */
  userId: string;
  /** `startedAt` of a new segment of the transcript. */
  segmentTime?: number;
}

/** The first of `userIds` who may post in the conversation. */
async function findPosterId(dependencies: Dependencies, key: CallKey, userIds: string[]): Promise<string | undefined> {
  for (const userId of uniq(userIds)) {
    try {
      await loadWritableConversation(await loadSystemContext(dependencies, { ...key, userId }), key);
      return userId;
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  }
  return undefined;
}

async function postAllSources(dependencies: Dependencies, key: CallKey, recapPosterIds: string[]): Promise<void> {
  for (const { userId } of await loadSectionTexts(dependencies.firestore, key))
    await synchronizeCard(dependencies, key, userId, await findPosterId(dependencies, key, [userId]));
  await synchronizeCard(dependencies, key, RECAP_SOURCE_ID, await findPosterId(dependencies, key, recapPosterIds));
  await indexTranscript(dependencies, key);
}

export const postNotes: CallableHandler<'postNotes'> = async (key, context) => {
  await loadJoinedCall(context, key);
  assertCanPostTopLevel(context.caller, await loadWritableConversation(context, key));
  await postAllSources(context, key, [context.caller.userId]);
  if (Object.keys((await loadNotes(context.firestore, key)).cardIds).length === 0)
    throw new DomainError('notes-empty', `callId ${key.callId} has no text to post`);
};

export async function finalizeCallNotes(dependencies: Dependencies, call: Call | null): Promise<void> {
  if (!call || call.endedAt === null) return;
  const key = getCallKey(call);
  const { transcriptionStarterId } = await loadNotes(dependencies.firestore, key);
  await postAllSources(dependencies, key, compact([transcriptionStarterId, ...call.participantIds]));
}

export async function handleNotesChange(
  dependencies: Dependencies,
  key: CallKey,
  { sourceId, userId, segmentTime }: NotesChange,
): Promise<void> {
  const { firestore } = dependencies;
  const { isPosted, cardIds } = await loadNotes(firestore, key);
  if (cardIds[sourceId] !== undefined) {
    if (segmentTime === undefined) await synchronizeCard(dependencies, key, sourceId);
    else await indexTranscript(dependencies, key, segmentTime);
  } else if (isPosted || (await getCallReference(firestore, key).get()).data()?.endedAt) {
    await synchronizeCard(dependencies, key, sourceId, await findPosterId(dependencies, key, [userId]));
    if (sourceId === RECAP_SOURCE_ID) await indexTranscript(dependencies, key);
  }
}
