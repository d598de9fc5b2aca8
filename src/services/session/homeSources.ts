// ─── homeSources ─────────────────────────────────────────────────────────────
// The sources whose cached data is read before the first render. One that is missing here costs Home another render.

import type { MemberKey } from '@domain/workspaces/workspace';
import { createUserSource } from '../auth/account';
import { createSessionGrantsSource } from '../auth/sessionGrantsSource';
import type { SourceKey } from '../common/liveResultStore';
import {
  createConversationMembershipsSource,
  createJoinedPublicSummariesSource,
  createPrivateSummariesSource,
} from '../conversations/conversationSources';
import { createFavoritesSource } from '../conversations/favorites';
import { createReadStatesSource } from '../conversations/readStates';
import { createHomeLayoutSource } from '../home/homeLayoutStore';
import {
  createFollowedThreadsSource,
  createThreadReadStatesSource,
  INITIAL_READ_STATE_LIMIT,
  INITIAL_THREAD_LIMIT,
} from '../messages/threadSources';
import { createOwnBlocksSource } from '../moderation/blockStore';
import { createUnreadNotificationsSource } from '../notifications/notificationStore';
import { createPreferencesSource } from '../notifications/preferenceStore';
import { createSavedMessagesSource } from '../saved/savedMessageStore';
import { createScheduledMessagesSource } from '../saved/scheduledMessageStore';
import { createOwnMemberSource, createWorkspaceSource } from '../workspaces/workspaceSources';

export function listHomeSourceKeys(member: MemberKey): SourceKey[] {
  const { workspaceId, userId } = member;
  return [
    createUserSource(userId),
    createSessionGrantsSource(userId),
    createWorkspaceSource(workspaceId),
    createOwnMemberSource(workspaceId, userId),
    createOwnBlocksSource(member),
    createFavoritesSource(workspaceId, userId),
    createJoinedPublicSummariesSource(workspaceId, userId),
    createPrivateSummariesSource(workspaceId, userId),
    createConversationMembershipsSource(workspaceId, userId),
    createReadStatesSource(workspaceId, userId),
    createHomeLayoutSource(member),
    createPreferencesSource(member),
    createUnreadNotificationsSource(member),
    createSavedMessagesSource(workspaceId, userId),
    createScheduledMessagesSource(workspaceId, userId),
    createFollowedThreadsSource(workspaceId, userId, INITIAL_THREAD_LIMIT),
    createThreadReadStatesSource(workspaceId, userId, INITIAL_READ_STATE_LIMIT),
  ].map(({ key }) => key);
}
