// ─── useForwarding ──────────────────────────────────────────────────────────
// Forwards one message to any number of targets, and tracks the state of each.

import { memoize, omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { MessageKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { callFunction } from '@/services/common/requests';
import type { ConversationTarget } from '../conversations/useConversationTargets';

interface Forwarding {
  /** By target id. */
  statuses: Record<string, 'sending' | 'sent'>;
  /** A failure is shown as a toast. */
  forwardToTarget: (target: ConversationTarget) => Promise<void>;
}

export function useForwarding(source: MessageKey): Forwarding {
  const { firebase } = useSession();
  const [statuses, setStatuses] = useState<Forwarding['statuses']>({});
  // One id per target, so that trying again after a lost response creates no second copy.
  const [getCopyId] = useState(() => memoize((_targetId: string) => randomUUID()));

  const resolveConversationId = async ({ id, conversation }: ConversationTarget): Promise<string> =>
    conversation?.id ??
    (await callFunction(firebase, 'openDirectConversation', { workspaceId: source.workspaceId, userIds: [id] }))
      .conversationId;

  const forwardToTarget = async (target: ConversationTarget): Promise<void> => {
    setStatuses((current) => ({ ...current, [target.id]: 'sending' }));
    try {
      await callFunction(firebase, 'createForwardedMessage', {
        ...source,
        targetConversationId: await resolveConversationId(target),
        targetMessageId: getCopyId(target.id),
      });
      setStatuses((current) => ({ ...current, [target.id]: 'sent' }));
    } catch (error) {
      setStatuses((current) => omit(current, [target.id]));
      showErrorToast(error);
    }
  };
  return { statuses, forwardToTarget };
}
