// ─── MessageTextSpan ─────────────────────────────────────────────────────────
// One run of a message's text with its marks, and the link or the mentions in it.

import { useLinkBuilder } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { formatMentions, isBroadcastMention, isGroupId, type LocatedMention } from '@domain/messages/mentions';
import type { TextSpan } from '@domain/messages/textBlocks';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useOpenLink } from '@/hooks/messages/useOpenLink';
import { useOpenMemberProfile } from '@/hooks/people/useOpenMemberProfile';
import { useUserGroups } from '@/hooks/workspaces/useUserGroups';
import { MONOSPACE_FONT_FAMILY } from '@/theme/fonts';
import { isolateInRightToLeft, isolateText } from '@/utils/bidiText';
import { formatMemberName } from '@/utils/formatNames';
import { InlineLink } from '../ui/InlineLink';
import { renderProse } from './renderProse';
import type { BubbleColors } from './useBubbleColors';

interface MessageTextSpanProps {
  span: TextSpan;
  mentions: LocatedMention[];
  colors: BubbleColors;
  /** The direction of the span's paragraph. */
  isRightToLeft: boolean;
}

interface LinkSpanProps {
  span: TextSpan;
  url: string;
  color: string;
  children: string;
}

function LinkSpan({ span, url, color, children }: LinkSpanProps): ReactElement {
  const openLink = useOpenLink();
  const textDecorationLine = span.marks.includes('strikethrough') ? 'underline line-through' : 'underline';
  return (
    <InlineLink href={url} onPress={() => openLink(url, span.text)} style={{ color, textDecorationLine }}>
      {children}
    </InlineLink>
  );
}

interface MentionSpanProps {
  /** The stored form. */
  source: string;
  userIds: string[];
  color: string;
  isolateRun: (text: string) => string;
}

function MentionSpan({ source, userIds, color, isolateRun }: MentionSpanProps): ReactElement {
  const { currentMember, membersById } = useMemberDirectory();
  const { buildHref } = useLinkBuilder();
  const openMemberProfile = useOpenMemberProfile();
  const [userId = ''] = userIds;
  const group = useUserGroups(isGroupId(userId)).data?.find(({ id }) => id === userId);
  const text = isolateRun(formatMentions(source, (id) => formatMemberName(membersById.get(id)) || '…'));
  const style = [spanStyles.bold, { color }];
  if (group) return <Text style={style}>{isolateRun(`@${group.handle}`)}</Text>;
  if (isBroadcastMention(userId) || isGroupId(userId)) return <Text style={style}>{text}</Text>;
  return (
    <InlineLink
      href={buildHref('MemberProfile', { workspaceId: currentMember.workspaceId, userId })}
      onPress={() => openMemberProfile(userId)}
      style={style}
    >
      {text}
    </InlineLink>
  );
}

export function MessageTextSpan({ span, mentions, colors, isRightToLeft }: MessageTextSpanProps): ReactElement {
  const { text, marks, url } = span;
  const isolateRun = isRightToLeft ? isolateInRightToLeft : isolateText;
  const isCode = marks.includes('code');
  const linkStyle = [spanStyles.bold, { color: colors.link }];
  const content =
    url === null ? (
      <>
        {mentions.map(({ startIndex, endIndex, userIds }, index) => (
          <Fragment key={startIndex}>
            {renderProse(text.slice(mentions[index - 1]?.endIndex, startIndex), linkStyle)}
            <MentionSpan
              source={text.slice(startIndex, endIndex)}
              userIds={userIds}
              isolateRun={isolateRun}
              color={colors.link}
            />
          </Fragment>
        ))}
        {isCode ? isolateRun(text) : renderProse(text.slice(mentions.at(-1)?.endIndex), linkStyle)}
      </>
    ) : (
      <LinkSpan span={span} url={url} color={colors.link}>
        {isolateRun(text)}
      </LinkSpan>
    );
  if (marks.length === 0) return content;
  return (
    <Text style={[marks.map((mark) => spanStyles[mark]), isCode && { backgroundColor: colors.inset }]}>{content}</Text>
  );
}

export const spanStyles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: MONOSPACE_FONT_FAMILY,
    fontSize: 13,
    borderRadius: 4,
  },
});
