// ─── TabScene ────────────────────────────────────────────────────────────────
// Shows a tab only while it is selected: the tabs are transparent, so they would show through each other.

import { useNavigationState } from '@react-navigation/native';
import { Suspense, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PendingState } from '@/components/ui/StateViews';

export function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <View style={isSelected ? styles.selected : styles.hidden}>
      <Suspense fallback={<PendingState />}>{children}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  selected: { flex: 1 },
  hidden: { display: 'none' },
});
