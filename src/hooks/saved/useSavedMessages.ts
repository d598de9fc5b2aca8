// ─── useSavedMessages ────────────────────────────────────────────────────────
// The user's saved messages in the active workspace, and the operations on them.

import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { DomainError } from '@domain/common/errors';
import type { MessageKey } from '@domain/messages/message';
import { getSavedMessageId, MAX_SAVED_MESSAGE_COUNT, type SavedMessage } from '@domain/saved/savedMessage';
import { showErrorToast, showToast, type MenuAction, type ToastOptions } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createSavedMessagesSource } from '@/services/saved/savedMessageStore';
import { useLiveQuery } from '../common/useLiveQuery';
import { useRootNavigation } from '../common/useRootNavigation';
import { useOutboxEntries } from '../outbox/useOutboxEntries';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

interface SavedMessages {
  /** Latest first. Undefined while loading. */
  savedMessages: SavedMessage[] | undefined;
  error: DomainError | undefined;
  findSavedMessage: (key: MessageKey) => SavedMessage | undefined;
  /** Also replaces the reminder of a message that is already saved. Resolves to false, after a toast, if it is pending. */
  saveMessage: (key: MessageKey, remindAt: number | null) => Promise<boolean>;
  /** Confirms with a toast that offers to undo the removal. */
  removeSavedMessage: (saved: SavedMessage) => Promise<void>;
}

export function useSavedMessages(): SavedMessages {
  const { t } = useTranslation();
  const { userId } = useSession();
  const submitOperation = useSubmitOperation();
  const workspace = useWorkspace();
  const { data, error } = useLiveQuery(createSavedMessagesSource(workspace.id, userId));
  const changes = useOutboxEntries((entries) =>
    entries
      .filter((entry) => entry.kind === 'savedMessage')
      .filter(({ workspaceId, status }) => workspaceId === workspace.id && status === 'pending'),
  );
  const savedMessages = useMemo(() => {
    const unchangedMessages = data?.filter(({ id }) => changes.every(({ saved }) => saved.id !== id));
    const changedMessages = changes.flatMap(({ saved, isRemoved }) => (isRemoved ? [] : saved));
    return unchangedMessages && orderBy([...unchangedMessages, ...changedMessages], ['savedAt'], ['desc']);
  }, [changes, data]);

  const submitChange = (saved: SavedMessage, isRemoved = false, successToast?: ToastOptions): Promise<boolean> =>
    submitOperation(
      { kind: 'savedMessage', id: `saved:${saved.id}`, workspaceId: saved.workspaceId, saved, isRemoved },
      successToast,
    );

  const findSavedMessage: SavedMessages['findSavedMessage'] = ({ conversationId, messageId }) =>
    savedMessages?.find(({ id }) => id === getSavedMessageId(conversationId, messageId));

  const saveMessage: SavedMessages['saveMessage'] = async (key, remindAt) => {
    const { workspaceId, conversationId, messageId } = key;
    const previous = findSavedMessage(key);
    if (!previous && savedMessages?.length === MAX_SAVED_MESSAGE_COUNT) throw new DomainError('saved-message-limit');
    const id = getSavedMessageId(conversationId, messageId);
    const savedAt = previous?.savedAt ?? Date.now();
    return submitChange({ id, workspaceId, userId, conversationId, messageId, savedAt, remindAt });
  };

  const removeSavedMessage: SavedMessages['removeSavedMessage'] = async (saved) => {
    const undoRemoval = (): void => {
      const remindAt = saved.remindAt !== null && saved.remindAt > Date.now() ? saved.remindAt : null;
      submitChange({ ...saved, remindAt }).catch(showErrorToast);
    };
    await submitChange(saved, true, {
      text: t('saved.removed'),
      action: { label: t('saved.undo'), onPress: undoRemoval },
    });
  };

  return { savedMessages, error, findSavedMessage, saveMessage, removeSavedMessage };
}

/** The entries of the message menu that save a message and set a reminder. */
export function useSavedMessageActions(): (key: MessageKey) => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { findSavedMessage, saveMessage, removeSavedMessage } = useSavedMessages();
  return (key) => {
    const savedMessage = findSavedMessage(key);
    return [
      savedMessage
        ? { label: t('saved.remove'), icon: 'bookmark', onPress: () => removeSavedMessage(savedMessage) }
        : {
            label: t('common.save'),
            icon: 'bookmark-outline',
            onPress: () =>
              saveMessage(key, null).then((isApplied) => isApplied && showToast({ text: t('saved.added') })),
          },
      { label: t('saved.remind'), icon: 'alarm-outline', onPress: () => navigation.navigate('ReminderEdit', key) },
    ];
  };
}
