// ─── SavedMessageList ────────────────────────────────────────────────────────
// The Saved filter of Home: pending reminders by time, then the other saved messages, latest first.

import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SavedMessage } from '@domain/saved/savedMessage';
import { showErrorToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useSavedMessages } from '@/hooks/saved/useSavedMessages';
import { formatDateTime } from '@/utils/formatDate';
import { formatConversationTitle } from '@/utils/formatNames';
import { MessageCard } from '../messages/MessageCard';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** One saved message with its reminder, or the reason why it cannot be shown. */
function SavedMessageCard({ saved, onRemove }: { saved: SavedMessage; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { workspaceId, userId, conversationId, messageId, remindAt } = saved;
  const { membersById } = useMemberDirectory();
  const conversation = useConversation(conversationId);
  const removeButton = <IconButton variant="plain" icon="bookmark" label={t('saved.remove')} onPress={onRemove} />;
  if (!conversation)
    return (
      <ListRow icon="lock-closed-outline" title={t('saved.unreadable')} titleLineCount={3} trailing={removeButton} />
    );

  const title = formatConversationTitle(conversation, membersById, userId);
  const time = remindAt === null ? undefined : formatDateTime(remindAt);
  return (
    <MessageCard
      conversationId={conversationId}
      messageId={messageId}
      conversationTitle={conversation.type === 'dm' ? t('saved.directTitle', { title }) : title}
      trailing={removeButton}
      footer={
        <Button
          isCompact
          variant={time ? 'primary' : 'secondary'}
          icon="alarm-outline"
          label={time ?? t('saved.remind')}
          accessibleLabel={time && t('saved.reminderSet', { time })}
          onPress={() => navigation.navigate('ReminderEdit', { workspaceId, conversationId, messageId })}
          style={styles.reminder}
        />
      }
    />
  );
}

export function SavedMessageList(): ReactElement {
  const { t } = useTranslation();
  const { savedMessages, error, removeSavedMessage } = useSavedMessages();
  return (
    <CardList
      items={savedMessages && sortBy(savedMessages, [({ remindAt }) => remindAt ?? Infinity])}
      error={error}
      emptyState={{ icon: 'bookmark-outline', title: t('saved.emptyTitle'), description: t('saved.emptyDescription') }}
      getKey={({ id }) => id}
      renderCard={(savedMessage) => (
        <SavedMessageCard
          saved={savedMessage}
          onRemove={() => void removeSavedMessage(savedMessage).catch(showErrorToast)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  reminder: { alignSelf: 'flex-start' },
});
