// ─── CallLayer ───────────────────────────────────────────────────────────────
// Loads the overlays of calls, and passes them the visible Call screen.

import { Suspense, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '@/context/ServicesContext';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { createLazyView } from '@/utils/lazyComponents';
import type { PaneLayoutProps } from './PaneLayout';
import { routeTable } from './routeTable';

const CallOverlays = createLazyView((views) => views.CallOverlays);

export function CallLayer({ routes }: Pick<PaneLayoutProps, 'routes'>): ReactElement {
  const { crashReporter } = useServices();
  const isWide = useIsWideLayout();
  const mainRoute = routes.findLast(({ name }) => !isWide || !routeTable[name].isSidePane);
  const hasCallControls = mainRoute?.name === 'Call' || mainRoute?.name === 'MeetingNotes';
  return (
    <ErrorBoundary fallback={null} onError={crashReporter.reportError}>
      <Suspense>
        <CallOverlays visibleCall={{ ...(hasCallControls && mainRoute.params) }} />
      </Suspense>
    </ErrorBoundary>
  );
}
