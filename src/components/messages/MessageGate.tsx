// ─── MessageGate ─────────────────────────────────────────────────────────────
// Quotes the message that a screen acts on above the screen's content, or shows why there is none to act on.

import type { PropsWithChildren, ReactElement } from 'react';
import type { MessageKey } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { EmptyState, PendingState } from '../ui/StateViews';
import { QuoteCard } from './QuoteCard';

export function MessageGate({ messageKey, children }: PropsWithChildren<{ messageKey: MessageKey }>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, messageId } = messageKey;
  const { message, error, retryLoad } = useLiveMessage(conversationId, messageId);
  if (message === undefined) return <PendingState error={error} onRetry={retryLoad} />;
  if (message?.deletedAt !== null) return <EmptyState icon="trash-outline" title={t('errors.message-deleted')} />;
  return (
    <>
      <QuoteCard conversationId={conversationId} quotedId={messageId} />
      {children}
    </>
  );
}
