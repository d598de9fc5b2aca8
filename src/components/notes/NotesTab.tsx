// ─── NotesTab ────────────────────────────────────────────────────────────────
// The written part of a call's notes: the summary, the user's editor, and the other participants' sections.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CallKey } from '@domain/calls/call';
import { RECAP_SOURCE_ID, type MeetingNotes } from '@domain/notes/meetingNotes';
import { useSession } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useTaskNavigation } from '@/hooks/tasks/useTaskNavigation';
import { createNoteSectionsSource } from '@/services/notes/notesSources';
import { EmptyState, PendingState } from '../ui/StateViews';
import { NoteEditor } from './NoteEditor';
import { NotesActions } from './NotesActions';
import { SectionPanel } from './SectionPanel';
import { SummaryPanel } from './SummaryPanel';

interface NotesTabProps {
  callKey: CallKey;
  notes: MeetingNotes;
  /** Undefined until the call has loaded. */
  canWrite: boolean | undefined;
}

export function NotesTab({ callKey, notes: { isPosted, cardIds, summary }, canWrite }: NotesTabProps): ReactElement {
  const { t } = useTranslation();
  const { userId, noteDrafts } = useSession();
  const isOnline = useIsOnline();
  const { data: sections, error } = useLiveQuery(createNoteSectionsSource(callKey));
  const hasDraft = useStore(noteDrafts.store, (drafts) => Object.hasOwn(drafts, callKey.callId));
  const { conversationId } = callKey;
  const { openNewTask } = useTaskNavigation();
  const makeTask = useStableCallback((title: string, sourceId: string) => {
    const messageId = cardIds[sourceId];
    openNewTask({ title, ...(messageId !== undefined && { conversationId, messageId }) });
  });

  // A draft stays accessible offline, and after the user has lost the right to save it.
  const hasEditor = hasDraft || (canWrite === true && (sections !== undefined || !isOnline));
  if (!hasEditor && (!sections || canWrite === undefined)) return <PendingState error={error} />;
  const readOnlySections = (sections ?? []).filter(
    ({ id, body }) => body.trim() !== '' && !(hasEditor && id === userId),
  );
  if (!hasEditor && !summary && readOnlySections.length === 0)
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('notes.emptyTitle')}
        description={t('notes.emptyDescription')}
      />
    );
  return (
    <>
      {canWrite && <NotesActions callKey={callKey} isPosted={isPosted} />}
      {summary && <SummaryPanel summary={summary} onMakeTask={(title) => makeTask(title, RECAP_SOURCE_ID)} />}
      {hasEditor && (
        <NoteEditor
          callKey={callKey}
          section={sections?.find(({ id }) => id === userId)}
          onMakeTask={(title) => makeTask(title, userId)}
        />
      )}
      {readOnlySections.map((section) => (
        <SectionPanel key={section.id} section={section} onMakeTask={makeTask} />
      ))}
    </>
  );
}
