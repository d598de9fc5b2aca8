// ─── RootLayout ──────────────────────────────────────────────────────────────
// Surrounds the root stack with the session, the workspace and the overlays, and selects the layout.

import { QueryClientProvider } from '@tanstack/react-query';
import { Suspense, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Deferred } from '@/components/ui/Deferred';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { WorkspaceScope } from '@/components/workspaces/WorkspaceScope';
import { SessionContext, useServices } from '@/context/ServicesContext';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { useCallState } from '@/hooks/calls/useCallState';
import { isPhoneScreen } from '@/hooks/common/useLayout';
import { loadTextParser } from '@/hooks/messages/useTextParser';
import { usePresenceHeartbeat } from '@/hooks/people/usePresence';
import { getActiveWorkspaceId } from '@/services/auth/sessionController';
import { loadDeferredScript, releaseDeferredScripts } from '@/utils/deferredScripts';
import { createLazyView, loadLazyViews } from '@/utils/lazyComponents';
import { BrowserIntegration } from './BrowserIntegration';
import { CallLayer } from './CallLayer';
import { getNavigationPhase } from './navigationPhase';
import { PaneLayout, type PaneLayoutProps } from './PaneLayout';

const MediaHost = createLazyView((views) => views.MediaHost);
const ReactionSheetHost = createLazyView((views) => views.ReactionSheetHost);
const TranscriptionHost = createLazyView((views) => views.TranscriptionHost);

/** Mounts above the workspace, and so before the first screen, which its script must not delay. */
function CallTranscription(): ReactElement {
  const isInCall = useCallState(({ callKey }) => callKey !== null);
  return <Suspense>{isInCall && <TranscriptionHost />}</Suspense>;
}

/** Loads the rest of the app once the first screen has been painted. */
function LazyViewPreloader(): null {
  const { crashReporter } = useServices();
  useEffect(() => {
    requestAnimationFrame(() => setTimeout(releaseDeferredScripts));
    // Selecting the conversation screen evaluates its modules, which would otherwise delay the first open.
    loadLazyViews()
      .then((views) => views.ConversationScreen)
      // Offline search and mentions need the parser, also before the service worker has cached it.
      .then(() => loadDeferredScript(loadTextParser))
      .catch(crashReporter.reportError);
  }, [crashReporter]);
  return null;
}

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
      <LazyViewPreloader />
    </>
  );

  if (!session) return content;
  return (
    <SessionContext key={session.sessionId} value={session}>
      <QueryClientProvider client={session.queryClient}>
        <CallTranscription />
        {workspaceId === null ? (
          content
        ) : (
          <WorkspaceScope key={workspaceId} workspaceId={workspaceId}>
            {content}
            {/* Not deferred: a shortcut must work as soon as Home is visible. */}
            <BrowserIntegration routes={paneProps.routes} />
            <Deferred>
              <Suspense>
                <ReactionSheetHost />
                <MediaHost routeKey={paneProps.routes.at(-1)?.key} />
              </Suspense>
              <PresenceHeartbeat />
            </Deferred>
          </WorkspaceScope>
        )}
      </QueryClientProvider>
    </SessionContext>
  );
}
