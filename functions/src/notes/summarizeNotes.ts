// ─── summarizeNotes ──────────────────────────────────────────────────────────
// Summarizes a call's notes and transcript for one credit. A repeated or failed request costs nothing.

import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallKey } from '@domain/calls/call';
import { DomainError } from '@domain/common/errors';
import { RECAP_SOURCE_ID, type MeetingNotes } from '@domain/notes/meetingNotes';
import { SUMMARY_TIMEOUT_MS } from '@domain/notes/notesCallables';
import { getMembersPath } from '@domain/workspaces/workspace';
import { reverseCharge, spendAiCredit } from '../billing/balances';
import type { CallableHandler } from '../common/callable';
import { hashText } from '../common/crypto';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { loadWritableConversation } from '../conversations/conversationStore';
import { loadJoinedCall, loadSectionTexts, loadTranscriptTexts, updateNotes, type AttributedText } from './notesStore';
import { handleNotesChange } from './postNotes';

async function loadMeetingText(firestore: Firestore, key: CallKey): Promise<string> {
  const [sections, segments] = await Promise.all([
    loadSectionTexts(firestore, key),
    loadTranscriptTexts(firestore, key),
  ]);
  const userIds = uniq([...sections, ...segments].map(({ userId }) => userId));
  if (userIds.length === 0) throw new DomainError('notes-empty', `callId ${key.callId} has no text to summarize`);
  const members = await loadDocumentsById(firestore, getMembersPath(key.workspaceId), userIds);
  const formatTexts = (texts: AttributedText[]): string =>
    texts.map(({ userId, text }) => `## ${members.get(userId)?.displayName ?? ''}\n${text}`).join('\n');
  return `# Notes\n${formatTexts(sections)}\n\n# Transcript\n${formatTexts(segments)}`;
}

function getSkipReason(notes: MeetingNotes, sourceHash: string, time: number): 'inProgress' | 'unchanged' | null {
  if (notes.summaryStartedAt !== null && time - notes.summaryStartedAt < SUMMARY_TIMEOUT_MS) return 'inProgress';
  return notes.summarySourceHash === sourceHash ? 'unchanged' : null;
}

export const summarizeNotes: CallableHandler<'summarizeNotes'> = async (key, context) => {
  const { firestore, clock, summarizer } = context;
  await loadJoinedCall(context, key);
  await loadWritableConversation(context, key);
  summarizer.assertConfigured();
  const meetingText = await loadMeetingText(firestore, key);
  const summarySourceHash = hashText(meetingText);
  const summaryStartedAt = clock.getTime();
  const previousNotes = await updateNotes(firestore, key, (notes) =>
    getSkipReason(notes, summarySourceHash, summaryStartedAt) ? null : { summaryStartedAt },
  );
  const skipReason = getSkipReason(previousNotes, summarySourceHash, summaryStartedAt);
  if (skipReason) return { outcome: skipReason };

  // If the process terminates before it reverses this charge, the next attempt has the same id and uses it.
  const summaryCount = previousNotes.summaryCount + 1;
  const chargeKey = { workspaceId: key.workspaceId, chargeId: `summary:${key.callId}:${summaryCount}` };
  try {
    await spendAiCredit(context, chargeKey);
    const summary = await summarizer.summarizeMeeting(meetingText);
    await updateNotes(firestore, key, () => ({ summary, summaryCount, summarySourceHash, summaryStartedAt: null }));
  } catch (error) {
    await reverseCharge(context, chargeKey);
    await updateNotes(firestore, key, () => ({ summaryStartedAt: null }));
    throw error;
  }
  await handleNotesChange(context, key, { sourceId: RECAP_SOURCE_ID, userId: context.caller.userId });
  return { outcome: 'created' };
};
