// ─── renderProse ─────────────────────────────────────────────────────────────
// The text between a paragraph's mentions, with its channel references and the workspace's own emoji.

import { useLinkBuilder } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, Text, type StyleProp, type TextStyle } from 'react-native';
import { findShortcodes } from '@domain/emoji/shortcodes';
import { CHANNEL_TOKEN_PATTERN, formatChannelTokens } from '@domain/messages/channelReferences';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useOpenConversation } from '@/hooks/conversations/useOpenConversation';
import { typography } from '@/theme/tokens';
import { isolateText } from '@/utils/bidiText';
import { CustomEmojiImage } from '../media/CustomEmojiImage';
import { InlineLink } from '../ui/InlineLink';

interface ChannelLinkProps {
  token: string;
  conversationId: string;
  style: StyleProp<TextStyle>;
}

/** For a reader without access it is text, with no more of the name than the token holds. */
function ChannelLink({ token, conversationId, style }: ChannelLinkProps): ReactElement {
  const { buildHref } = useLinkBuilder();
  const channel = useConversation(conversationId);
  const openConversation = useOpenConversation();
  if (!channel?.name) return <Text>{formatChannelTokens(token)}</Text>;
  return (
    <InlineLink
      href={buildHref('Conversation', { workspaceId: channel.workspaceId, conversationId })}
      onPress={() => void openConversation(channel)}
      style={style}
    >
      {isolateText(`#${channel.name}`)}
    </InlineLink>
  );
}

/** Returns `text` itself when it has neither, which is the common case. */
export function renderProse(text: string, linkStyle: StyleProp<TextStyle>): ReactNode {
  const channels = Array.from(text.matchAll(CHANNEL_TOKEN_PATTERN), ({ 0: token, 1: id = '', index }) => ({
    startIndex: index,
    endIndex: index + token.length,
    element: <ChannelLink token={token} conversationId={id} style={linkStyle} />,
  }));
  const emojis = findShortcodes(text).map(({ name, startIndex, endIndex }) => {
    const size = typography.body.lineHeight * PixelRatio.getFontScale();
    const element = <CustomEmojiImage name={name} size={size} fallback={text.slice(startIndex, endIndex)} />;
    return { startIndex, endIndex, element };
  });
  if (channels.length + emojis.length === 0) return text;
  const parts = sortBy([...channels, ...emojis], ['startIndex']);
  return (
    <>
      {parts.map(({ startIndex, element }, index) => (
        <Fragment key={startIndex}>
          {text.slice(parts[index - 1]?.endIndex, startIndex)}
          {element}
        </Fragment>
      ))}
      {text.slice(parts.at(-1)?.endIndex)}
    </>
  );
}
