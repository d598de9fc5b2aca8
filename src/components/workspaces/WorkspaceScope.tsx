// ─── WorkspaceScope ──────────────────────────────────────────────────────────
// Loads a workspace with its members and conversations, and supplies them to the screens.

import { Suspense, useMemo, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { Member } from '@domain/workspaces/workspace';
import { useServices, useSession } from '@/context/ServicesContext';
import {
  ConversationListContext,
  MemberDirectoryContext,
  WorkspaceContext,
  type MemberDirectory,
} from '@/context/WorkspaceContext';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { useLiveConversationList } from '@/hooks/conversations/useLiveConversationList';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { createSavedMessagesSource } from '@/services/saved/savedMessageStore';
import { createMembersSource, createWorkspaceSource } from '@/services/workspaces/workspaceSources';
import { createLazyComponent } from '@/utils/lazyComponents';
import { ScreenFrame } from '../ui/ScreenFrame';
import { PendingState } from '../ui/StateViews';

const PurchaseRecovery = createLazyComponent(
  async () => (await import('../billing/PurchaseRecovery')).PurchaseRecovery,
);
const PushCoordinator = createLazyComponent(
  async () => (await import('../notifications/PushCoordinator')).PushCoordinator,
);

function buildMemberDirectory(
  members: Member[],
  userId: string,
  blockedUserIds: readonly string[],
): MemberDirectory | undefined {
  const membersById = new Map(members.map((member) => [member.userId, member]));
  const currentMember = membersById.get(userId);
  const activeMembers = members
    .filter(({ status }) => status === 'active')
    .sort((left, right) => left.displayName.localeCompare(right.displayName));
  return currentMember && { currentMember, membersById, activeMembers, blockedUserIds };
}

export function WorkspaceScope({ workspaceId, children }: { workspaceId: string; children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  const { userId, restartConnection } = useSession();
  // Subscribed first, so that the blocks arrive before the content that they hide.
  const blockedUserIds = useBlockedUserIds(workspaceId);
  const { data: workspace, error } = useLiveQuery(createWorkspaceSource(workspaceId));
  const members = useLiveQuery(createMembersSource(workspaceId)).data;
  const directory = useMemo(
    () => members && buildMemberDirectory(members, userId, blockedUserIds),
    [blockedUserIds, members, userId],
  );
  const conversationList = useLiveConversationList(workspaceId, directory?.currentMember.role, blockedUserIds);
  // Every message menu needs this source. Retaining it here means that opening a conversation does not read it again.
  useLiveQuery(conversationList ? createSavedMessagesSource(workspaceId, userId) : null);

  if (!workspace || !directory || !conversationList) {
    return (
      <ScreenFrame>
        <PendingState error={error} onRetry={restartConnection} />
      </ScreenFrame>
    );
  }
  return (
    <WorkspaceContext value={workspace}>
      <MemberDirectoryContext value={directory}>
        <ConversationListContext value={conversationList}>
          {children}
          {/* A chunk that fails to load must not unmount the screens. */}
          <ErrorBoundary fallback={null} onError={crashReporter.reportError}>
            <Suspense>
              <PurchaseRecovery />
              <PushCoordinator />
            </Suspense>
          </ErrorBoundary>
        </ConversationListContext>
      </MemberDirectoryContext>
    </WorkspaceContext>
  );
}
