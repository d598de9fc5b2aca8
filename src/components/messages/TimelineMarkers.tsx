// ─── TimelineMarkers ─────────────────────────────────────────────────────────
// The date pill and the dividers between messages.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { radii, spacing } from '@/theme/tokens';
import { formatDay } from '@/utils/formatDate';
import { GlassCard } from '../ui/GlassCard';
import { SectionHeader } from '../ui/SectionHeader';
import { ThemedText } from '../ui/ThemedText';

export function DatePill({ time }: { time: number }): ReactElement {
  return (
    <GlassCard style={styles.pill}>
      <ThemedText variant="secondaryStrong">{formatDay(time)}</ThemedText>
    </GlassCard>
  );
}

export function UnreadDivider(): ReactElement {
  const { t } = useTranslation();
  const line = <View style={[styles.line, { backgroundColor: usePalette().error }]} />;
  return (
    <View style={styles.divider}>
      {line}
      <ThemedText variant="captionStrong" tone="error">
        {t('messages.newMessages')}
      </ThemedText>
      {line}
    </View>
  );
}

export function RepliesDivider({ replyCount }: { replyCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.replies}>
      <SectionHeader
        title={replyCount === 0 ? t('threads.noReplies') : t('threads.replyCount', { count: replyCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    marginTop: spacing.medium,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: spacing.small,
    paddingHorizontal: spacing.screenEdge,
  },
  replies: { marginTop: spacing.small, paddingHorizontal: spacing.screenEdge },
  line: { flex: 1, height: 1, opacity: 0.4 },
});
