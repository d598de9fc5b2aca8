// ─── MessageBody ─────────────────────────────────────────────────────────────
// The content inside a bubble. Every list that shows a message renders it through this component.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Message } from '@domain/messages/message';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { CallCard } from '../calls/CallCard';
import { MessageAttachments } from '../media/MessageAttachments';
import { NotesCard } from '../notes/NotesCard';
import { ThemedText } from '../ui/ThemedText';
import { BlockedContent } from './BlockedContent';
import { ForwardedLabel } from './ForwardedLabel';
import { LinkCardList } from './LinkCardList';
import { MessageText } from './MessageText';
import { QuoteCard } from './QuoteCard';

interface MessageBodyProps {
  message: Message;
  /** Whether it stands on the accent fill of the user's own bubble. */
  isOnAccent: boolean;
}

function UndeletedContent({ message, isOnAccent }: MessageBodyProps): ReactElement {
  if (message.call) return <CallCard message={message} call={message.call} isOnAccent={isOnAccent} />;
  if (message.notesCallId !== undefined)
    return <NotesCard message={message} callId={message.notesCallId} isOnAccent={isOnAccent} />;
  return (
    <>
      {message.forwardedAuthorId !== undefined && (
        <ForwardedLabel authorId={message.forwardedAuthorId} isOnAccent={isOnAccent} />
      )}
      {message.quotedId !== null && (
        <QuoteCard conversationId={message.conversationId} quotedId={message.quotedId} isOnAccent={isOnAccent} />
      )}
      <MessageAttachments attachments={message.attachments} isOnAccent={isOnAccent}>
        {message.text !== '' && <MessageText text={message.text} mentions={message.mentions} isOnAccent={isOnAccent} />}
      </MessageAttachments>
      <LinkCardList message={message} isOnAccent={isOnAccent} />
    </>
  );
}

export function MessageBody({ message, isOnAccent }: MessageBodyProps): ReactElement {
  const { t } = useTranslation();
  const isBlocked = useMemberDirectory().blockedUserIds.includes(message.authorId);
  if (message.deletedAt !== null) {
    return (
      <ThemedText tone="secondaryText" style={styles.deleted}>
        {t('messages.deleted')}
      </ThemedText>
    );
  }
  const content = <UndeletedContent message={message} isOnAccent={isOnAccent} />;
  // The key keeps a recycled row from revealing another message.
  return isBlocked ? <BlockedContent key={message.id}>{content}</BlockedContent> : content;
}

const styles = StyleSheet.create({
  deleted: { fontStyle: 'italic' },
});
