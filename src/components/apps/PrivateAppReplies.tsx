// ─── PrivateAppReplies ───────────────────────────────────────────────────────
// An app's private replies to the user's command, above the composer.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { TimelineKey } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { usePrivateReplies } from '@/hooks/apps/useAppCommands';
import { spacing } from '@/theme/tokens';
import { formatMemberName } from '@/utils/formatNames';
import { AppMessageText } from '../messages/AppContent';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';

export function PrivateAppReplies({ timelineKey }: { timelineKey: TimelineKey }): ReactElement | null {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const replies = usePrivateReplies(timelineKey);
  if (!replies) return null;
  const { run, dismissReplies } = replies;
  return (
    <GlassCard role="status" aria-live="polite" fill="field" style={styles.card}>
      <View style={styles.header}>
        <Icon name="eye-outline" size={16} tone="secondaryText" />
        <ThemedText variant="secondaryStrong" tone="secondaryText" style={styles.title}>
          {t('apps.privateReply', { name: formatMemberName(membersById.get(run.appId)) })}
        </ThemedText>
        <IconButton variant="plain" icon="close" label={t('apps.dismissReply')} onPress={dismissReplies} />
      </View>
      <ScrollView tabIndex={0} style={styles.replies} contentContainerStyle={styles.content}>
        {run.privateReplies.map((reply, index) => (
          <AppMessageText key={index} content={reply} isOnAccent={false} />
        ))}
      </ScrollView>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.screenEdge, marginBottom: 6, paddingStart: spacing.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  replies: { maxHeight: 180 },
  content: { gap: spacing.tiny, paddingEnd: spacing.medium, paddingBottom: spacing.medium },
});
