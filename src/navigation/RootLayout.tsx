// ─── RootLayout ──────────────────────────────────────────────────────────────
// Surrounds the root stack with the session, the workspace and the overlays, and selects the layout.

import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform } from 'react-native';
import { ReactionSheetHost } from '@/components/reactions/ReactionSheetHost';
import { MediaHost } from '@/components/media/MediaHost';
import { TranscriptionHost } from '@/components/notes/TranscriptionHost';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { WorkspaceScope } from '@/components/workspaces/WorkspaceScope';
import { SessionContext } from '@/context/ServicesContext';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { isPhoneScreen } from '@/hooks/common/useLayout';
import { usePresenceHeartbeat } from '@/hooks/people/usePresenceHeartbeat';
import { getActiveWorkspaceId } from '@/services/auth/sessionController';
import { BrowserIntegration } from './BrowserIntegration';
import { CallLayer } from './CallLayer';
import { getNavigationPhase } from './navigationPhase';
import { PaneLayout, type PaneLayoutProps } from './PaneLayout';

function PresenceHeartbeat(): null {
  usePresenceHeartbeat();
  return null;
}

export function RootLayout({ children, ...paneProps }: PropsWithChildren<PaneLayoutProps>): ReactElement {
  const session = useSessionState((state) => (getNavigationPhase(state) === 'signedOut' ? null : state.session));
  const workspaceId = useSessionState(getActiveWorkspaceId);
  // The choice does not depend on the window, since a change of container remounts every screen.
  const hasNativeStack = Platform.OS !== 'web' && isPhoneScreen();
  const content = (
    <>
      {!hasNativeStack && workspaceId !== null ? <PaneLayout {...paneProps} /> : children}
      {session && workspaceId !== null && <CallLayer routes={paneProps.routes} />}
      <OverlayHost />
    </>
  );

  if (!session) return content;
  return (
    <SessionContext key={session.sessionId} value={session}>
      <QueryClientProvider client={session.queryClient}>
        <TranscriptionHost />
        {workspaceId === null ? (
          content
        ) : (
          <WorkspaceScope key={workspaceId} workspaceId={workspaceId}>
            {content}
            <ReactionSheetHost />
            <MediaHost routeKey={paneProps.routes.at(-1)?.key} />
            <BrowserIntegration routes={paneProps.routes} />
            <PresenceHeartbeat />
          </WorkspaceScope>
        )}
      </QueryClientProvider>
    </SessionContext>
  );
}
