// ─── WorkspaceScope ──────────────────────────────────────────────────────────
// Loads a workspace with its members and conversations, and supplies them to the screens.

import { Suspense, useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createStore } from 'zustand';
import { useServices, useSession } from '@/context/ServicesContext';
import {
  ConversationListContext,
  MemberDirectoryContext,
  WorkspaceContext,
  type ConversationList,
} from '@/context/WorkspaceContext';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { useLiveConversationList } from '@/hooks/conversations/useLiveConversationList';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { useStartedMemberStore } from '@/hooks/people/useStartedMemberStore';
import { useCacheExpiry } from '@/hooks/retention/useCacheExpiry';
import { createSavedMessagesSource } from '@/services/saved/savedMessageStore';
import { createOwnMemberSource, createWorkspaceSource } from '@/services/workspaces/workspaceSources';
import { createLazyView } from '@/utils/lazyComponents';
import { ScreenFrame } from '../ui/ScreenFrame';
import { PendingState } from '../ui/StateViews';

const PurchaseRecovery = createLazyView((views) => views.PurchaseRecovery);
const PushCoordinator = createLazyView((views) => views.PushCoordinator);

/** Supplies the list as a store, so that a reader of one conversation ignores changes to the others. */
function ConversationListProvider({ list, children }: { list: ConversationList; children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore(() => list));
  useLayoutEffect(() => store.setState(list, true), [list, store]);
  return <ConversationListContext value={store}>{children}</ConversationListContext>;
}

export function WorkspaceScope({ workspaceId, children }: { workspaceId: string; children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  const { userId, restartConnection } = useSession();
  // Subscribed first, so that the blocks arrive before the content that they hide.
  const blockedUserIds = useBlockedUserIds(workspaceId);
  const { data: workspace, error } = useLiveQuery(createWorkspaceSource(workspaceId));
  const currentMember = useLiveQuery(createOwnMemberSource(workspaceId, userId)).data;
  const store = useStartedMemberStore(workspaceId, currentMember);
  const directory = useMemo(
    () => store && currentMember && { store, currentMember, blockedUserIds },
    [blockedUserIds, currentMember, store],
  );
  useLayoutEffect(() => {
    if (currentMember) store?.addMember(currentMember);
  }, [currentMember, store]);
  const conversationList = useLiveConversationList(workspaceId, directory?.currentMember.role, blockedUserIds);
  useCacheExpiry(workspaceId, workspace?.retentionPolicy, conversationList?.conversations);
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
        <ConversationListProvider key={workspaceId} list={conversationList}>
          {children}
          {/* A chunk that fails to load must not unmount the screens. */}
          <ErrorBoundary fallback={null} onError={crashReporter.reportError}>
            <Suspense>
              <PurchaseRecovery />
              <PushCoordinator />
            </Suspense>
          </ErrorBoundary>
        </ConversationListProvider>
      </MemberDirectoryContext>
    </WorkspaceContext>
  );
}
