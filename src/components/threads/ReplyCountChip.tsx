// ─── ReplyCountChip ─────────────────────────────────────────────────────────
// The reply count below a message, which opens its thread.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@domain/messages/message';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useOpenThread } from '@/hooks/threads/useOpenThread';
import { MessageChip } from '../messages/MessageChip';

export function ReplyCountChip({ parent: { id, conversationId, replyCount = 0 } }: { parent: Message }): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const openThread = useOpenThread();
  return (
    <MessageChip
      tone="link"
      text={t('threads.replyCount', { count: replyCount })}
      onPress={() => openThread({ workspaceId, conversationId, parentId: id })}
    />
  );
}
