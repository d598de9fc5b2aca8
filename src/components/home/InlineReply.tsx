// ─── InlineReply ─────────────────────────────────────────────────────────────
// The composer that Catch up opens below a message. It shares its draft with the conversation or thread.

import { noop } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { MessageComposer } from '../messages/MessageComposer';
import { Button } from '../ui/Button';

interface ReplyToggleProps {
  /** The sender or conversation that the accessible label names. */
  name: string;
  isReplying: boolean;
  onChange: (isReplying: boolean) => void;
}

export function ReplyToggle({ name, isReplying, onChange }: ReplyToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="secondary"
      label={t(isReplying ? 'common.cancel' : 'catchUp.reply')}
      accessibleLabel={isReplying ? undefined : t('catchUp.replyLabel', { name })}
      onPress={() => onChange(!isReplying)}
    />
  );
}

interface InlineReplyProps {
  conversation: ConversationListItem;
  parentId: string | null;
  onSend: () => void;
}

export function InlineReply({ conversation, parentId, onSend }: InlineReplyProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = useConversationTitle(conversation);
  const { workspaceId, id: conversationId } = conversation;
  const timelineKey = useMemo(
    () => ({ workspaceId, conversationId, parentId }),
    [conversationId, parentId, workspaceId],
  );
  return (
    <MessageComposer
      isAutoFocused
      conversation={conversation}
      timelineKey={timelineKey}
      placeholder={t(`catchUp.placeholders.${parentId === null ? 'conversation' : 'thread'}`, { name })}
      editedMessage={null}
      onEditLast={noop}
      onEditEnd={noop}
      onSend={() => {
        showToast({ text: t(isOnline ? 'catchUp.replySent' : 'catchUp.replyQueued') });
        onSend();
      }}
    />
  );
}
