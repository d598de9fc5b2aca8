// ─── seedFormerMembers ───────────────────────────────────────────────────────
// A member who has been removed from the demo workspace, and whose message stays.

import { DAY_MS } from '@domain/common/durations';
import type { LocalBackend } from './localBackend';
import type { Team } from './team';

export async function seedFormerMembers(backend: LocalBackend, { ana, workspaceId, general }: Team): Promise<void> {
  const account = await backend.createAccount('Eli Novak');
  const { code } = await backend.callFunction(ana, 'createInvite', { workspaceId, lifetimeDays: 1 });
  await backend.callFunction(account, 'joinWorkspace', { code });
  await backend.callFunction(ana, 'revokeInvite', { workspaceId, code });
  await backend.insertMessage(general, {
    authorId: account.userId,
    text: 'Today is the last day of my internship. Thank you all, it’s been a great few months!',
    createdAt: Date.now() - 5 * DAY_MS,
  });
  await backend.callFunction(ana, 'removeWorkspaceMember', { workspaceId, userId: account.userId });
}
