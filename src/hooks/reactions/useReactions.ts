// ─── useReactions ───────────────────────────────────────────────────────────
// A message's reactions with the user's unconfirmed changes, and the operations on them.

import { useStore } from 'zustand';
import { getMessageLocation, type Message } from '@domain/messages/message';
import { listReactions, type Reaction } from '@domain/reactions/reactions';
import { showErrorToast } from '@/context/overlayStore';
import { showEmojiPicker } from '@/context/reactionSheetStore';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { applyPendingChanges, getPendingKey } from '@/services/reactions/pendingReactions';

interface ReactionOperations {
  getReactions: (message: Message) => Message['reactions'];
  /** A failure is shown as a toast. */
  setReaction: (message: Message, emoji: string, isActive: boolean) => void;
  pickReaction: (message: Message) => void;
}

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

export function useReactions(message: Message): Reaction[] {
  const { pendingReactions, userId } = useSession();
  const pendingKey = getPendingKey(getMessageLocation(useWorkspace().id, message));
  const changes = useStore(pendingReactions.store, (state) => state[pendingKey]);
  return listReactions(applyPendingChanges(message, userId, changes));
}
