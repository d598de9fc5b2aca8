// ─── guestDirectory ──────────────────────────────────────────────────────────
// The directory of a guest. Rules cannot query for a shared conversation, so these functions read people instead.

import { omit, pick, sortBy } from 'es-toolkit';
import { Filter } from 'firebase-admin/firestore';
import { getConversationKey, type Conversation } from '@domain/conversations/conversation';
import { getMessagesPath } from '@domain/messages/message';
import { getPresencePath } from '@domain/people/presence';
import { getTasksPath } from '@domain/tasks/task';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import { loadSharedScope } from '../access/visibleMembers';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { loadDocumentsById } from '../common/loadDocumentsById';

/** Bounds a request that each guest's app repeats every minute. */
const MAX_PRESENCE_COUNT = 300;

function removeNameIndex(member: Member): Member {
  return omit(member, ['nameKeys', 'sortName']);
}

function restrictMember(member: Member): Member {
  return {
    ...pick(member, ['id', 'userId', 'workspaceId', 'displayName', 'updatedAt']),
    status: member.status === 'deleted' ? 'deleted' : 'restricted',
    role: member.role === 'app' ? 'app' : 'member',
    email: '',
    avatarUrl: null,
    joinedAt: 0,
  };
}

/** Whether a message in `conversations`, or one of the caller's tasks, is by `userId` or mentions them. */
async function isNamed(
  { firestore, caller }: CallContext<MemberCaller>,
  conversations: Conversation[],
  userId: string,
): Promise<boolean> {
  const messageFilter = Filter.or(
    Filter.where('authorId', '==', userId),
    Filter.where('forwardedAuthorId', '==', userId),
    Filter.where('mentions', 'array-contains', userId),
  );
  const queries = [
    ...conversations.map((conversation) =>
      firestore.collection(getMessagesPath(getConversationKey(conversation))).where(messageFilter),
    ),
    firestore
      .collection(getTasksPath(caller.member.workspaceId))
      .where('readerIds', 'array-contains', caller.userId)
      .where(Filter.or(Filter.where('creatorId', '==', userId), Filter.where('ownerId', '==', userId))),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select().limit(1).get()));
  return snapshots.some(({ empty }) => !empty);
}

export const getVisibleMembers: CallableHandler<'getVisibleMembers'> = async ({ workspaceId, userIds }, context) => {
  const [scope, members] = await Promise.all([
    loadSharedScope(context),
    loadDocumentsById(context.firestore, getMembersPath(workspaceId), userIds),
  ]);
  const results = await Promise.all(
    [...members.values()].map(async (member) => {
      if (scope.userIds.has(member.id)) return [removeNameIndex(member)];
      return (await isNamed(context, scope.conversations, member.id)) ? [restrictMember(member)] : [];
    }),
  );
  return results.flat();
};

export const searchVisibleMembers: CallableHandler<'searchVisibleMembers'> = async (request, context) => {
  const { workspaceId, nameKey, pageSize, afterId } = request;
  const { userIds } = await loadSharedScope(context);
  const members = await loadDocumentsById(context.firestore, getMembersPath(workspaceId), [...userIds]);
  const sortedMembers = sortBy([...members.values()], ['sortName', 'id']);
  return sortedMembers
    .slice(sortedMembers.findIndex(({ id }) => id === afterId) + 1)
    .filter(({ status, nameKeys }) => status === 'active' && nameKeys?.includes(nameKey))
    .slice(0, pageSize)
    .map(removeNameIndex);
};

export const listVisiblePresence: CallableHandler<'listVisiblePresence'> = async ({ workspaceId }, context) => {
  const { conversations } = await loadSharedScope(context);
  const userIds = new Set(
    sortBy(conversations, [({ memberIds }) => memberIds.length]).flatMap(({ memberIds }) => memberIds),
  );
  const listedIds = [...userIds].slice(0, MAX_PRESENCE_COUNT);
  return [...(await loadDocumentsById(context.firestore, getPresencePath(workspaceId), listedIds)).values()];
};
