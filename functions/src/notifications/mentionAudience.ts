// ─── mentionAudience ─────────────────────────────────────────────────────────
// The recipients of a message's mentions: the named users, the members of its groups, `@channel` and `@here`.

import { difference, union } from 'es-toolkit';
import { canMentionEveryone } from '@domain/access/conversationAccess';
import { idSchema } from '@domain/common/validation';
import type { Conversation } from '@domain/conversations/conversation';
import { filterNamedMentionIds } from '@domain/messages/extractMentionIds';
import { CHANNEL_MENTION_ID, HERE_MENTION_ID, isBroadcastMention, isGroupId } from '@domain/messages/mentions';
import type { Message } from '@domain/messages/message';
import { getPresencePath, isMemberOnline } from '@domain/people/presence';
import { getGroupMentionTarget, getUserGroupsPath } from '@domain/userGroups/userGroup';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';

interface MentionAudience {
  author: Member | undefined;
  /** The users whose existing notification is kept. For `@here`, that is every member, online or not. */
  userIds: string[];
  /** The recipients of the mentions that `previousMentions` lacks. */
  addedUserIds: string[];
}

export async function loadMentionAudience(
  { firestore, clock }: Dependencies,
  conversation: Conversation,
  message: Message,
  previousMentions: string[],
): Promise<MentionAudience> {
  const { workspaceId, memberIds } = conversation;
  const claimedIds = message.mentions.filter((id) => idSchema.safeParse(id).success);
  const claimedUserIds = claimedIds.filter((id) => !isGroupId(id));
  const [members, groups] = await Promise.all([
    loadDocumentsById(firestore, getMembersPath(workspaceId), union([message.authorId], claimedUserIds)),
    loadDocumentsById(firestore, getUserGroupsPath(workspaceId), claimedIds.filter(isGroupId)),
  ]);
  const author = members.get(message.authorId);
  const isMentionable = (id: string): boolean => {
    if (author === undefined) return !isBroadcastMention(id);
    if (isBroadcastMention(id)) return canMentionEveryone(author, conversation);
    return author.role !== 'guest' || memberIds.includes(id);
  };
  const mentionIds = filterNamedMentionIds(message, [
    ...claimedUserIds.flatMap((id) => members.get(id) ?? []),
    ...Array.from(groups.values(), getGroupMentionTarget),
  ]).filter(isMentionable);
  const addedIds = difference(mentionIds, previousMentions);

  const presences = await loadDocumentsById(
    firestore,
    getPresencePath(workspaceId),
    addedIds.includes(HERE_MENTION_ID) ? memberIds : [],
  );
  const onlineIds = [...presences.values()].flatMap((presence) =>
    isMemberOnline(presence, clock.getTime()) ? presence.id : [],
  );
  const expandIds = (ids: string[], hereIds: string[]): string[] =>
    ids.flatMap((id) => {
      if (isBroadcastMention(id)) return id === CHANNEL_MENTION_ID ? memberIds : hereIds;
      return groups.get(id)?.memberIds ?? id;
    });
  return { author, userIds: expandIds(mentionIds, memberIds), addedUserIds: expandIds(addedIds, onlineIds) };
}
