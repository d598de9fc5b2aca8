// ─── useForwarding ──────────────────────────────────────────────────────────
// Forwards one message to any number of targets, each followed by the user's comment, and tracks the state of each.

import { memoize, omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { parseInput } from '@domain/common/validation';
import { captionSchema, EMPTY_MESSAGE_CONTENT, type MessageKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { callFunction } from '@/services/common/requests';
import type { ConversationTarget } from '../conversations/useConversationTargets';
import { useTextEncoder } from './useTextEncoder';

interface Forwarding {
  /** By target id. */
  statuses: Record<string, 'sending' | 'sent'>;
  /** A failure is shown as a toast. */
  forwardToTarget: (target: ConversationTarget, comment: string) => Promise<void>;
}

export function useForwarding(source: MessageKey): Forwarding {
  const { firebase, outbox, userId } = useSession();
  const { encodeText } = useTextEncoder();
  const [statuses, setStatuses] = useState<Forwarding['statuses']>({});
  // One id per target, so that a retry after a lost response creates no second copy.
  const [getCopyId] = useState(() => memoize((_targetId: string) => randomUUID()));

  const resolveConversationId = async ({ id, conversation }: ConversationTarget): Promise<string> =>
    conversation?.id ??
    (await callFunction(firebase, 'openDirectConversation', { workspaceId: source.workspaceId, userIds: [id] }))
      .conversationId;

  const forwardToTarget = async (target: ConversationTarget, comment: string): Promise<void> => {
    setStatuses((current) => ({ ...current, [target.id]: 'sending' }));
    try {
      const storedText = await encodeText(parseInput(captionSchema, comment), {
        conversation: target.conversation ?? null,
      });
      if (storedText === null) return setStatuses((current) => omit(current, [target.id]));
      const conversationId = await resolveConversationId(target);
      await callFunction(firebase, 'createForwardedMessage', {
        ...source,
        targetConversationId: conversationId,
        targetMessageId: getCopyId(target.id),
      });
      if (storedText.text !== '') {
        const key = { workspaceId: source.workspaceId, conversationId, parentId: null };
        await outbox.enqueueMessage({
          ...key,
          id: randomUUID(),
          authorId: userId,
          content: { ...EMPTY_MESSAGE_CONTENT, ...storedText },
        });
      }
      setStatuses((current) => ({ ...current, [target.id]: 'sent' }));
    } catch (error) {
      setStatuses((current) => omit(current, [target.id]));
      showErrorToast(error);
    }
  };
  return { statuses, forwardToTarget };
}
