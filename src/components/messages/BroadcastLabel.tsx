// ─── BroadcastLabel ──────────────────────────────────────────────────────────
// Marks a reply that was also sent to the channel. On its copy there, it names the thread and opens it.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Message } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useExcerptFormatter } from '@/hooks/messages/usePreviewFormatter';
import { usePlainText } from '@/hooks/messages/useTextParser';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { useBubbleColors } from './useBubbleColors';

const LABEL_HEIGHT = 24;

interface BroadcastLabelProps<Value extends Message = Message> {
  message: Value;
  isOnAccent: boolean;
}

function ThreadLink({
  message: { conversationId, broadcastSource },
  isOnAccent,
}: BroadcastLabelProps<Message<'broadcast'>>): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const openThread = useOpenThread();
  const formatExcerpt = useExcerptFormatter();
  const parent = useLiveMessage(conversationId, broadcastSource.parentId).message;
  const plainText = usePlainText(parent?.text ?? '');
  const excerpt = parent?.deletedAt === null ? formatExcerpt(parent, plainText) : '';
  const tone = useBubbleColors(isOnAccent).linkTone;
  return (
    <Touchable onPress={() => openThread({ workspaceId, conversationId, ...broadcastSource })} style={styles.link}>
      <Icon name="chatbubbles-outline" size={14} tone={tone} />
      <ThemedText variant="secondaryStrong" tone={tone} numberOfLines={1} selectable={false} style={styles.text}>
        {excerpt === '' ? t('threads.repliedInThread') : t('threads.repliedTo', { text: excerpt })}
      </ThemedText>
    </Touchable>
  );
}

export function BroadcastLabel({ message, isOnAccent }: BroadcastLabelProps): ReactElement {
  const { t } = useTranslation();
  const tone = useBubbleColors(isOnAccent).secondaryTone;
  if (message.kind === 'broadcast') return <ThreadLink message={message} isOnAccent={isOnAccent} />;
  return (
    <ThemedText variant="caption" tone={tone} selectable={false}>
      {t('threads.alsoSent')}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the touch target from spacing the bubble's content apart.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: (LABEL_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
  text: { flexShrink: 1 },
});
