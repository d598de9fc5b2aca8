// ─── ScheduledScreens ────────────────────────────────────────────────────────
// The list of the user's scheduled messages, and the form that changes one's text and time.

import { useState, type ReactElement } from 'react';
import * as z from '@domain/common/zod';
import { captionSchema, messageTextSchema } from '@domain/messages/message';
import { reminderFormSchema } from '@domain/saved/reminderTime';
import { assertSendTime, type ScheduledMessage } from '@domain/scheduled/scheduledMessage';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { HomeViewContent } from '@/components/home/homeViews';
import { DateTimeField } from '@/components/ui/DateTimeInput';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useTextEncoder } from '@/hooks/messages/useTextEncoder';
import { useScheduledMessages, useScheduleOperations } from '@/hooks/saved/useScheduledMessages';
import type { ScreenProps } from '@/types/navigation';

export function ScheduledMessagesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('home.views.scheduled')} isScrollable={false}>
      <HomeViewContent name="scheduled" />
    </DetailScreen>
  );
}

interface ScheduleFormProps {
  conversation: ConversationListItem;
  message: ScheduledMessage;
  /** Whether the message has been sent or cancelled since the form opened. */
  isSettled: boolean;
}

function ScheduleForm({ conversation, message, isSettled }: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const { encodeText, decodeText } = useTextEncoder();
  const { updateSchedule } = useScheduleOperations();
  const loadServerTime = useServerClock();
  const form = useEditForm({
    schema: z.object({
      text: message.attachments.length > 0 ? captionSchema : messageTextSchema,
      sendAt: reminderFormSchema.shape.remindAt,
    }),
    storedValues: { text: decodeText(message.text), sendAt: message.sendAt },
    fieldsByErrorCode: { 'time-in-past': 'sendAt', 'schedule-too-far': 'sendAt' },
    onSubmit: async ({ sendAt }, { text }) => {
      if (!isSettled) assertSendTime(sendAt, await loadServerTime());
      const content = text === undefined ? undefined : await encodeText(text, { conversation, previous: message });
      if (content === null) return;
      await updateSchedule(message, sendAt, content);
      closeScreen();
    },
  });
  const closeScreen = useDiscardConfirmation(form.formState.isDirty);
  return (
    <FormCard
      form={form}
      submitLabel={t('common.save')}
      description={isSettled ? t('errors.schedule-settled') : undefined}
    >
      <FormField multiline control={form.control} name="text" label={t('scheduled.text')} />
      <DateTimeField
        control={form.control}
        name="sendAt"
        mode="datetime"
        label={t('scheduled.sendTime')}
        minValue={Date.now()}
      />
    </FormCard>
  );
}

export function ScheduledMessageEditScreen({ route: { params } }: ScreenProps<'ScheduledMessageEdit'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useScheduledMessages();
  const currentMessage = data?.find(({ id }) => id === params.messageId);
  // The form keeps its values when the message is sent meanwhile.
  const [message, setMessage] = useState(currentMessage);
  if (currentMessage && currentMessage !== message) setMessage(currentMessage);
  return (
    <ConversationGate conversationId={params.conversationId}>
      {(conversation) => (
        <DetailScreen title={t('scheduled.editTitle')}>
          {message && (
            <ScheduleForm key={message.id} conversation={conversation} message={message} isSettled={!currentMessage} />
          )}
          {!message && !data && <PendingState error={error} />}
          {!message && data && <EmptyState icon="time-outline" title={t('errors.schedule-settled')} />}
        </DetailScreen>
      )}
    </ConversationGate>
  );
}
