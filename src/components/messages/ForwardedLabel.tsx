// ─── ForwardedLabel ─────────────────────────────────────────────────────────
// Names the original author inside the bubble of a forwarded message.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { spacing } from '@/theme/tokens';
import { formatSenderName } from '@/utils/formatNames';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { useBubbleColors } from './useBubbleColors';

export function ForwardedLabel({ authorId, isOnAccent }: { authorId: string; isOnAccent: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = formatSenderName(useMemberDirectory().membersById.get(authorId));
  const tone = useBubbleColors(isOnAccent).secondaryTone;
  return (
    <View style={styles.label}>
      <Icon name="arrow-redo-outline" size={14} tone={tone} />
      <ThemedText variant="secondary" tone={tone} numberOfLines={1} style={styles.text}>
        {t('messageActions.forwardedFrom', { name })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  text: { flexShrink: 1, fontStyle: 'italic' },
});
