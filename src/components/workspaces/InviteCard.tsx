// ─── InviteCard ──────────────────────────────────────────────────────────────
// One active invite: its code, expiry, and the actions to share or revoke it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTypedCode } from '@domain/common/typedCodes';
import type { Invite } from '@domain/workspaces/workspaceCallables';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useCallable } from '@/hooks/common/useAction';
import { spacing } from '@/theme/tokens';
import { formatDateTime } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { GlassCard } from '../ui/GlassCard';
import { ThemedText } from '../ui/ThemedText';

export function InviteCard({ invite, onRevoked }: { invite: Invite; onRevoked: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const { webUrl } = useServices();
  const workspaceId = useWorkspace().id;
  const revocation = useCallable('revokeInvite', onRevoked);
  const code = formatTypedCode(invite.code);
  return (
    <GlassCard style={styles.card}>
      <ThemedText selectable testID="invite-code" variant="title" style={styles.code}>
        {code}
      </ThemedText>
      <ThemedText variant="secondary" tone="secondaryText">
        {t('workspaces.inviteExpiry', { date: formatDateTime(invite.expiresAt) })}
      </ThemedText>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="link-outline"
          label={t('workspaces.copyLink')}
          onPress={() => copyToClipboard(`${webUrl}/join/${code}`)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="copy-outline"
          label={t('workspaces.copyCode')}
          onPress={() => copyToClipboard(code)}
        />
        <Button
          isCompact
          variant="text"
          label={t('workspaces.revoke')}
          isLoading={revocation.isPending}
          onPress={() => revocation.mutate({ workspaceId, code })}
        />
      </View>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
  code: { letterSpacing: 1.5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small, marginTop: spacing.tiny },
});
