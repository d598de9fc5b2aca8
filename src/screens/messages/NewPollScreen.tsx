// ─── NewPollScreen ───────────────────────────────────────────────────────────
// Asks a question with its options in a conversation or a thread.

import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { isErrorCode } from '@domain/common/errors';
import { MAX_POLL_OPTION_COUNT, MIN_POLL_OPTION_COUNT, pollSchema } from '@domain/polls/poll';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useProvidedPollDraft } from '@/hooks/messages/useOpenNewPoll';
import { useCreatePoll } from '@/hooks/messages/usePoll';
import type { RouteParams, ScreenProps } from '@/types/navigation';

function NewPollView({
  conversation,
  params,
}: {
  conversation: ConversationListItem;
  params: RouteParams['NewPoll'];
}): ReactElement {
  const { t } = useTranslation();
  const createPoll = useCreatePoll();
  const { workspaceId, conversationId, parentId = null } = params;
  const { question = '', options: providedOptions = [] } = useProvidedPollDraft(params) ?? {};
  const [messageId] = useState(randomUUID);
  const form = useSchemaForm({
    schema: pollSchema,
    defaultValues: {
      question,
      options: Array.from(
        { length: Math.max(providedOptions.length, MIN_POLL_OPTION_COUNT) },
        (_value, index) => providedOptions[index] ?? '',
      ),
      isMultipleChoice: false,
    },
    onSubmit: async (poll) => {
      await createPoll({ ...poll, workspaceId, conversationId, parentId, messageId });
      closeScreen();
    },
  });
  const { control, formState } = form;
  const [options, isMultipleChoice] = useWatch({ control, name: ['options', 'isMultipleChoice'] });
  const closeScreen = useDiscardConfirmation(formState.isDirty || question !== '');
  const optionsError = formState.errors.options?.root?.message ?? formState.errors.options?.message;

  return (
    <DetailScreen title={t('polls.newTitle')} subtitle={useConversationTitle(conversation)}>
      <FormCard form={form} submitLabel={t('polls.post')}>
        <FormField control={control} name="question" label={t('polls.question')} autoFocus={question === ''} />
        {options.map((_option, index) => (
          <FormField
            key={index}
            control={control}
            name={`options.${index}`}
            label={t('polls.option', { number: index + 1 })}
          />
        ))}
        {isErrorCode(optionsError) && <ErrorText text={t(`errors.${optionsError}`)} />}
        {options.length < MAX_POLL_OPTION_COUNT && (
          <Button
            isCompact
            variant="text"
            icon="add"
            label={t('polls.addOption')}
            onPress={() => form.setValue('options', [...options, ''])}
          />
        )}
        <SwitchRow
          title={t('polls.multipleChoice')}
          description={t('polls.visibilityHint')}
          value={isMultipleChoice}
          onChange={(value) => form.setValue('isMultipleChoice', value)}
        />
      </FormCard>
    </DetailScreen>
  );
}

export function NewPollScreen({ route: { params } }: ScreenProps<'NewPoll'>): ReactElement {
  return (
    <ConversationGate conversationId={params.conversationId}>
      {(conversation) => <NewPollView conversation={conversation} params={params} />}
    </ConversationGate>
  );
}
