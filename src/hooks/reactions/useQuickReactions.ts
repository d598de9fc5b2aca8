// ─── useQuickReactions ──────────────────────────────────────────────────────
// The row of emoji at the top of a message's menu.

import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { getCustomEmojiName } from '@domain/emoji/customEmoji';
import type { Message } from '@domain/messages/message';
import { hasReacted } from '@domain/reactions/reactions';
import type { QuickAction } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useReactionOperations } from './useReactions';

const FIXED_EMOJIS = ['👍', '❤️', '✅'];
/** The emoji that the user last chose in the picker replace these. */
const FALLBACK_EMOJIS = ['🎉', '👀'];
const QUICK_EMOJI_COUNT = FIXED_EMOJIS.length + FALLBACK_EMOJIS.length;

export function useQuickReactions(): (message: Message) => QuickAction[] {
  const { t } = useTranslation();
  const { emojiPreferences, userId } = useSession();
  const { getReactions, setReaction, pickReaction } = useReactionOperations();
  return (message) => {
    const reactions = getReactions(message);
    const recentEmojis = emojiPreferences.store
      .getState()
      .recentEmojis.filter((emoji) => getCustomEmojiName(emoji) === null);
    const emojis = uniq([...FIXED_EMOJIS, ...recentEmojis, ...FALLBACK_EMOJIS]);
    const emojiActions = emojis.slice(0, QUICK_EMOJI_COUNT).map((emoji): QuickAction => {
      const isSelected = hasReacted(reactions, emoji, userId);
      return {
        label: t('reactions.reactWith', { emoji }),
        emoji,
        isSelected,
        onPress: () => setReaction(message, emoji, !isSelected),
      };
    });
    return [...emojiActions, { label: t('reactions.add'), icon: 'add', onPress: () => pickReaction(message) }];
  };
}
