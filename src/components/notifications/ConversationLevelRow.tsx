// ─── ConversationLevelRow ────────────────────────────────────────────────────
// Shows and changes the notification level of one conversation.

import type { ReactElement } from 'react';
import type { Conversation } from '@domain/conversations/conversation';
import { CONVERSATION_LEVELS, getConversationLevel } from '@domain/notifications/preferences';
import { showActionMenu } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useNotificationPreferences, useSavePreferences } from '@/hooks/notifications/useNotificationPreferences';
import { ListRow } from '../ui/ListRow';

const LEVEL_ICONS = { all: 'notifications-outline', mentions: 'at', muted: 'notifications-off-outline' } as const;

interface ConversationLevelRowProps {
  conversation: Conversation;
  title: string;
}

export function ConversationLevelRow({ conversation, title }: ConversationLevelRowProps): ReactElement {
  const { t } = useTranslation();
  const preferences = useNotificationPreferences().data;
  const savePreferences = useSavePreferences();
  const currentLevel = preferences && getConversationLevel(preferences, conversation);
  const openMenu = (): void =>
    showActionMenu({
      title,
      actions: CONVERSATION_LEVELS.map((level) => ({
        label: t(`notifications.levels.${level}`),
        icon: LEVEL_ICONS[level],
        isSelected: level === currentLevel,
        onPress: () => savePreferences({ conversationLevels: { [conversation.id]: level } }),
      })),
    });
  return (
    <ListRow
      icon={LEVEL_ICONS[currentLevel ?? 'all']}
      title={title}
      description={currentLevel && t(`notifications.levels.${currentLevel}`)}
      onPress={openMenu}
    />
  );
}
