// ─── MeetingNotesScreen ──────────────────────────────────────────────────────
// The notes and the transcript of a call, during and after it.

import { useState, useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { isUserInCall, type CallKey } from '@domain/calls/call';
import { DomainError } from '@domain/common/errors';
import * as z from '@domain/common/zod';
import { getConversationKey, type ConversationKey } from '@domain/conversations/conversation';
import { meetingTitleSchema } from '@domain/meetings/meetingCallables';
import { createEmptyNotes } from '@domain/notes/meetingNotes';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { UnfinishedTasks } from '@/components/meetings/UnfinishedTasks';
import { NotesTab } from '@/components/notes/NotesTab';
import { LiveTranscriptPanel, TranscriptList } from '@/components/notes/Transcript';
import { TranscriptionControls } from '@/components/notes/TranscriptionControls';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FilterPills } from '@/components/ui/FilterPills';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';
import { ErrorState } from '@/components/ui/StateViews';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, type ConversationListItem } from '@/context/WorkspaceContext';
import { useCall } from '@/hooks/calls/useCall';
import { useCallState } from '@/hooks/calls/useCallState';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useSetMeetingTitle } from '@/hooks/meetings/useMeetings';
import { useMeetingNotes } from '@/hooks/notes/useNotes';
import { isCallInConversation } from '@/services/calls/callState';
import type { ScreenProps } from '@/types/navigation';
import { joinTexts } from '@/utils/bidiText';
import { formatDateTime } from '@/utils/formatDate';

const TABS = ['notes', 'transcript'] as const;

/** The title of a call. It is saved when the field loses the focus or its screen closes. */
function MeetingTitleField({ callKey, title }: { callKey: CallKey; title: string }): ReactElement {
  const { t } = useTranslation();
  const setMeetingTitle = useSetMeetingTitle();
  const form = useEditForm({
    schema: z.object({ title: meetingTitleSchema }),
    storedValues: { title },
    onSubmit: async (values, changes) => {
      if (changes.title !== undefined) await setMeetingTitle({ ...callKey, ...values });
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'title' });
  const saveUnsavedTitle = useStableCallback(() => {
    if (fieldState.isDirty && !form.isSubmitting)
      setMeetingTitle({ ...callKey, title: field.value }).catch(showErrorToast);
  });
  useEffect(() => saveUnsavedTitle, [saveUnsavedTitle]);
  return (
    <FieldFrame label={t('meetings.titleLabel')} errorMessage={fieldState.error?.message ?? form.submissionError}>
      <InputBox
        label={t('meetings.titleLabel')}
        placeholder={t('meetings.titlePlaceholder')}
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        onBlur={() => fieldState.isDirty && form.submitForm()}
      />
    </FieldFrame>
  );
}

/** Replaces the minimized call, which would cover the notes' controls, while the notes fill the screen. */
function NotesCallButtons({ conversationKey }: { conversationKey: ConversationKey }): ReactElement | null {
  const { t } = useTranslation();
  const joinCall = useJoinCall();
  const request = useCallState((state) => (isCallInConversation(state, conversationKey) ? state.request : null));
  const isMuted = useCallState((state) => state.isMuted);
  const controls = useCallState((state) => state.controls);
  if (useIsWideLayout() || !request) return null;
  return (
    <>
      <IconButton
        isRepeatable
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t(isMuted ? 'calls.unmute' : 'calls.mute')}
        onPress={() => controls?.setMuted(!isMuted)}
      />
      <IconButton variant="accent" icon="call" label={t('calls.returnToCall')} onPress={() => joinCall(request)} />
    </>
  );
}

function MeetingNotesView({
  conversation,
  callId,
  lineId,
}: {
  conversation: ConversationListItem;
  callId: string;
  lineId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [tab, setTab] = useState<(typeof TABS)[number]>('notes');
  const callKey: CallKey = { ...getConversationKey(conversation), callId };
  // The current call is also known offline.
  const currentCall = useCallState((state) => (state.call?.id === callId ? state.call : undefined));
  const { data: call = currentCall } = useCall(callKey);
  const notes = useMeetingNotes(callKey).data ?? createEmptyNotes(callId);
  const subtitle = joinTexts([call && formatDateTime(call.startedAt), useConversationTitle(conversation)]);

  if (call === null) {
    return (
      <DetailScreen title={t('notes.title')} subtitle={subtitle}>
        <ErrorState error={new DomainError('not-found')} />
      </DetailScreen>
    );
  }
  const isLive = call?.endedAt === null && notes.transcriptionStatus === 'on';
  const canWrite = call && call.participantIds.includes(userId) && canPost(conversation);
  return (
    <DetailScreen
      title={call?.title || t('notes.title')}
      subtitle={subtitle}
      actions={<NotesCallButtons conversationKey={callKey} />}
      isScrollable={tab === 'notes'}
    >
      <FilterPills values={TABS} selectedValue={tab} getLabel={(value) => t(`notes.tabs.${value}`)} onSelect={setTab} />
      {call && isUserInCall(call, userId) && <TranscriptionControls callKey={callKey} notes={notes} />}
      {tab === 'notes' ? (
        <>
          {canWrite && <MeetingTitleField callKey={callKey} title={call.title ?? ''} />}
          <NotesTab callKey={callKey} notes={notes} canWrite={canWrite} highlightedLineId={lineId} />
          {call?.endedAt === null && <UnfinishedTasks call={call} />}
          {isLive && <LiveTranscriptPanel callKey={callKey} />}
        </>
      ) : (
        <TranscriptList callKey={callKey} transcribedSeconds={notes.transcribedSeconds} isLive={isLive} />
      )}
    </DetailScreen>
  );
}

export function MeetingNotesScreen({ route: { params } }: ScreenProps<'MeetingNotes'>): ReactElement {
  return (
    <ConversationGate conversationId={params.conversationId}>
      {(conversation) => (
        <MeetingNotesView
          key={params.callId}
          conversation={conversation}
          callId={params.callId}
          lineId={params.lineId}
        />
      )}
    </ConversationGate>
  );
}
