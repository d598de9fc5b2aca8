// ─── notesSearch ─────────────────────────────────────────────────────────────
// Makes posted notes searchable. The transcript is a source of its own, so that saving a section does not read it.

import type { Transaction } from 'firebase-admin/firestore';
import type { CallKey } from '@domain/calls/call';
import type { Dependencies } from '../common/dependencies';
import type { SearchSourceType } from '../search/searchEntry';
import { replaceSearchEntries } from '../search/searchIndex';
import { loadNotes, loadSectionTexts, loadTranscriptTexts } from './notesStore';

async function indexTexts(
  dependencies: Dependencies,
  key: CallKey,
  sourceType: SearchSourceType,
  loadTexts: (transaction: Transaction) => Promise<string[]>,
): Promise<void> {
  const { messageId } = await loadNotes(dependencies.firestore, key);
  if (messageId === null) return;
  await replaceSearchEntries(dependencies, { ...key, messageId, sourceType }, async (_message, transaction) => ({
    text: (await loadTexts(transaction)).join('\n'),
    fileNames: [],
  }));
}

export function indexNotes(dependencies: Dependencies, key: CallKey): Promise<void> {
  return indexTexts(dependencies, key, 'meetingNote', async (transaction) => {
    const { summary } = await loadNotes(dependencies.firestore, key, transaction);
    const sections = await loadSectionTexts(dependencies.firestore, key, transaction);
    const summaryTexts = summary ? [summary.overview, ...summary.decisions, ...summary.actionItems] : [];
    return [...sections.map(({ text }) => text), ...summaryTexts];
  });
}

export function indexTranscript(dependencies: Dependencies, key: CallKey): Promise<void> {
  return indexTexts(dependencies, key, 'transcript', async (transaction) =>
    (await loadTranscriptTexts(dependencies.firestore, key, transaction)).map(({ text }) => text),
  );
}
