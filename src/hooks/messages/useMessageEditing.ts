// ─── useMessageEditing ───────────────────────────────────────────────────────
// Which message of a timeline the composer edits.

import { useState } from 'react';
import { hasEditableText, type Message } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import type { ListedMessage } from '@/services/messages/timelineRows';

interface MessageEditing {
  editedMessage: Message | null;
  /** True from the first edit on. The composer remounts around each edit, and must then take the focus again. */
  hasEdited: boolean;
  setEditedMessage: (message: Message | null) => void;
  /** Does nothing while the user's last message is unsent or not editable, or may be outside `rows` (`hasNewer`). */
  editLastMessage: () => void;
}

export function useMessageEditing(rows: ListedMessage[], hasNewer: boolean): MessageEditing {
  const { userId } = useSession();
  const [editedMessage, setEditedMessage] = useState<Message | null>();
  const editLastMessage = (): void => {
    const lastOwnRow = rows.findLast(({ message }) => message.authorId === userId && message.deletedAt === null);
    if (!hasNewer && lastOwnRow?.status === 'sent' && hasEditableText(lastOwnRow.message))
      setEditedMessage(lastOwnRow.message);
  };
  return {
    editedMessage: editedMessage ?? null,
    hasEdited: editedMessage !== undefined,
    setEditedMessage,
    editLastMessage,
  };
}
