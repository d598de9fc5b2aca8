// ─── TabScene ────────────────────────────────────────────────────────────────
// Shows a tab only while it is selected: the tabs are transparent, so they would show through each other.

import { useNavigationState } from '@react-navigation/native';
import { Suspense, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PendingState } from '@/components/ui/StateViews';
import { CoverableView } from './CoverableView';

export function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <CoverableView isCovered={!isSelected} style={StyleSheet.absoluteFill}>
      <Suspense fallback={<PendingState />}>{children}</Suspense>
    </CoverableView>
  );
}
