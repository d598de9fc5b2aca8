// ─── useComposer ─────────────────────────────────────────────────────────────
// The composer's text and submission: a new message from the draft, or an edit of an existing one.

import { without } from 'es-toolkit';
import { useMemo, useRef, useState } from 'react';
import { parseInput } from '@domain/common/validation';
import type { ConversationSummary } from '@domain/conversations/conversation';
import {
  captionSchema,
  getMessageLocation,
  messageTextSchema,
  type Message,
  type TimelineKey,
} from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { getDraftKey } from '@/services/messages/draftStore';
import { createTypingPublisher } from '@/services/messages/typingSignals';
import { formatStoredText } from '@/utils/formatNames';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { useDraft } from './useDraft';
import { useMentionResolver } from './useMentionResolver';

export interface ComposerOptions {
  conversation: ConversationSummary;
  /** Must keep its identity between renders. */
  timelineKey: TimelineKey;
  /** The component must be remounted when this changes. */
  editedMessage: Message | null;
  onEditEnd: () => void;
  onSend: () => void;
}

interface ComposerState {
  text: string;
  error: unknown;
  /** `pickedId` is the person whose name the change inserted from the autocomplete. */
  changeText: (text: string, pickedId?: string) => void;
  submitText: () => void;
}

export function useComposer({
  conversation,
  timelineKey,
  editedMessage,
  onEditEnd,
  onSend,
}: ComposerOptions): ComposerState {
  const { firebase, drafts, outbox, stagedFiles, userId } = useSession();
  const { membersById } = useMemberDirectory();
  const draft = useDraft(timelineKey);
  const originalText = formatStoredText(editedMessage?.text ?? '', membersById);
  const unsavedEdit = drafts.unsavedEdits.get(getDraftKey(timelineKey));
  const [editedText, setEditedText] = useState(unsavedEdit?.text ?? originalText);
  const [editPickedIds, setEditPickedIds] = useState(unsavedEdit?.pickedMentionIds ?? []);
  useDiscardConfirmation(editedMessage !== null && editedText !== originalText, { onDiscard: onEditEnd });
  const pickedIds = editedMessage ? editPickedIds : (draft?.pickedMentionIds ?? []);
  const resolveMentions = useMentionResolver(conversation);
  const [error, setError] = useState<unknown>(null);
  const isSubmittingRef = useRef(false);
  const publishTyping = useMemo(
    () => createTypingPublisher(firebase, timelineKey, userId),
    [firebase, timelineKey, userId],
  );

  const changeText = (text: string, pickedId?: string): void => {
    const pickedMentionIds = pickedId === undefined ? pickedIds : [...without(pickedIds, pickedId), pickedId];
    setError(null);
    if (editedMessage) {
      drafts.unsavedEdits.set(getDraftKey(timelineKey), { message: editedMessage, text, pickedMentionIds });
      setEditPickedIds(pickedMentionIds);
      return setEditedText(text);
    }
    drafts.updateDraft(timelineKey, { text, pickedMentionIds }).catch(setError);
    if (text !== '') publishTyping();
  };

  const sendDraft = async (): Promise<void> => {
    await stagedFiles.waitForPreparation(timelineKey);
    const message = stagedFiles.getNextMessage(timelineKey);
    const draftText = drafts.getText(timelineKey);
    const text = parseInput(message.content.attachments.length > 0 ? captionSchema : messageTextSchema, draftText);
    const storedText = await resolveMentions(text, pickedIds);
    if (storedText === null) return;
    const content = { ...message.content, ...storedText, quotedId: draft?.quotedId ?? null };
    await outbox.enqueueMessage({ ...message, content });
    onSend();
    await drafts.removeSentText(timelineKey, draftText);
  };

  const saveEdit = async (message: Message): Promise<void> => {
    const text = parseInput(message.attachments.length > 0 ? captionSchema : messageTextSchema, editedText);
    const changes = await resolveMentions(text, pickedIds, message);
    if (changes === null) return;
    if (changes.text !== message.text)
      await outbox.editMessage(getMessageLocation(timelineKey.workspaceId, message), changes, message.editedAt);
    onEditEnd();
  };

  const submitText = (): void => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    (editedMessage ? saveEdit(editedMessage) : sendDraft()).catch(setError).finally(() => {
      isSubmittingRef.current = false;
    });
  };

  return { text: editedMessage ? editedText : (draft?.text ?? ''), error, changeText, submitText };
}
