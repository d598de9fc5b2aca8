// ─── notesSearch ─────────────────────────────────────────────────────────────
// Makes posted notes searchable, each text under its writer or speaker. A transcript is indexed in intervals of time,
// each in a transaction of its own, since a long one would exceed a transaction's 10 MiB with its index entries.

import { groupBy, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallKey } from '@domain/calls/call';
import { MINUTE_MS } from '@domain/common/durations';
import type { MessageKey } from '@domain/messages/message';
import { getTranscriptSegmentsPath, RECAP_SOURCE_ID } from '@domain/notes/meetingNotes';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getSearchEntriesPath } from '../search/searchEntry';
import { replaceSearchEntries } from '../search/searchIndex';
import { loadNotes, loadSectionBody } from './notesStore';

const INDEX_INTERVAL_MS = 5 * MINUTE_MS;

/** Indexes a section, or for RECAP_SOURCE_ID the summary. */
export function indexNotes(dependencies: Dependencies, key: CallKey & MessageKey, sourceId: string): Promise<void> {
  const { firestore } = dependencies;
  return replaceSearchEntries(dependencies, { ...key, sourceType: 'meetingNote' }, async (_card, transaction) => {
    if (sourceId !== RECAP_SOURCE_ID)
      return [{ text: await loadSectionBody(firestore, key, sourceId, transaction), fileNames: [] }];
    const { summary } = await loadNotes(firestore, key, transaction);
    const lines = summary ? [summary.overview, ...summary.decisions, ...summary.actionItems] : [];
    return [{ text: lines.join('\n'), fileNames: [] }];
  });
}

/** Indexes the interval that contains `segmentTime`, or without it all intervals. */
export async function indexTranscript(dependencies: Dependencies, key: CallKey, segmentTime?: number): Promise<void> {
  const { firestore } = dependencies;
  const messageId = (await loadNotes(firestore, key)).cardIds[RECAP_SOURCE_ID];
  if (messageId === undefined) return;
  const segmentsQuery = getCollection(firestore, getTranscriptSegmentsPath(key)).orderBy('startedAt');
  const segmentTimes =
    segmentTime === undefined
      ? (await segmentsQuery.get()).docs.map((segment) => segment.data().startedAt)
      : [segmentTime];
  for (const startTime of uniq(segmentTimes.map((time) => time - (time % INDEX_INTERVAL_MS)))) {
    const source = { ...key, messageId, sourceType: 'transcript', firstPartIndex: startTime } as const;
    const query = segmentsQuery.startAt(new Date(startTime)).endBefore(new Date(startTime + INDEX_INTERVAL_MS));
    await replaceSearchEntries(dependencies, source, async (_card, transaction) => {
      const segments = (await transaction.get(query)).docs.map((segment) => segment.data());
      return Object.entries(groupBy(segments, ({ speakerId }) => speakerId)).map(([authorId, speakerSegments]) => ({
        authorId,
        text: speakerSegments.map(({ text }) => text).join('\n'),
        fileNames: [],
      }));
    });
  }
}

export async function deleteTranscriptEntries(firestore: Firestore, key: MessageKey): Promise<void> {
  const { docs } = await getCollection(firestore, getSearchEntriesPath(key.workspaceId, 'meeting'))
    .where('conversationId', '==', key.conversationId)
    .where('messageId', '==', key.messageId)
    .where('sourceType', '==', 'transcript')
    .select()
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
