// ─── addReplySummary ─────────────────────────────────────────────────────────
// Gives the thread parents of format 1 the summary that their chips show.

import { buildReplySummary, getThreadId, getThreadsPath, type Thread } from '@domain/threads/thread';
import type { FieldConverter } from './migration';

export const addReplySummary: FieldConverter = async (message, { dependencies, reference, transaction }) => {
  if (!message.replyCount || message.replySummary !== undefined) return null;
  const [, workspaceId = '', , conversationId = ''] = reference.path.split('/');
  const threadId = getThreadId({ workspaceId, conversationId, parentId: reference.id });
  const snapshot = await transaction.get(dependencies.firestore.collection(getThreadsPath(workspaceId)).doc(threadId));
  const replySummary = snapshot.exists ? buildReplySummary(snapshot.data() as Thread) : undefined;
  return replySummary ? { replySummary } : null;
};
