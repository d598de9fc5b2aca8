// ─── NotesTab ────────────────────────────────────────────────────────────────
// The written part of a call's notes: the summary, the user's editor, the others' sections, and their outcomes.

import { memo, type ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { CallKey } from '@domain/calls/call';
import { listWrittenLines, listSummaryLines, type SummaryListName } from '@domain/meetings/meetingLines';
import type { MeetingNotes, NoteSection, MeetingSummary } from '@domain/notes/meetingNotes';
import { NoteLinksContext } from '@/context/NoteLinksContext';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useMeetingOutcomes } from '@/hooks/meetings/useMeetingOutcomes';
import { useNoteLinksValue } from '@/hooks/notes/useNoteLinksValue';
import { useNoteSections } from '@/hooks/notes/useNotes';
import { spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { formatMemberName } from '@/utils/formatNames';
import { listOutcomeRows, ReviewButton } from '../meetings/MeetingCard';
import { BlockedContent } from '../messages/BlockedContent';
import { RowGroupCard } from '../ui/GroupedList';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState, PendingState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { NoteEditor } from './NoteEditor';
import { NoteLine } from './NoteLine';
import { NotesActions } from './NotesActions';
import { NotesPanel } from './NotesPanel';

/** The AI summary: an overview, the decisions, and the action items, each one tap from a task. */
function SummaryPanel({ notes, summary }: { notes: MeetingNotes; summary: MeetingSummary }): ReactElement {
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

const SectionPanel = memo(function SectionPanel({ section }: { section: NoteSection }): ReactElement {
  const { t } = useTranslation();
  const { membersById, blockedUserIds } = useMemberDirectory();
  const name = formatMemberName(membersById.get(section.id));
  const lines = listWrittenLines(section).map((line) => <NoteLine key={line.id} line={line} />);
  return (
    <NotesPanel title={t('notes.authorNotes', { name })}>
      {blockedUserIds.includes(section.id) ? <BlockedContent>{lines}</BlockedContent> : lines}
    </NotesPanel>
  );
});

interface NotesTabProps {
  callKey: CallKey;
  notes: MeetingNotes;
  /** Undefined until the call has loaded. */
  canWrite: boolean | undefined;
  highlightedLineId: string | undefined;
}

export function NotesTab({ callKey, notes, canWrite, highlightedLineId }: NotesTabProps): ReactElement {
  const { t } = useTranslation();
  const { userId, noteDrafts } = useSession();
  const { isPosted, summary } = notes;
  const isOnline = useIsOnline();
  const { data: sections, error } = useNoteSections(callKey);
  const hasDraft = useStore(noteDrafts.store, (drafts) => Object.hasOwn(drafts, callKey.callId));
  const outcomes = useMeetingOutcomes(callKey);
  const links = useNoteLinksValue(callKey, outcomes, highlightedLineId);
  const outcomeRows = listOutcomeRows(outcomes);

  // A draft stays accessible offline, and after the user has lost the right to save it.
  const hasEditor = hasDraft || (canWrite === true && (sections !== undefined || !isOnline));
  if (!hasEditor && (!sections || canWrite === undefined)) return <PendingState error={error} />;
  const readOnlySections = (sections ?? []).filter(
    ({ id, body }) => body.trim() !== '' && !(hasEditor && id === userId),
  );
  if (!hasEditor && !summary && readOnlySections.length === 0 && outcomeRows.length === 0)
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('notes.emptyTitle')}
        description={t('notes.emptyDescription')}
      />
    );
  return (
    <NoteLinksContext value={links}>
      {canWrite && <NotesActions callKey={callKey} isPosted={isPosted} />}
      {summary && <SummaryPanel notes={notes} summary={summary} />}
      {hasEditor && <NoteEditor callKey={callKey} section={sections?.find(({ id }) => id === userId)} />}
      {readOnlySections.map((section) => (
        <SectionPanel key={section.id} section={section} />
      ))}
      {canWrite && <ReviewButton callKey={callKey} />}
      {outcomeRows.length > 0 && (
        <View role="group" aria-label={t('meetings.outcomes')}>
          <SectionHeader title={t('meetings.outcomes')} />
          <RowGroupCard>{outcomeRows}</RowGroupCard>
        </View>
      )}
    </NoteLinksContext>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.small },
  paragraph: { marginVertical: spacing.tiny },
});
