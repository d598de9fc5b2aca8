// ─── seedNotifications ───────────────────────────────────────────────────────
// Mentions of the test users, from which the message trigger derives their notifications, and Ana's keywords.

import { MINUTE_MS } from '@domain/common/durations';
import { createMentionToken } from '@domain/messages/mentions';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import type { LocalBackend } from './localBackend';
import type { DemoWorkspace } from './seedConversations';

export async function seedNotifications(
  backend: LocalBackend,
  { ana, bo, cy, dee, design }: DemoWorkspace,
): Promise<void> {
  await backend.dependencies.firestore
    .doc(`${getNotificationPreferencesPath(design.workspaceId)}/${ana.userId}`)
    .set({ keywords: 'outage, invoice', keywordsUpdatedAt: new Date() }, { merge: true });
  await backend.insertMessages(design, [
    {
      authorId: dee.userId,
      text: `${createMentionToken(cy.userId)} the collapsed table looks right. ${createMentionToken(bo.userId)} can it go out this week?`,
      mentions: [cy.userId, bo.userId],
      createdAt: Date.now() - 26 * MINUTE_MS,
    },
    {
      authorId: cy.userId,
      text: `${createMentionToken(ana.userId)} could you sign off the pricing page today?`,
      mentions: [ana.userId],
      createdAt: Date.now() - 18 * MINUTE_MS,
    },
  ]);
}
