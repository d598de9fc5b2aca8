// ─── BrowserIntegration ──────────────────────────────────────────────────────
// A phone has no page title, and React Native reports no key events outside a text input.

import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { RouteName } from '@/types/navigation';

export interface BrowserIntegrationProps {
  /** The root stack, bottom first. */
  routes: Route<RouteName>[];
}

export function BrowserIntegration(_props: BrowserIntegrationProps): ReactNode {
  return null;
}
