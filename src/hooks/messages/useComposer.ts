// ─── useComposer ─────────────────────────────────────────────────────────────
// The composer's text and submission: a command, a new or scheduled message from the draft, or an edit.

import { without } from 'es-toolkit';
import { useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { parseCommand } from '@domain/commands/commands';
import { DomainError } from '@domain/common/errors';
import { parseInput } from '@domain/common/validation';
import { isBroadcastMention, isGroupId } from '@domain/messages/mentions';
import {
  captionSchema,
  getMessageLocation,
  messageTextSchema,
  type Message,
  type TimelineKey,
} from '@domain/messages/message';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { getDraftKey } from '@/services/messages/draftStore';
import { createTypingPublisher } from '@/services/messages/typingSignals';
import { formatDateTime } from '@/utils/formatDate';
import { useCommands, type CommandTable } from '../apps/useCommands';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { useDraft } from './useDraft';
import { useTextEncoder, type TextEncoder } from './useTextEncoder';

export interface ComposerOptions {
  conversation: ConversationListItem;
  /** Must keep its identity between renders. */
  timelineKey: TimelineKey;
  /** The component must be remounted when this changes. */
  editedMessage: Message | null;
  onEditEnd: () => void;
  onSend: () => void;
}

export interface SubmitOptions {
  /** Schedules the message instead of sending it. */
  sendAt?: number;
  /** Sends a text that reads as a command. */
  isLiteral?: boolean;
  /** The user's choices for ambiguous names. */
  chosenIds?: string[];
}

export interface ComposerFailure {
  error: unknown;
  /** The options of the submission that failed, for repeating it. */
  options: SubmitOptions;
}

interface ComposerState {
  text: string;
  failure: ComposerFailure | null;
  /** Whether the next reply is also sent to the top level. */
  isBroadcast: boolean;
  setIsBroadcast: (isBroadcast: boolean) => void;
  /** The people whom the last message mentioned. */
  mentionedIds: string[];
  clearMentionedIds: () => void;
  /** `pickedId` is the person or group whose name the change inserted from the autocomplete. */
  changeText: (text: string, pickedId?: string) => void;
  submitText: (options?: SubmitOptions) => void;
}

export interface ComposerServices {
  commands: CommandTable;
  encoder: TextEncoder;
}

/** The parts that do not depend on the text. Call it above the component that renders at each key. */
export function useComposerServices({ conversation, timelineKey, editedMessage }: ComposerOptions): ComposerServices {
  const { drafts } = useSession();
  const isTypingCommand = useStore(drafts.store, () => /^\s*\//.test(drafts.getText(timelineKey)));
  const encoder = useTextEncoder();
  return { encoder, commands: useCommands(conversation, timelineKey, encoder, !editedMessage && isTypingCommand) };
}

export function useComposer({
  conversation,
  timelineKey,
  editedMessage,
  onEditEnd,
  onSend,
  commands,
  encoder,
}: ComposerOptions & ComposerServices): ComposerState {
  const { t } = useTranslation();
  const { firebase, drafts, outbox, stagedFiles, unsavedEdits, userId } = useSession();
  const draft = useDraft(timelineKey);
  const originalText = editedMessage ? encoder.decodeText(editedMessage.text) : '';
  const unsavedEdit = unsavedEdits.getEdit(getDraftKey(timelineKey));
  const [editedText, setEditedText] = useState(unsavedEdit?.text ?? originalText);
  const [editPickedIds, setEditPickedIds] = useState(unsavedEdit?.pickedMentionIds ?? []);
  useDiscardConfirmation(editedMessage !== null && editedText !== originalText, {
    onDiscard: onEditEnd,
    isStored: true,
  });
  const text = editedMessage ? editedText : (draft?.text ?? '');
  const storedPickedIds = editedMessage ? editPickedIds : (draft?.pickedMentionIds ?? []);
  const [failure, setFailure] = useState<ComposerFailure | null>(null);
  const [isBroadcast, setIsBroadcast] = useState(false);
  const [mentionedIds, setMentionedIds] = useState<string[]>([]);
  const isSubmittingRef = useRef(false);
  const publishTyping = useMemo(
    () => createTypingPublisher(firebase, timelineKey, userId),
    [firebase, timelineKey, userId],
  );

  const changeText = (nextText: string, pickedId?: string): void => {
    const pickedMentionIds =
      pickedId === undefined ? storedPickedIds : [...without(storedPickedIds, pickedId), pickedId];
    setFailure(null);
    if (editedMessage) {
      unsavedEdits
        .saveEdit(getDraftKey(timelineKey), { message: editedMessage, text: nextText, pickedMentionIds })
        .catch((error: unknown) => setFailure({ error, options: {} }));
      setEditPickedIds(pickedMentionIds);
      return setEditedText(nextText);
    }
    drafts
      .updateDraft(timelineKey, { text: nextText, pickedMentionIds })
      .catch((error: unknown) => setFailure({ error, options: {} }));
    if (nextText !== '' && !nextText.startsWith('/')) publishTyping();
  };

  const sendDraft = async ({ sendAt, isLiteral }: SubmitOptions, pickedIds: string[]): Promise<void> => {
    await stagedFiles.waitForPreparation(timelineKey);
    const draftText = drafts.getText(timelineKey);
    const invocation = isLiteral ? null : parseCommand(draftText);
    if (invocation) {
      const { name, argumentText } = invocation;
      const command = await commands.findCommand(name);
      if (!command) throw new DomainError('command-unknown', `name ${name} is not a command`, { name });
      if (sendAt !== undefined) throw new DomainError('command-not-schedulable');
      if ((await command.run(argumentText, pickedIds)) !== false) await drafts.removeSentText(timelineKey, draftText);
      return;
    }

    const message = stagedFiles.getNextMessage(timelineKey);
    const typedText = parseInput(message.content.attachments.length > 0 ? captionSchema : messageTextSchema, draftText);
    const storedText = await encoder.encodeText(typedText, { conversation, pickedIds });
    if (storedText === null) return;
    const content = { ...message.content, ...storedText, quotedId: draft?.quotedId ?? null };
    await outbox.enqueueMessage({
      ...message,
      content,
      ...(isBroadcast && { isBroadcast }),
      ...(sendAt && { sendAt }),
    });
    if (sendAt === undefined) onSend();
    else showToast({ text: t('scheduled.confirmation', { time: formatDateTime(sendAt) }) });
    setIsBroadcast(false);
    setMentionedIds(storedText.mentions.filter((id) => !isBroadcastMention(id) && !isGroupId(id)));
    await drafts.removeSentText(timelineKey, draftText);
  };

  const saveEdit = async (message: Message, pickedIds: string[]): Promise<void> => {
    const typedText = parseInput(message.attachments.length > 0 ? captionSchema : messageTextSchema, editedText);
    const changes = await encoder.encodeText(typedText, { conversation, pickedIds, previous: message });
    if (changes === null) return;
    if (changes.text !== message.text)
      await outbox.editMessage(getMessageLocation(timelineKey.workspaceId, message), changes, message.editedAt);
    onEditEnd();
  };

  const submitText = (options: SubmitOptions = {}): void => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setFailure(null);
    const pickedIds = [...storedPickedIds, ...(options.chosenIds ?? [])];
    (editedMessage ? saveEdit(editedMessage, pickedIds) : sendDraft(options, pickedIds))
      .catch((error: unknown) => setFailure({ error, options }))
      .finally(() => {
        isSubmittingRef.current = false;
      });
  };

  const clearMentionedIds = (): void => setMentionedIds([]);
  return {
    text,
    failure,
    isBroadcast,
    setIsBroadcast,
    mentionedIds,
    clearMentionedIds,
    changeText,
    submitText,
  };
}
