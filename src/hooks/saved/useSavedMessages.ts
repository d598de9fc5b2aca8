// ─── useSavedMessages ────────────────────────────────────────────────────────
// The user's saved messages in the active workspace, and the operations on them.

import { useTranslation } from 'react-i18next';
import { DomainError } from '@domain/common/errors';
import type { MessageKey } from '@domain/messages/message';
import { getSavedMessageId, MAX_SAVED_MESSAGE_COUNT, type SavedMessage } from '@domain/saved/savedMessage';
import { showErrorToast, showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createSavedMessagesSource, deleteSavedMessage, writeSavedMessage } from '@/services/saved/savedMessageStore';
import { useLiveQuery } from '../common/useLiveQuery';

interface SavedMessages {
  /** Latest first. Undefined while loading. */
  savedMessages: SavedMessage[] | undefined;
  error: DomainError | undefined;
  findSavedMessage: (key: MessageKey) => SavedMessage | undefined;
  /** Also replaces the reminder of a message that is already saved. */
  saveMessage: (key: MessageKey, remindAt: number | null) => Promise<void>;
  /** Confirms with a toast that offers to undo the removal. */
  removeSavedMessage: (saved: SavedMessage) => Promise<void>;
}

export function useSavedMessages(): SavedMessages {
  const { t } = useTranslation();
  const { firebase, userId } = useSession();
  const { data: savedMessages, error } = useLiveQuery(createSavedMessagesSource(useWorkspace().id, userId));

  const findSavedMessage: SavedMessages['findSavedMessage'] = ({ conversationId, messageId }) =>
    savedMessages?.find(({ id }) => id === getSavedMessageId(conversationId, messageId));

  const saveMessage: SavedMessages['saveMessage'] = async (key, remindAt) => {
    const { workspaceId, conversationId, messageId } = key;
    const previous = findSavedMessage(key);
    if (!previous && savedMessages?.length === MAX_SAVED_MESSAGE_COUNT) throw new DomainError('saved-message-limit');
    const id = getSavedMessageId(conversationId, messageId);
    const savedAt = previous?.savedAt ?? Date.now();
    await writeSavedMessage(firebase, { id, workspaceId, userId, conversationId, messageId, savedAt, remindAt });
  };

  const removeSavedMessage: SavedMessages['removeSavedMessage'] = async (saved) => {
    const undoRemoval = (): void => {
      const remindAt = saved.remindAt !== null && saved.remindAt > Date.now() ? saved.remindAt : null;
      writeSavedMessage(firebase, { ...saved, remindAt }).catch(showErrorToast);
    };
    await deleteSavedMessage(firebase, saved);
    showToast({ text: t('saved.removed'), action: { label: t('saved.undo'), onPress: undoRemoval } });
  };

  return { savedMessages, error, findSavedMessage, saveMessage, removeSavedMessage };
}
