// ─── seedPeople ──────────────────────────────────────────────────────────────
// The titles, statuses, time zones and favourites of the demo workspace.

import { DAY_MS, HOUR_MS } from '@domain/common/durations';
import { getFavoritesPath } from '@domain/conversations/favoriteConversation';
import type { MemberProfile } from '@domain/people/memberProfile';
import { getPresencePath } from '@domain/people/presence';
import { getCollection } from '@functions/common/collections';
import type { LocalBackend, SeededAccount } from './localBackend';
import type { DemoWorkspace } from './seedConversations';

export async function seedPeople(backend: LocalBackend, demo: DemoWorkspace): Promise<void> {
  const { ana, bo, cy, dee, workspaceId, launch } = demo;
  const { firestore } = backend.dependencies;
  const now = Date.now();
  const seedMember = async (account: SeededAccount, timeZone: string, profile: MemberProfile): Promise<void> => {
    await backend.callFunction(account, 'updateMemberProfile', { workspaceId, ...profile });
    await getCollection(firestore, getPresencePath(workspaceId))
      .doc(account.userId)
      .set({ id: account.userId, isActive: false, timeZone, updatedAt: now });
  };

  await Promise.all([
    seedMember(ana, 'Europe/London', { jobTitle: 'Head of Product' }),
    seedMember(bo, 'Asia/Seoul', {
      jobTitle: 'Backend Engineer',
      customStatus: { emoji: '🏠', text: 'Working from home', expiresAt: now + 2 * DAY_MS },
    }),
    seedMember(cy, 'Africa/Lagos', {
      jobTitle: 'Product Designer',
      customStatus: { emoji: '🎧', text: 'Finishing the onboarding screens', expiresAt: now + 4 * HOUR_MS },
    }),
    seedMember(dee, 'America/New_York', { jobTitle: 'Marketing Lead' }),
    getCollection(firestore, getFavoritesPath(workspaceId, ana.userId))
      .doc(launch.conversationId)
      .set({ id: launch.conversationId }),
  ]);
}
