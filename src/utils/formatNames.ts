// ─── formatNames ─────────────────────────────────────────────────────────────
// Formats the names of members and conversations for display.

import { t } from 'i18next';
import type { Conversation } from '@domain/conversations/conversation';
import { formatMentions, type NameLookup } from '@domain/messages/mentions';
import type { Member } from '@domain/workspaces/workspace';
import { joinTexts } from './bidiText';

export type MembersById = Pick<ReadonlyMap<string, Member>, 'get'>;

/** Empty while the member's document has not arrived. */
export function formatMemberName(member: Member | undefined): string {
  return member?.status === 'deleted' ? t('workspaces.deletedUser') : (member?.displayName ?? '');
}

/** For an author whose message is shown without its own label, so that an app cannot impersonate a user. */
export function formatSenderName(member: Member | undefined): string {
  const name = formatMemberName(member);
  return member?.role === 'app' ? t('apps.labelledName', { name }) : name;
}

/** The detail that distinguishes members with the same name. */
export function formatMemberDetail({ role, email }: Member): string {
  if (role === 'app') return t('messages.app');
  return role === 'guest' ? `${t('invitations.roles.guest')} · ${email}` : email;
}

/** A message's text or preview with the current name in each mention. */
export function formatStoredText(text: string, membersById: MembersById): string {
  return formatMentions(text, createNameLookup(membersById));
}

export function createNameLookup(membersById: MembersById): NameLookup {
  return (userId) => formatMemberName(membersById.get(userId));
}

export function formatFirstName(member: Member | undefined): string {
  const name = formatSenderName(member);
  return member?.status === 'deleted' || member?.role === 'app' ? name : name.replace(/ .*/, '');
}

/** A channel's name without `#`, or the names of a DM's other people. */
export function formatConversationName(conversation: Conversation, membersById: MembersById, userId: string): string {
  if (conversation.name !== null) return conversation.name;
  const otherIds = conversation.memberIds.filter((memberId) => memberId !== userId);
  if (otherIds.length === 0) return t('workspaces.you', { name: formatMemberName(membersById.get(userId)) });
  return joinTexts(otherIds.map((memberId) => formatSenderName(membersById.get(memberId))).sort(), ', ');
}

/** As `formatConversationName`, with `#` before a channel. */
export function formatConversationTitle(conversation: Conversation, membersById: MembersById, userId: string): string {
  const name = formatConversationName(conversation, membersById, userId);
  return conversation.type === 'channel' ? `#${name}` : name;
}
