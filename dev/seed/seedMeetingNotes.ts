// ─── seedMeetingNotes ────────────────────────────────────────────────────────
// A finished call with notes, a transcript, a decision and a task. One action line is left to review.

import type { CallKey } from '@domain/calls/call';
import { convertToCalendarDate } from '@domain/common/calendarDates';
import { DAY_MS, SECOND_MS } from '@domain/common/durations';
import { getNoteSectionsPath, getTranscriptSegmentsPath } from '@domain/notes/meetingNotes';
import { assignLineIds } from '@domain/notes/noteLines';
import { getCollection } from '@functions/common/collections';
import { updateNotes } from '@functions/notes/notesStore';
import { advanceCallTime, joinSimulatedParticipant, removeSimulatedParticipants } from '../calls/simulatedParticipants';
import type { LocalBackend, SeededAccount } from './localBackend';
import type { DemoWorkspace } from './seedConversations';
import { insertTask } from './seedTasks';

const CALL_DURATION_MS = 20 * SECOND_MS;

export async function insertNoteSection(
  backend: LocalBackend,
  key: CallKey,
  { userId }: SeededAccount,
  body: string,
): Promise<void> {
  const sections = getCollection(backend.dependencies.firestore, getNoteSectionsPath(key));
  await sections
    .doc(userId)
    .set({ id: userId, body, lineIds: assignLineIds([], body, 1), revision: 1, updatedAt: Date.now() });
}

/** The id of a line that `insertNoteSection` wrote. */
export function getSeededLineId({ userId }: SeededAccount, lineIndex: number): string {
  return `${userId}:1-${lineIndex}`;
}

/** Distributes the segments over the last CALL_DURATION_MS. */
export async function insertTranscript(
  backend: LocalBackend,
  key: CallKey,
  segments: [speaker: SeededAccount, text: string][],
): Promise<void> {
  const { firestore } = backend.dependencies;
  let startedAt = Date.now() - CALL_DURATION_MS;
  for (const [{ userId }, text] of segments) {
    const reference = getCollection(firestore, getTranscriptSegmentsPath(key)).doc();
    await reference.set({ id: reference.id, speakerId: userId, text, startedAt });
    startedAt += CALL_DURATION_MS / segments.length;
  }
  await updateNotes(firestore, key, () => ({ transcribedSeconds: CALL_DURATION_MS / SECOND_MS }));
}

export async function seedMeetingNotes(backend: LocalBackend, { ana, bo, dee, launch }: DemoWorkspace): Promise<void> {
  const key = await joinSimulatedParticipant(backend, ana, launch);
  for (const account of [bo, dee]) await joinSimulatedParticipant(backend, account, launch);
  await advanceCallTime(backend, key, CALL_DURATION_MS);
  await insertTranscript(backend, key, [
    [ana, 'Quick one: can we still launch on Friday?'],
    [bo, 'Yes. The last fix is in review, and I’ll tag the release tomorrow.'],
    [dee, 'Then I’ll brief the press on Wednesday, under embargo.'],
    [ana, 'Perfect. Friday it is.'],
  ]);
  await insertNoteSection(backend, key, ana, 'Decided: we launch on Friday\n- Dee will brief the press on Wednesday');
  await insertNoteSection(backend, key, bo, '- Bo will tag the release tomorrow\n- The last fix is in review');
  await backend.callFunction(ana, 'setMeetingTitle', { ...key, title: 'Stand-up' });
  const { workspaceId } = key;
  await backend.callFunction(ana, 'createDecision', {
    workspaceId,
    source: { ...key, lineId: getSeededLineId(ana, 0) },
    fields: { statement: 'The launch goes ahead', replacesId: null },
  });
  await insertTask(backend, ana, {
    workspaceId,
    title: 'Tag the release',
    ownerId: bo.userId,
    dueAt: convertToCalendarDate(Date.now()) + DAY_MS,
    source: { ...key, lineId: getSeededLineId(bo, 0) },
  });
  await removeSimulatedParticipants(backend, key);
}
