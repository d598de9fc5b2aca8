// ─── seedSearch ──────────────────────────────────────────────────────────────
// Old messages that demonstrate search matching: accents, scripts without spaces, and parts of a link.

import { DAY_MS } from '@domain/common/durations';
import type { LocalBackend } from './localBackend';
import type { DemoWorkspace } from './seedConversations';

export async function seedSearch(backend: LocalBackend, { launch, bo, cy, dee }: DemoWorkspace): Promise<void> {
  const now = Date.now();
  await backend.insertMessages(launch, [
    {
      authorId: dee.userId,
      text: 'Decision: the launch party is at Café Zürich, and we plan for 60 guests.',
      createdAt: now - 45 * DAY_MS,
    },
    { authorId: cy.userId, text: 'The Tokyo team’s plan: 来週の会議で価格を決めます。', createdAt: now - 21 * DAY_MS },
    {
      authorId: bo.userId,
      text: 'The rollback plan is at `wiki.example.com/runbooks/rollback`',
      createdAt: now - 12 * DAY_MS,
    },
  ]);
}
