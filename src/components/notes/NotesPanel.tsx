// ─── NotesPanel ──────────────────────────────────────────────────────────────
// A titled card on the Meeting Notes screen.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { GlassCard } from '../ui/GlassCard';
import { SectionHeader } from '../ui/SectionHeader';

export function NotesPanel({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} />
      <GlassCard style={styles.card}>{children}</GlassCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
});
