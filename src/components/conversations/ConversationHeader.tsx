// ─── ConversationHeader ──────────────────────────────────────────────────────
// A conversation's title, its size or topic, and its actions.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConversationKey, getDirectPeerId } from '@domain/conversations/conversation';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { CallButtons } from '../calls/CallButtons';
import { DirectConversationHeader } from '../people/DirectConversationHeader';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TopicText } from './TopicText';

function useSubtitle({ type, memberCount }: ConversationListItem): string | undefined {
  const { t } = useTranslation();
  if (type === 'dm' && memberCount <= 2) return memberCount === 1 ? t('conversations.selfSubtitle') : undefined;
  return t('conversations.memberCount', { count: memberCount });
}

export function ConversationHeader({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { membersById, currentMember } = useMemberDirectory();
  const isWide = useIsWideLayout();
  const peerId = getDirectPeerId(conversation, currentMember.userId);
  const peer = peerId !== null && membersById.get(peerId);
  const headerProps = {
    hasDivider: false,
    title: useConversationTitle(conversation),
    subtitle: useSubtitle(conversation),
    subtitleSuffix: isWide && conversation.topic !== '' ? <TopicText topic={conversation.topic} /> : undefined,
    // A narrow header has room for three buttons, so the title opens the details.
    titleAction: {
      label: t('conversations.details'),
      onPress: () => navigation.navigate('ConversationDetails', getConversationKey(conversation)),
    },
    actions: (
      <>
        <IconButton
          icon="search-outline"
          label={t('search.inConversation')}
          onPress={() => navigation.navigate('ConversationSearch', getConversationKey(conversation))}
        />
        <CallButtons conversation={conversation} />
      </>
    ),
  };
  return peer ? <DirectConversationHeader {...headerProps} peer={peer} /> : <ScreenHeader {...headerProps} />;
}
