// ─── seedSavedMessages ───────────────────────────────────────────────────────
// A pin, two saved messages and a reminder in the demo workspace.

import { getPresetTime } from '@domain/saved/reminderTime';
import { getSavedMessageId, getSavedMessagesPath } from '@domain/saved/savedMessage';
import type { MessageKey } from '@domain/messages/message';
import { getCollection } from '@functions/common/collections';
import type { LocalBackend } from './localBackend';
import type { DemoWorkspace } from './seedConversations';

export async function insertSavedMessage(
  backend: LocalBackend,
  userId: string,
  { workspaceId, conversationId, messageId }: MessageKey,
  remindAt: number | null = null,
): Promise<void> {
  const id = getSavedMessageId(conversationId, messageId);
  await getCollection(backend.dependencies.firestore, getSavedMessagesPath(workspaceId, userId))
    .doc(id)
    .set({ id, workspaceId, userId, conversationId, messageId, savedAt: Date.now(), remindAt });
}

export async function seedSavedMessages(
  backend: LocalBackend,
  { ana, launch, anaAndBo }: DemoWorkspace,
): Promise<void> {
  const [[launchMessage], [directMessage]] = await Promise.all([
    backend.listMessages(launch),
    backend.listMessages(anaAndBo),
  ]);
  if (!launchMessage || !directMessage) throw new Error('The conversations launch and anaAndBo must have messages');
  const launchKey = { ...launch, messageId: launchMessage.id };
  await backend.callFunction(ana, 'setMessagePinned', { ...launchKey, isPinned: true });
  await insertSavedMessage(backend, ana.userId, launchKey);
  await insertSavedMessage(
    backend,
    ana.userId,
    { ...anaAndBo, messageId: directMessage.id },
    getPresetTime('tomorrow', Date.now(), Date.now()),
  );
}
