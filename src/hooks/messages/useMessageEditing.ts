// ─── useMessageEditing ───────────────────────────────────────────────────────
// Which message of a timeline the composer edits.

import { useState } from 'react';
import { useStore } from 'zustand';
import type { Message, TimelineKey } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { getDraftKey } from '@/services/messages/draftStore';
import type { ListedMessage } from '@/services/messages/timelineRows';
import { confirmDiscard } from '../common/useDiscardConfirmation';
import { useEditedMessage } from '../outbox/useOutboxEntries';

interface MessageEditing {
  editedMessage: Message | null;
  /** True from the first edit on. The composer remounts around each edit, and must then take the focus again. */
  hasEdited: boolean;
  setEditedMessage: (message: Message | null) => void;
  /** Does nothing while the user's last message is unsent or not editable, or may be outside `rows` (`hasNewer`). */
  editLastMessage: () => void;
}

export function useMessageEditing(timelineKey: TimelineKey, rows: ListedMessage[], hasNewer: boolean): MessageEditing {
  const { unsavedEdits, userId } = useSession();
  const draftKey = getDraftKey(timelineKey);
  const restoredMessage = useStore(unsavedEdits.store, (edits) => edits[draftKey]?.message);
  const [selectedMessage = restoredMessage, setSelectedMessage] = useState<Message | null>();
  const editedMessage = useEditedMessage(selectedMessage ?? null);
  const replaceEdit = (message: Message | null): void => {
    unsavedEdits.removeEdit(draftKey).catch(showErrorToast);
    setSelectedMessage(message);
  };
  const setEditedMessage = (message: Message | null): void => {
    if (message === null || !unsavedEdits.getEdit(draftKey)) replaceEdit(message);
    else if (message.id !== editedMessage?.id)
      void confirmDiscard().then((isConfirmed) => isConfirmed && replaceEdit(message));
  };
  const editLastMessage = (): void => {
    const lastOwnRow = rows.findLast(({ message }) => message.authorId === userId && message.deletedAt === null);
    if (!hasNewer && lastOwnRow?.status === 'sent' && getMessagePolicy(lastOwnRow.message).isEditable)
      setEditedMessage(lastOwnRow.message);
  };
  return {
    editedMessage,
    hasEdited: selectedMessage !== undefined,
    setEditedMessage,
    editLastMessage,
  };
}
