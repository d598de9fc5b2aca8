// ─── TaskForm ────────────────────────────────────────────────────────────────
// The fields of a new or stored task. It closes its screen after a save or a deletion.

import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { canReadConversation } from '@domain/access/conversationAccess';
import { TASK_RECURRENCES } from '@domain/tasks/task';
import { taskFieldsSchema, type TaskFields } from '@domain/tasks/taskCallables';
import { TASK_STATUSES } from '@domain/tasks/taskSummary';
import { taskTitleSchema } from '@domain/tasks/taskTitle';
import { showActionMenu, type MenuAction } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useRefreshRecordPages } from '@/hooks/tasks/useRecordPages';
import { spacing } from '@/theme/tokens';
import { formatConversationTitle, formatMemberName } from '@/utils/formatNames';
import { DeleteButton } from '../ui/DeleteButton';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';
import { NoticeBanner } from '../ui/NoticeBanner';
import { RadioPills } from '../ui/RadioPills';
import { SelectBox } from '../ui/SelectBox';
import { ThemedText } from '../ui/ThemedText';
import { DueDateField } from './DueDateField';
import { TaskOwnerField } from './TaskOwnerField';

const taskFormSchema = taskFieldsSchema
  .extend({ title: taskTitleSchema })
  .refine(({ recurrence, dueAt }) => recurrence === null || dueAt !== null, {
    error: 'task-recurrence-date',
    path: ['dueAt'],
  });

interface TaskFormProps {
  /** A field that the user has not edited follows its value here. */
  baseValues: TaskFields;
  sourceConversationId: string | null;
  submitLabel: string;
  /** `changes` has the fields of `values` that the user has edited. */
  onSubmit: (values: TaskFields, changes: Partial<TaskFields>) => Promise<unknown>;
  onChangeTitle?: (title: string) => void;
  /** Given for a stored task, whose form also has the status field. */
  onDelete?: () => Promise<void>;
}

function RecurrenceField({ control }: { control: Control<TaskFields> }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'recurrence' }).field;
  const text = t(`tasks.recurrences.${value ?? 'none'}`);
  const actions = [null, ...TASK_RECURRENCES].map((recurrence): MenuAction => ({
    label: t(`tasks.recurrences.${recurrence ?? 'none'}`),
    icon: recurrence ? 'repeat' : 'remove-outline',
    isSelected: recurrence === value,
    onPress: () => onChange(recurrence),
  }));
  return (
    <SelectBox
      label={t('tasks.repeat')}
      accessibleLabel={`${t('tasks.repeat')}: ${text}`}
      text={text}
      onPress={() => showActionMenu({ title: t('tasks.repeat'), actions })}
    />
  );
}

/** Shows the task's visibility. Without a readable conversation there is no choice. */
function VisibilityField({
  control,
  conversationId,
}: {
  control: Control<TaskFields>;
  conversationId: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const { field, fieldState } = useController({ control, name: 'isPrivate' });
  const owner = membersById.get(useWatch({ control, name: 'ownerId' }));
  const conversation = useConversation(conversationId);
  const name = conversation
    ? formatConversationTitle(conversation, membersById, currentMember.userId)
    : t('tasks.itsConversation');
  const visibility = field.value ? 'private' : 'shared';
  return (
    <View style={styles.visibility}>
      {conversation && (
        <RadioPills
          label={t('tasks.visibility')}
          errorMessage={fieldState.error?.message}
          values={['shared', 'private']}
          selectedValue={visibility}
          getLabel={(value) =>
            value === 'private' ? t('tasks.private') : conversation.type === 'dm' ? t('tasks.thisConversation') : name
          }
          onSelect={(value) => field.onChange(value === 'private')}
        />
      )}
      <ThemedText variant="secondary" tone="secondaryText">
        {t(`tasks.visibilityHints.${visibility === 'shared' && conversation?.type === 'dm' ? 'direct' : visibility}`, {
          name,
        })}
      </ThemedText>
      {owner?.status === 'active' && conversation && !canReadConversation(owner, conversation) && (
        <NoticeBanner
          icon="lock-closed-outline"
          text={t('tasks.sourceUnreadable', { name: formatMemberName(owner) })}
        />
      )}
    </View>
  );
}

export function TaskForm({
  baseValues: { title, ownerId, dueAt, status, description, recurrence, isPrivate },
  sourceConversationId,
  submitLabel,
  onSubmit,
  onChangeTitle,
  onDelete,
}: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const refreshPages = useRefreshRecordPages();
  const finishWrite = (): void => {
    void refreshPages();
    closeScreen();
  };
  const form = useEditForm({
    schema: taskFormSchema,
    storedValues: { title, ownerId, dueAt, status, description, recurrence, isPrivate },
    fieldsByErrorCode: {
      'member-not-found': 'ownerId',
      'task-recurrence-date': 'dueAt',
      'channel-archived': 'isPrivate',
      'recipient-blocked': 'isPrivate',
    },
    onSubmit: (values, changes) => onSubmit(values, changes).then(finishWrite),
  });
  const { control, formState } = form;
  const closeScreen: () => void = useDiscardConfirmation(Object.values(formState.dirtyFields).includes(true));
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
          onChange={({ nativeEvent }) => onChangeTitle?.(nativeEvent.text)}
        />
        <TaskOwnerField control={control} name="ownerId" />
        <DueDateField hasShortcuts control={control} name="dueAt" />
        <RecurrenceField control={control} />
        <FormField
          multiline
          control={control}
          name="description"
          label={t('tasks.description')}
          placeholder={t('tasks.descriptionPlaceholder')}
        />
        <VisibilityField control={control} conversationId={sourceConversationId} />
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
      {onDelete && (
        <DeleteButton
          label={t('tasks.delete')}
          title={t('tasks.deleteTitle')}
          warning={t('tasks.deleteWarning')}
          onDelete={() => onDelete().then(finishWrite)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visibility: { gap: spacing.tiny },
});
