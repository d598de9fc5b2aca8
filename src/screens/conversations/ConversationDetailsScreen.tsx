// ─── ConversationDetailsScreen ───────────────────────────────────────────────
// A conversation's members and settings.

import type { ReactElement } from 'react';
import { getConversationKey } from '@domain/conversations/conversation';
import { DEFAULT_RETENTION_POLICY, getRetentionPeriod } from '@domain/retention/retentionPolicy';
import { ChannelSettings } from '@/components/conversations/ChannelSettings';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { TopicText } from '@/components/conversations/TopicText';
import { ConversationLevelRow } from '@/components/notifications/ConversationLevelRow';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { TitledCard } from '@/components/ui/TitledCard';
import { useTranslation } from '@/context/TranslationContext';
import { isListedOnHome, useWorkspace, type ConversationListItem } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useSaveFavorite } from '@/hooks/conversations/useConversationChanges';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import type { ScreenProps } from '@/types/navigation';
import { getParagraphStyle } from '@/utils/bidiText';
import { formatRetentionPeriod } from '@/utils/formatRetention';

/** Adds a conversation to the user's favourites, or removes it. */
function FavoriteSwitchRow({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const saveMutation = useSaveFavorite(getConversationKey(conversation));
  return (
    <SwitchRow
      icon={conversation.isFavorite ? 'star' : 'star-outline'}
      title={t('conversations.favorite')}
      description={t('conversations.favoriteDescription')}
      value={conversation.isFavorite}
      onChange={(isFavorite) => saveMutation.mutate(isFavorite)}
    />
  );
}

function DetailsView({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const key = getConversationKey(conversation);
  const period = getRetentionPeriod(useWorkspace().retentionPolicy ?? DEFAULT_RETENTION_POLICY, conversation.id);
  return (
    <DetailScreen title={useConversationTitle(conversation)} subtitle={t('conversations.details')}>
      {conversation.topic !== '' && (
        <TitledCard title={t('conversations.topicTitle')}>
          <ThemedText testID="topic" selectable style={getParagraphStyle(conversation.topic)}>
            <TopicText topic={conversation.topic} />
          </ThemedText>
        </TitledCard>
      )}
      <RowGroupCard>
        {isListedOnHome(conversation) && <FavoriteSwitchRow conversation={conversation} />}
        <ListRow
          icon="people-outline"
          title={t('conversations.members')}
          description={t('conversations.memberCount', { count: conversation.memberCount })}
          onPress={() => navigation.navigate('ConversationMembers', key)}
        />
        <ConversationLevelRow conversation={conversation} title={t('notifications.title')} />
        <ListRow
          icon="pin-outline"
          title={t('pins.title')}
          description={t('pins.description')}
          onPress={() => navigation.navigate('PinnedMessages', key)}
        />
        <ListRow
          icon="folder-open-outline"
          title={t('attachments.files')}
          description={t('attachments.filesDescription')}
          onPress={() => navigation.navigate('ConversationFiles', key)}
        />
        {period !== 'forever' && (
          <ListRow
            icon="time-outline"
            title={t('retention.title')}
            description={t('retention.summary', { period: formatRetentionPeriod(period) })}
          />
        )}
      </RowGroupCard>
      {conversation.type === 'channel' && <ChannelSettings channel={conversation} />}
    </DetailScreen>
  );
}

export function ConversationDetailsScreen({ route }: ScreenProps<'ConversationDetails'>): ReactElement {
  return (
    <ConversationGate conversationId={route.params.conversationId}>
      {(conversation) => <DetailsView key={conversation.id} conversation={conversation} />}
    </ConversationGate>
  );
}
