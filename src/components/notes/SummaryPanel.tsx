// ─── SummaryPanel ────────────────────────────────────────────────────────────
// The AI summary: an overview, the decisions, and the action items, each one tap from a task.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listSummaryLines, type SummaryListName } from '@domain/meetings/meetingLines';
import type { MeetingNotes, MeetingSummary } from '@domain/notes/meetingNotes';
import { spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { ThemedText } from '../ui/ThemedText';
import { NoteLine } from './NoteLine';
import { NotesPanel } from './NotesPanel';

export function SummaryPanel({ notes, summary }: { notes: MeetingNotes; summary: MeetingSummary }): ReactElement {
  const { t } = useTranslation();
  const renderList = (listName: SummaryListName): ReactElement => (
    <>
      <ThemedText role="heading" aria-level={3} variant="bodyStrong" style={styles.heading}>
        {t(`notes.${listName}`)}
      </ThemedText>
      {summary[listName].length === 0 && <ThemedText tone="secondaryText">{t('notes.noItems')}</ThemedText>}
      {listSummaryLines(notes, listName).map((line) => (
        <NoteLine key={line.id} line={line} />
      ))}
    </>
  );
  return (
    <NotesPanel title={t('notes.summary')}>
      <ThemedText selectable style={[styles.paragraph, getParagraphStyle(summary.overview)]}>
        {summary.overview}
      </ThemedText>
      {renderList('decisions')}
      {renderList('actionItems')}
      <ThemedText variant="caption" tone="secondaryText" style={styles.paragraph}>
        {t('notes.summaryCaution')}
      </ThemedText>
    </NotesPanel>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.small },
  paragraph: { marginVertical: spacing.tiny },
});
