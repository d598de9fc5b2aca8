// ─── NewTaskScreen ───────────────────────────────────────────────────────────
// Task Edit for a new task, which is made from a message or stands on its own.

import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MessageKey } from '@domain/messages/message';
import type { TaskFields } from '@domain/tasks/taskCallables';
import { buildTaskTitle } from '@domain/tasks/taskTitle';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { TaskForm } from '@/components/tasks/TaskForm';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useGivenTitle, usePrefilledTitle } from '@/hooks/tasks/usePrefilledTitle';
import { callFunction } from '@/services/common/requests';
import type { RouteParams, ScreenProps } from '@/types/navigation';
import { formatConversationTitle } from '@/utils/formatNames';

function NewTaskForm({ title, source }: { title: string; source: MessageKey | null }): ReactElement {
  const { t } = useTranslation();
  const { firebase, userId } = useSession();
  const workspaceId = useWorkspace().id;
  const [taskId] = useState(() => randomUUID());
  const createTask = async (fields: TaskFields): Promise<void> => {
    await callFunction(firebase, 'createTask', { workspaceId, taskId, fields, source });
    showToast({ text: t('tasks.created') });
  };
  return (
    <TaskForm
      // A task from a message is as often for someone else, so its owner has no default.
      baseValues={{
        title,
        ownerId: source ? '' : userId,
        dueAt: null,
        status: 'open',
        description: '',
        recurrence: null,
        isPrivate: !source,
      }}
      sourceConversationId={source?.conversationId ?? null}
      submitLabel={t('tasks.create')}
      onSubmit={createTask}
    />
  );
}

function StandaloneTaskForm({ params }: { params: RouteParams['NewTask'] }): ReactElement {
  return <NewTaskForm title={buildTaskTitle(useGivenTitle(params) ?? '')} source={null} />;
}

function MessageTaskForm({ params }: { params: RouteParams['NewTask'] & MessageKey }): ReactElement {
  const { title, error } = usePrefilledTitle(params);
  return title === undefined ? <PendingState error={error} /> : <NewTaskForm title={title} source={params} />;
}

export function NewTaskScreen({ route: { params } }: ScreenProps<'NewTask'>): ReactElement {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const { conversationId, messageId, titleId } = params;
  if (!conversationId || !messageId) {
    return (
      <DetailScreen title={t('tasks.newTask')}>
        <StandaloneTaskForm key={titleId} params={params} />
      </DetailScreen>
    );
  }
  return (
    <ConversationGate conversationId={conversationId}>
      {(conversation) => (
        <DetailScreen
          title={t('tasks.newTask')}
          subtitle={t('tasks.fromSource', {
            name: formatConversationTitle(conversation, membersById, currentMember.userId),
          })}
        >
          <MessageTaskForm key={titleId ?? messageId} params={{ ...params, conversationId, messageId }} />
        </DetailScreen>
      )}
    </ConversationGate>
  );
}
