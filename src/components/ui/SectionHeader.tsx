// ─── SectionHeader ───────────────────────────────────────────────────────────
// The small capital title above a group of rows, with an optional action.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from './ThemedText';

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <ThemedText
        role="heading"
        aria-level={2}
        variant="captionStrong"
        tone="secondaryText"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 30, paddingStart: 6 },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.8 },
});
