// ─── seedReports ─────────────────────────────────────────────────────────────
// An open report for the demo workspace's admin.

import { DAY_MS } from '@domain/common/durations';
import type { LocalBackend } from './localBackend';
import type { Team } from './team';

export async function seedReports(backend: LocalBackend, { cy, dee, workspaceId, general }: Team): Promise<void> {
  const { id: messageId, conversationId } = await backend.insertMessage(general, {
    authorId: dee.userId,
    text: 'My cousin sells standing desks. 20% off with the code DEE20, this week only!',
    createdAt: Date.now() - 3 * DAY_MS,
  });
  await backend.callFunction(cy, 'createReport', {
    workspaceId,
    requestId: messageId,
    target: { conversationId, messageId },
    reason: 'spam',
    details: 'I don’t think adverts belong in #general.',
  });
}
