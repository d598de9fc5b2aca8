// ─── TaskSourceLink ──────────────────────────────────────────────────────────
// The link to a task's source message. It names no conversation that the user cannot read.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MessageLocation } from '@domain/messages/message';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { formatConversationTitle } from '@/utils/formatNames';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

interface TaskSourceLinkProps {
  source: MessageLocation;
  style?: StyleProp<ViewStyle>;
}

export function TaskSourceLink({ source, style }: TaskSourceLinkProps): ReactElement {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const conversation = useConversation(source.conversationId);
  const openMessage = useOpenMessage();
  const name = conversation && formatConversationTitle(conversation, membersById, currentMember.userId);
  const tone = conversation ? 'link' : 'secondaryText';
  const content = (
    <>
      <Icon name={conversation ? 'chatbubble-outline' : 'lock-closed-outline'} size={14} tone={tone} />
      <ThemedText
        variant={conversation ? 'secondaryStrong' : 'secondary'}
        tone={tone}
        numberOfLines={1}
        style={styles.name}
      >
        {name ?? t('tasks.privateSource')}
      </ThemedText>
    </>
  );
  if (!conversation) return <View style={[styles.link, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={t('tasks.sourceLabel', { name })}
      onPress={() => openMessage(source)}
      style={[styles.link, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.tiny,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.small,
  },
  name: { flexShrink: 1 },
});
