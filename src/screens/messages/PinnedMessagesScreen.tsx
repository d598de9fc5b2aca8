// ─── PinnedMessagesScreen ────────────────────────────────────────────────────
// A conversation's pinned messages, latest pin first.

import type { ReactElement } from 'react';
import { getConversationKey } from '@domain/conversations/conversation';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { MessageCard } from '@/components/messages/MessageCard';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useTranslation } from '@/context/TranslationContext';
import { canPostIn, type ConversationListItem } from '@/context/WorkspaceContext';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { usePinnedMessageIds, useSetMessagePinnedMutation } from '@/hooks/messages/usePins';
import type { ScreenProps } from '@/types/navigation';

function PinnedMessagesView({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const key = getConversationKey(conversation);
  const { data: messageIds, error } = usePinnedMessageIds(key);
  const pinMutation = useSetMessagePinnedMutation();

  const renderCard = (messageId: string): ReactElement => (
    <MessageCard
      conversationId={conversation.id}
      messageId={messageId}
      trailing={
        canPostIn(conversation, null) && (
          <Button
            isCompact
            variant="text"
            label={t('pins.unpin')}
            isLoading={pinMutation.isPending && pinMutation.variables.messageId === messageId}
            onPress={() => pinMutation.mutate({ ...key, messageId, isPinned: false })}
          />
        )
      }
    />
  );

  return (
    <DetailScreen title={t('pins.title')} subtitle={useConversationTitle(conversation)} isScrollable={false}>
      <CardList
        items={messageIds}
        error={error}
        emptyState={{ icon: 'pin-outline', title: t('pins.emptyTitle'), description: t('pins.emptyDescription') }}
        getKey={(messageId) => messageId}
        renderCard={renderCard}
      />
    </DetailScreen>
  );
}

export function PinnedMessagesScreen({ route }: ScreenProps<'PinnedMessages'>): ReactElement {
  return (
    <ConversationGate conversationId={route.params.conversationId}>
      {(conversation) => <PinnedMessagesView conversation={conversation} />}
    </ConversationGate>
  );
}
