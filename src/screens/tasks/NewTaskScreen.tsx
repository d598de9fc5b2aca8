// ─── NewTaskScreen ───────────────────────────────────────────────────────────
// Task Edit for a new task, which is made from a message, a line of notes or a conversation, or has no source.

import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { getLineSourceId } from '@domain/meetings/meetingLines';
import type { Message, MessageKey } from '@domain/messages/message';
import { RECAP_SOURCE_ID } from '@domain/notes/meetingNotes';
import type { TaskFields } from '@domain/tasks/taskCallables';
import { buildTaskTitle } from '@domain/tasks/taskTitle';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { TaskForm } from '@/components/tasks/TaskForm';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useCall } from '@/hooks/calls/useCall';
import { usePrefilledTitle, useProvidedTitle, useSuggestedFields } from '@/hooks/tasks/usePrefilledFields';
import { useCreateTask } from '@/hooks/tasks/useTasks';
import type { RouteParams, ScreenProps } from '@/types/navigation';
import { formatConversationTitle } from '@/utils/formatNames';

interface NewTaskFormProps {
  title: string;
  params: RouteParams['NewTask'];
  conversation?: ConversationListItem;
  message?: Message;
}

function NewTaskForm({ title, params, conversation, message }: NewTaskFormProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const requestCreateTask = useCreateTask();
  const { workspaceId, messageId, callId, lineId } = params;
  const source = conversation
    ? { ...pick(params, ['messageId', 'callId', 'lineId']), conversationId: conversation.id }
    : null;
  const [taskId] = useState(() => randomUUID());
  const [openingTime] = useState(() => Date.now());
  const [typedTitle, setTypedTitle] = useState(title);
  const call = useCall(source && callId ? { workspaceId, conversationId: source.conversationId, callId } : null).data;
  const lineSourceId = lineId && getLineSourceId(lineId);
  const suggestedFields = useSuggestedFields(typedTitle, {
    referenceTime: message?.createdAt ?? call?.startedAt ?? openingTime,
    authorId: lineSourceId === RECAP_SOURCE_ID ? null : (message?.authorId ?? lineSourceId ?? userId),
    preferredIds: message?.mentions ?? call?.participantIds ?? conversation?.memberIds ?? [],
  });
  const createTask = async (fields: TaskFields): Promise<void> => {
    await requestCreateTask({ workspaceId, taskId, fields, source });
    showToast({ text: t('tasks.created') });
  };
  return (
    <TaskForm
      baseValues={{
        title,
        // A task from a message or a line is often assigned to another user, so its owner has no default.
        ownerId: suggestedFields?.ownerId ?? ((messageId ?? lineId) ? '' : userId),
        dueAt: suggestedFields?.dueAt ?? null,
        status: 'open',
        description: '',
        recurrence: null,
        isPrivate:
          !conversation || conversation.archivedAt !== null || (conversation.isJoined && !canPost(conversation)),
      }}
      sourceConversationId={conversation?.id ?? null}
      submitLabel={t('tasks.create')}
      onChangeTitle={setTypedTitle}
      onSubmit={createTask}
    />
  );
}

function ProvidedTitleForm(props: Omit<NewTaskFormProps, 'title'>): ReactElement {
  return <NewTaskForm {...props} title={buildTaskTitle(useProvidedTitle(props.params) ?? '')} />;
}

function MessageTaskForm(props: {
  params: RouteParams['NewTask'] & MessageKey;
  conversation: ConversationListItem;
}): ReactElement {
  const { title, message, error } = usePrefilledTitle(props.params);
  return title === undefined ? (
    <PendingState error={error} />
  ) : (
    <NewTaskForm {...props} title={title} message={message} />
  );
}

export function NewTaskScreen({ route: { params } }: ScreenProps<'NewTask'>): ReactElement {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const { conversationId, messageId, titleId } = params;
  if (!conversationId) {
    return (
      <DetailScreen title={t('tasks.newTask')}>
        <ProvidedTitleForm key={titleId} params={params} />
      </DetailScreen>
    );
  }
  return (
    <ConversationGate conversationId={conversationId}>
      {(conversation) => (
        <DetailScreen
          title={t('tasks.newTask')}
          subtitle={formatConversationTitle(conversation, membersById, currentMember.userId)}
        >
          {messageId ? (
            <MessageTaskForm
              key={titleId ?? messageId}
              params={{ ...params, conversationId, messageId }}
              conversation={conversation}
            />
          ) : (
            <ProvidedTitleForm key={titleId} params={params} conversation={conversation} />
          )}
        </DetailScreen>
      )}
    </ConversationGate>
  );
}
