// ─── TaskForm ────────────────────────────────────────────────────────────────
// The fields of a new or stored task. It closes its screen after a save or a deletion.

import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { canReadConversation } from '@domain/access/conversationAccess';
import { taskFieldsSchema, type TaskFields } from '@domain/tasks/taskCallables';
import { TASK_STATUSES } from '@domain/tasks/taskSummary';
import { taskTitleSchema } from '@domain/tasks/taskTitle';
import { requestConfirmation } from '@/context/overlayStore';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/common/useAction';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useConversation } from '@/hooks/conversations/useConversation';
import { formatMemberName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';
import { NoticeBanner } from '../ui/NoticeBanner';
import { RadioPills } from '../ui/RadioPills';
import { DueDateField } from './DueDateField';
import { TaskOwnerField } from './TaskOwnerField';

const taskFormSchema = taskFieldsSchema.extend({ title: taskTitleSchema });

interface TaskFormProps {
  /** A field that the user has not edited follows its value here. */
  baseValues: TaskFields;
  sourceConversationId: string | null;
  submitLabel: string;
  /** `changes` has the fields of `values` that the user has edited. */
  onSubmit: (values: TaskFields, changes: Partial<TaskFields>) => Promise<unknown>;
  /** Given for a stored task, whose form also has the status field. */
  onDelete?: () => Promise<void>;
}

function SourceAccessNotice({
  conversationId,
  ownerId,
}: {
  conversationId: string | null;
  ownerId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const owner = useMemberDirectory().membersById.get(ownerId);
  const conversation = useConversation(conversationId);
  if (owner?.status !== 'active' || !conversation || canReadConversation(owner, conversation)) return null;
  return (
    <NoticeBanner icon="lock-closed-outline" text={t('tasks.sourceUnreadable', { name: formatMemberName(owner) })} />
  );
}

function DeleteButton({ onDelete, onDeleted }: { onDelete: () => Promise<void>; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const deletion = useAction(onDelete, onDeleted);
  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('tasks.deleteTitle'),
      description: t('tasks.deleteWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  };
  return (
    <Button
      variant="secondary"
      icon="trash-outline"
      label={t('tasks.delete')}
      isLoading={deletion.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}

export function TaskForm({
  baseValues: { title, ownerId, dueAt, status, description, recurrence, isPrivate },
  sourceConversationId,
  submitLabel,
  onSubmit,
  onDelete,
}: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: taskFormSchema,
    storedValues: { title, ownerId, dueAt, status, description, recurrence, isPrivate },
    fieldsByErrorCode: { 'member-not-found': 'ownerId' },
    onSubmit: (values, changes) => onSubmit(values, changes).then(closeScreen),
  });
  const { control, formState } = form;
  const closeScreen: () => void = useDiscardConfirmation(Object.values(formState.dirtyFields).includes(true));
  const selectedOwnerId = useWatch({ control, name: 'ownerId' });
  const { value: selectedStatus, onChange: selectStatus } = useController({ control, name: 'status' }).field;

  return (
    <>
      <FormCard form={form} submitLabel={submitLabel}>
        <FormField
          multiline
          control={control}
          name="title"
          label={t('tasks.title')}
          placeholder={t('tasks.titlePlaceholder')}
          autoFocus={title === ''}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <TaskOwnerField control={control} />
        <SourceAccessNotice conversationId={sourceConversationId} ownerId={selectedOwnerId} />
        <DueDateField control={control} />
        {onDelete && (
          <RadioPills
            label={t('tasks.status')}
            values={TASK_STATUSES}
            selectedValue={selectedStatus}
            getLabel={(value) => t(`tasks.statuses.${value}`)}
            onSelect={selectStatus}
          />
        )}
      </FormCard>
      {onDelete && <DeleteButton onDelete={onDelete} onDeleted={closeScreen} />}
    </>
  );
}
