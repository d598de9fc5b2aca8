// ─── WorkspaceScope ──────────────────────────────────────────────────────────
// Loads a workspace with its members and conversations, and supplies them to the screens.

import { Suspense, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createStore } from 'zustand';
import { useServices, useSession } from '@/context/ServicesContext';
import {
  ConversationListContext,
  MemberDirectoryContext,
  WorkspaceContext,
  type ConversationList,
} from '@/context/WorkspaceContext';
import { useWorkspaceData } from '@/hooks/workspaces/useWorkspaceData';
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
  const { restartConnection } = useSession();
  const { workspace, directory, conversationList, error } = useWorkspaceData(workspaceId);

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
