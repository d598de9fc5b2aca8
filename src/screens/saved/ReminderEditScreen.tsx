// ─── ReminderEditScreen ──────────────────────────────────────────────────────
// Sets, changes or cancels the reminder about a message.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { QuoteCard } from '@/components/messages/QuoteCard';
import { ReminderChoices } from '@/components/saved/ReminderChoices';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/StateViews';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import type { ScreenProps } from '@/types/navigation';

function ReminderEditView({ navigation, route: { params } }: ScreenProps<'ReminderEdit'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, messageId } = params;
  const { message } = useLiveMessage(conversationId, messageId);
  // The user can leave before the request ends.
  const closeScreen = (): void => void (navigation.isFocused() && navigation.goBack());
  return (
    <DetailScreen title={t('saved.remind')}>
      {message === undefined || message?.deletedAt === null ? (
        <>
          <QuoteCard conversationId={conversationId} quotedId={messageId} />
          <ReminderChoices key={messageId} messageKey={params} onSaved={closeScreen} />
        </>
      ) : (
        <EmptyState icon="trash-outline" title={t('errors.message-deleted')} />
      )}
    </DetailScreen>
  );
}

export function ReminderEditScreen(props: ScreenProps<'ReminderEdit'>): ReactElement {
  return (
    <ConversationGate conversationId={props.route.params.conversationId}>
      {() => <ReminderEditView {...props} />}
    </ConversationGate>
  );
}
