// ─── ReadOnlyBar ─────────────────────────────────────────────────────────────
// Replaces the composer where the user cannot post, and shows the reason.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getConversationKey } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useJoinChannelMutation } from '@/hooks/conversations/useConversationChanges';
import { spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';

export function ReadOnlyBar({ channel }: { channel: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const joinMutation = useJoinChannelMutation();
  const { membersById } = useMemberDirectory();
  if (channel.type === 'dm' && channel.memberIds.some((userId) => membersById.get(userId)?.status === 'placeholder'))
    return <NoticeBanner icon="time-outline" text={t('imports.placeholderConversation')} style={styles.bar} />;
  if (channel.postingError === 'member-not-found')
    return <NoticeBanner icon="person-remove-outline" text={t('errors.member-not-found')} style={styles.bar} />;
  if (channel.postingError === 'channel-archived')
    return <NoticeBanner icon="archive-outline" text={t('errors.channel-archived')} style={styles.bar} />;
  if (channel.postingError === null)
    return <NoticeBanner icon="megaphone-outline" text={t('errors.poster-required')} style={styles.bar} />;
  return (
    <NoticeBanner icon="eye-outline" text={t('conversations.joinPrompt')} style={styles.bar}>
      <Button
        isCompact
        label={t('conversations.joinChannel')}
        isLoading={joinMutation.isPending}
        onPress={() => joinMutation.mutate(getConversationKey(channel))}
      />
    </NoticeBanner>
  );
}

const styles = StyleSheet.create({
  bar: { margin: spacing.screenEdge, marginTop: 0, paddingVertical: spacing.tiny },
});
