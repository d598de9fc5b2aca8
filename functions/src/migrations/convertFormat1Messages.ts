// ─── convertFormat1Messages ──────────────────────────────────────────────────
// The one scan in which every message is converted from format 1 to format 2.

import { buildReplySummary, getThreadId, getThreadsPath } from '@domain/threads/thread';
import { getCollection } from '../common/collections';
import { convertMessageMentions } from './convertMentions';
import { convertMessageKind } from './convertMessageKinds';
import { removePrivateTaskChips } from './keepTasksPrivate';
import { migrateFields, type FieldConverter } from './migration';

/** Adds to the thread parents of format 1 the reply summary that their chips display. */
const addReplySummary: FieldConverter = async (message, { dependencies, reference, transaction }) => {
  if (!message.replyCount || message.replySummary !== undefined) return null;
  const [, workspaceId = '', , conversationId = ''] = reference.path.split('/');
  const threadId = getThreadId({ workspaceId, conversationId, parentId: reference.id });
  const threads = getCollection(dependencies.firestore, getThreadsPath(workspaceId));
  const thread = (await transaction.get(threads.doc(threadId))).data();
  const replySummary = thread && buildReplySummary(thread);
  return replySummary ? { replySummary } : null;
};

export const convertFormat1Messages = migrateFields('messages', [
  // Applied in this order.
  convertMessageMentions,
  convertMessageKind,
  addReplySummary,
  removePrivateTaskChips,
]);
