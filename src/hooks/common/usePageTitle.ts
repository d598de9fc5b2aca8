// ─── usePageTitle ────────────────────────────────────────────────────────────
// Names the screen in the browser's tab and history.

import { useEffect } from 'react';
import { useRootNavigation } from './useRootNavigation';

export function usePageTitle(title: string): void {
  const navigation = useRootNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
