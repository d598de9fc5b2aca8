// ─── addReplySummary ─────────────────────────────────────────────────────────
// Adds to the thread parents of format 1 the reply summary that their chips display.

import { buildReplySummary, getThreadId, getThreadsPath } from '@domain/threads/thread';
import { getCollection } from '../common/collections';
import type { FieldConverter } from './migration';

export const addReplySummary: FieldConverter = async (message, { dependencies, reference, transaction }) => {
  if (!message.replyCount || message.replySummary !== undefined) return null;
  const [, workspaceId = '', , conversationId = ''] = reference.path.split('/');
  const threadId = getThreadId({ workspaceId, conversationId, parentId: reference.id });
  const threads = getCollection(dependencies.firestore, getThreadsPath(workspaceId));
  const thread = (await transaction.get(threads.doc(threadId))).data();
  const replySummary = thread && buildReplySummary(thread);
  return replySummary ? { replySummary } : null;
};
