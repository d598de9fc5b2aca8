// ─── MessageBody ─────────────────────────────────────────────────────────────
// The content inside a bubble. Every list that shows a message renders it through this component.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@domain/messages/message';
import { isKnownMessageKind, type MessageKind } from '@domain/messages/messageKinds';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { spacing } from '@/theme/tokens';
import { formatSenderName } from '@/utils/formatNames';
import { CallCard } from '../calls/CallCard';
import { MessageAttachments } from '../media/MessageAttachments';
import { NotesCard } from '../notes/NotesCard';
import { BroadcastLabel } from './BroadcastLabel';
import { PollContent } from './PollContent';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { AppContent } from './AppContent';
import { BlockedContent } from './BlockedContent';
import { LinkCardList } from './LinkCardList';
import { MessageText } from './MessageText';
import { MissingFileList } from './MissingFileList';
import { QuoteCard } from './QuoteCard';
import { useBubbleColors } from './useBubbleColors';

/** Names the original author inside the bubble of a forwarded message. */
function ForwardedLabel({ authorId, isOnAccent }: { authorId: string; isOnAccent: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = formatSenderName(useMemberDirectory().membersById.get(authorId));
  const tone = useBubbleColors(isOnAccent).secondaryTone;
  return (
    <View style={styles.label}>
      <Icon name="arrow-redo-outline" size={14} tone={tone} />
      <ThemedText variant="secondary" tone={tone} numberOfLines={1} style={styles.text}>
        {t('messageActions.forwardedFrom', { name })}
      </ThemedText>
    </View>
  );
}

interface MessageBodyProps<Kind extends MessageKind = MessageKind> {
  message: Message<Kind>;
  /** Whether it is rendered on the accent fill of the user's own bubble. */
  isOnAccent: boolean;
  /** The width that is reserved at the end of the text's last line. */
  trailingWidth?: number;
}

function TextContent({ message, isOnAccent, trailingWidth }: MessageBodyProps): ReactElement {
  return (
    <>
      {message.quotedId !== null && (
        <QuoteCard conversationId={message.conversationId} quotedId={message.quotedId} isOnAccent={isOnAccent} />
      )}
      <MessageAttachments message={message} isOnAccent={isOnAccent}>
        {message.text !== '' && (
          <MessageText
            text={message.text}
            mentions={message.mentions}
            isOnAccent={isOnAccent}
            trailingWidth={trailingWidth}
          />
        )}
      </MessageAttachments>
      <LinkCardList message={message} isOnAccent={isOnAccent} />
    </>
  );
}

function ContentNotice({
  reason,
  isOnAccent,
}: {
  reason: 'deleted' | 'unsupported';
  isOnAccent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { secondaryTone } = useBubbleColors(isOnAccent);
  return (
    <ThemedText tone={secondaryTone} style={styles.notice}>
      {t(`messages.${reason}`)}
    </ThemedText>
  );
}

const MESSAGE_RENDERERS: { [Kind in MessageKind]: (props: MessageBodyProps<Kind>) => ReactElement } = {
  text: (props) => (
    <>
      {props.message.isBroadcast && <BroadcastLabel {...props} />}
      <TextContent {...props} />
    </>
  ),
  broadcast: (props) => (
    <>
      <BroadcastLabel {...props} />
      <TextContent {...props} />
    </>
  ),
  poll: (props) => <PollContent key={props.message.id} {...props} />,
  forward: (props) => (
    <>
      <ForwardedLabel authorId={props.message.forwardedAuthorId} isOnAccent={props.isOnAccent} />
      <TextContent {...props} />
    </>
  ),
  call: (props) => <CallCard {...props} call={props.message.call} />,
  notes: (props) => <NotesCard {...props} />,
  recap: (props) => <NotesCard {...props} />,
  app: (props) => <AppContent {...props} />,
  deleted: ({ isOnAccent }) => <ContentNotice reason="deleted" isOnAccent={isOnAccent} />,
};

function renderContent<Kind extends MessageKind>(kind: Kind, props: MessageBodyProps<Kind>): ReactElement {
  if (!isKnownMessageKind(kind)) return <ContentNotice reason="unsupported" isOnAccent={props.isOnAccent} />;
  return MESSAGE_RENDERERS[kind](props);
}

export function MessageBody(props: MessageBodyProps): ReactElement {
  const { message, isOnAccent } = props;
  const isBlocked = useMemberDirectory().blockedUserIds.includes(message.authorId) && message.kind !== 'deleted';
  const content = (
    <>
      {renderContent(message.kind, props)}
      {message.missingFiles && <MissingFileList files={message.missingFiles} isOnAccent={isOnAccent} />}
    </>
  );
  // The key keeps a recycled row from revealing another message.
  return isBlocked ? <BlockedContent key={message.id}>{content}</BlockedContent> : content;
}

const styles = StyleSheet.create({
  notice: { fontStyle: 'italic' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  text: { flexShrink: 1, fontStyle: 'italic' },
});
