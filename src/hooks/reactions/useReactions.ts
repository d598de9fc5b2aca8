// ─── useReactions ───────────────────────────────────────────────────────────
// A message's reactions with the user's unconfirmed changes, and the operations on them.

import { uniq } from 'es-toolkit';
import { useStore } from 'zustand';
import { getCustomEmojiName } from '@domain/emoji/customEmoji';
import { getMessageLocation, type Message } from '@domain/messages/message';
import { hasReacted, listReactions, type Reaction } from '@domain/reactions/reactions';
import { showErrorToast, type QuickAction } from '@/context/overlayStore';
import { showEmojiPicker } from '@/context/reactionSheetStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { applyPendingChanges, getPendingKey } from '@/services/reactions/pendingReactions';

interface ReactionOperations {
  getReactions: (message: Message) => Message['reactions'];
  /** A failure is shown as a toast. */
  setReaction: (message: Message, emoji: string, isActive: boolean) => void;
  pickReaction: (message: Message) => void;
}

const FIXED_EMOJIS = ['👍', '❤️', '✅'];
/** The emoji that the user last chose in the picker replace these. */
const FALLBACK_EMOJIS = ['🎉', '👀'];
const QUICK_EMOJI_COUNT = FIXED_EMOJIS.length + FALLBACK_EMOJIS.length;

export function useReactionOperations(): ReactionOperations {
  const { pendingReactions, userId } = useSession();
  const workspaceId = useWorkspace().id;
  const setReaction: ReactionOperations['setReaction'] = ({ conversationId, id }, emoji, isActive) => {
    pendingReactions.setReaction({ workspaceId, conversationId, messageId: id, emoji, isActive }).catch(showErrorToast);
  };
  return {
    getReactions: (message) => {
      const pendingKey = getPendingKey(getMessageLocation(workspaceId, message));
      return applyPendingChanges(message, userId, pendingReactions.store.getState()[pendingKey]);
    },
    setReaction,
    pickReaction: (message) => showEmojiPicker((emoji) => setReaction(message, emoji, true)),
  };
}

/** Without those of blocked people. */
export function useReactions(message: Message): Reaction[] {
  const { pendingReactions, userId } = useSession();
  const pendingKey = getPendingKey(getMessageLocation(useWorkspace().id, message));
  const changes = useStore(pendingReactions.store, (state) => state[pendingKey]);
  return listReactions(applyPendingChanges(message, userId, changes), useMemberDirectory().blockedUserIds);
}

/** The row of emoji at the top of a message's menu. */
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
