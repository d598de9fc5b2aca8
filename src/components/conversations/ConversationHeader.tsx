// ─── ConversationHeader ──────────────────────────────────────────────────────
// A conversation's title, its size or topic, and its actions.

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getConversationKey, getDirectPeerId } from '@domain/conversations/conversation';
import type { Member } from '@domain/workspaces/workspace';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useCustomStatus, useMemberPresence } from '@/hooks/people/usePresence';
import { spacing } from '@/theme/tokens';
import { formatPresence, formatStatus } from '@/utils/formatAvailability';
import { CallButtons } from '../calls/CallButtons';
import { ProfileAvatarButton } from '../people/ProfileAvatarButton';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader, type ScreenHeaderProps } from '../ui/ScreenHeader';
import { TopicText } from './TopicText';

/** Below this width the avatar and three buttons would leave no room for the name. */
const AVATAR_MIN_WINDOW_WIDTH = 360;

/** The header of a one-to-one DM: the other person's avatar, and their status or presence as the subtitle. */
function DirectConversationHeader({ peer, subtitle, ...props }: ScreenHeaderProps & { peer: Member }): ReactElement {
  const status = useCustomStatus(peer);
  const presence = useMemberPresence(peer.userId);
  const presenceText = presence ? formatPresence(presence) : undefined;
  const hasAvatar = useWindowDimensions().width >= AVATAR_MIN_WINDOW_WIDTH;
  return (
    <ScreenHeader
      {...props}
      subtitle={subtitle ?? (status ? formatStatus(status) : presenceText)}
      leading={
        hasAvatar && (
          <View style={styles.avatar}>
            <ProfileAvatarButton hasPresence userId={peer.userId} size={38} />
          </View>
        )
      }
    />
  );
}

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

const styles = StyleSheet.create({
  avatar: { padding: spacing.tiny },
});
