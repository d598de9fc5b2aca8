// ─── ReactionChips ──────────────────────────────────────────────────────────
// A message's reactions. A tap adds or removes the user's own, and a long press shows the reacting users.

import type { ReactElement, ReactNode } from 'react';
import { getCustomEmojiName } from '@domain/emoji/customEmoji';
import type { Message } from '@domain/messages/message';
import type { Reaction } from '@domain/reactions/reactions';
import { showReactionDetails } from '@/context/reactionSheetStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useCanPost } from '@/hooks/conversations/useConversation';
import { useReactionOperations, useReactions } from '@/hooks/reactions/useReactions';
import { formatMemberName } from '@/utils/formatNames';
import { CustomEmojiImage } from '../media/CustomEmojiImage';
import { MessageChip } from '../messages/MessageChip';
import { createContextMenuProps } from '../ui/contextMenuProps';
import { ThemedText } from '../ui/ThemedText';

const CUSTOM_EMOJI_SIZE = 18;
const MAX_ANNOUNCED_NAME_COUNT = 5;

function ReactionChipList({ message, reactions }: { message: Message; reactions: Reaction[] }): ReactElement {
  const { t } = useTranslation();
  const { membersById, currentMember } = useMemberDirectory();
  const { setReaction, pickReaction } = useReactionOperations();
  const canReact = useCanPost(message.conversationId);
  return (
    <>
      {reactions.map(({ emoji, userIds }) => {
        const isSelected = userIds.includes(currentMember.userId);
        const names = userIds.slice(0, MAX_ANNOUNCED_NAME_COUNT).map((id) => formatMemberName(membersById.get(id)));
        const showDetails = (): void => showReactionDetails(reactions, emoji);
        const customName = getCustomEmojiName(emoji);
        return (
          <MessageChip
            key={emoji}
            {...createContextMenuProps(showDetails)}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('reactions.chipLabel', { emoji, count: userIds.length, names: names.join(', ') })}
            text={t('reactions.chip', { emoji: customName === null ? emoji : '', count: userIds.length }).trim()}
            leading={
              customName !== null && (
                <CustomEmojiImage
                  name={customName}
                  size={CUSTOM_EMOJI_SIZE}
                  fallback={
                    <ThemedText variant="secondaryStrong" tone={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
                      {emoji}
                    </ThemedText>
                  }
                />
              )
            }
            isSelected={isSelected}
            onPress={canReact ? () => setReaction(message, emoji, !isSelected) : showDetails}
          />
        );
      })}
      {canReact && (
        <MessageChip
          icon="happy-outline"
          tone="secondaryText"
          aria-label={t('reactions.add')}
          onPress={() => pickReaction(message)}
        />
      )}
    </>
  );
}

/** Most messages have no reactions, and their rows do not subscribe to the conversation list. */
export function ReactionChips({ message }: { message: Message }): ReactNode {
  const reactions = useReactions(message);
  return reactions.length > 0 && <ReactionChipList message={message} reactions={reactions} />;
}
