// ─── PinnedLabel ─────────────────────────────────────────────────────────────
// Names the person who pinned a message, above its bubble.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatMemberName } from '@/utils/formatNames';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';

export function PinnedLabel({ pinnedById }: { pinnedById: string }): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  return (
    <ThemedText variant="captionStrong" tone="secondaryText" numberOfLines={1} style={styles.label}>
      <Icon name="pin" size={12} tone="link" />{' '}
      {t('pins.pinnedBy', { name: formatMemberName(membersById.get(pinnedById)) })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 2 },
});
