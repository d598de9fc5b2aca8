// ─── SwitcherOptionRow ───────────────────────────────────────────────────────
// One result of the quick switcher. The focus stays in the input, so the selected row scrolls itself into view.

import type { ReactElement } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { isListedOnHome } from '@/context/WorkspaceContext';
import type { ConversationTarget } from '@/hooks/conversations/useConversationTargets';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { ConversationIcon, SymbolIcon } from '../conversations/ConversationIcon';
import { UnreadCountBadge } from '../conversations/UnreadCountBadge';
import { Icon } from '../ui/Icon';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';

const ICON_SIZE = 28;
/** Neither a conversation's id nor a user's. */
export const SEARCH_OPTION_ID = '?search';

interface SwitcherOptionRowProps {
  elementId: string;
  option: ConversationTarget;
  isSelected: boolean;
  onPress: () => void;
}

function revealRow(row: View | null): void {
  if (Platform.OS === 'web' && row instanceof HTMLElement) row.scrollIntoView({ block: 'nearest' });
}

export function SwitcherOptionRow({ elementId, option, isSelected, onPress }: SwitcherOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const { divider } = usePalette();
  const { id, name, conversation } = option;
  return (
    <Touchable
      ref={isSelected ? revealRow : undefined}
      id={elementId}
      role="option"
      aria-selected={isSelected}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: divider }]}
    >
      {id === SEARCH_OPTION_ID ? (
        <SymbolIcon icon="search-outline" size={ICON_SIZE} tone="link" />
      ) : conversation ? (
        <ConversationIcon conversation={conversation} size={ICON_SIZE} />
      ) : (
        <MemberAvatar userId={id} size={ICON_SIZE} />
      )}
      <ThemedText variant="bodyStrong" numberOfLines={1} style={rowStyles.texts}>
        {name}
      </ThemedText>
      {conversation && !isListedOnHome(conversation) && (
        <ThemedText variant="secondary">
          {t(conversation.archivedAt === null ? 'keyboard.notJoined' : 'conversations.archived')}
        </ThemedText>
      )}
      {conversation?.hasUnread && <UnreadCountBadge count={conversation.unreadCount} />}
      {isSelected && <Icon name="return-down-back" size={18} tone="link" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.medium,
  },
});
