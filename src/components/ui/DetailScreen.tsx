// ─── DetailScreen ────────────────────────────────────────────────────────────
// A stack screen with a header and one centred column of content.

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/tokens';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface DetailScreenProps extends ScreenHeaderProps {
  /** False when the content has its own virtualized list. */
  isScrollable?: boolean;
  /** For content that may have no enabled control, without which a keyboard cannot scroll it. */
  isFocusable?: boolean;
  children: ReactNode;
}

export function DetailScreen({
  isScrollable = true,
  isFocusable = false,
  children,
  ...headerProps
}: DetailScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          tabIndex={isFocusable ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.column}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fixed]}>{children}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.small,
    padding: spacing.screenEdge,
  },
  fixed: { flex: 1 },
});
