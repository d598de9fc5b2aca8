// ─── ReminderEditScreen ──────────────────────────────────────────────────────
// Sets, changes or cancels the reminder about a message.

import type { ReactElement } from 'react';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { MessageGate } from '@/components/messages/MessageGate';
import { ReminderChoices } from '@/components/saved/ReminderChoices';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useTranslation } from '@/context/TranslationContext';
import type { ScreenProps } from '@/types/navigation';

export function ReminderEditScreen({ navigation, route: { params } }: ScreenProps<'ReminderEdit'>): ReactElement {
  const { t } = useTranslation();
  // The user can leave before the request ends.
  const closeScreen = (): void => void (navigation.isFocused() && navigation.goBack());
  return (
    <ConversationGate conversationId={params.conversationId}>
      {() => (
        <DetailScreen title={t('saved.remind')}>
          <MessageGate messageKey={params}>
            <ReminderChoices key={params.messageId} messageKey={params} onSaved={closeScreen} />
          </MessageGate>
        </DetailScreen>
      )}
    </ConversationGate>
  );
}
