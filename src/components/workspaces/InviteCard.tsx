// ─── InviteCard ──────────────────────────────────────────────────────────────
// One active invite: its code, expiry, and the actions to share or revoke it.

import type { ReactElement } from 'react';
import { Platform, Share, StyleSheet, View } from 'react-native';
import { formatTypedCode } from '@domain/common/typedCodes';
import type { Invite } from '@domain/workspaces/inviteCallables';
import { formatInviteLink } from '@domain/workspaces/inviteCode';
import { requestConfirmation } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useAction } from '@/hooks/common/useAction';
import { useRevokeInviteMutation } from '@/hooks/workspaces/useInvitations';
import { spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatDateTime } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { GlassCard } from '../ui/GlassCard';
import { ThemedText } from '../ui/ThemedText';

export function InviteCard({ invite, onRevoked }: { invite: Invite; onRevoked: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const { webUrl } = useServices();
  const { id: workspaceId, name } = useWorkspace();
  const revokeMutation = useRevokeInviteMutation(onRevoked);
  const { allowedDomains, maxUseCount, useCount = 0 } = invite;
  const code = formatTypedCode(invite.code);
  const link = formatInviteLink(webUrl, invite.code);
  const shareMutation = useAction(() => Share.share({ message: t('workspaces.inviteMessage', { name, link }) }));
  const confirmRevocation = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('workspaces.revokeTitle'),
      description: t('workspaces.revokeWarning'),
      confirmLabel: t('workspaces.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate({ workspaceId, code });
  };
  return (
    <GlassCard style={styles.card}>
      <ThemedText selectable testID="invite-code" variant="title" style={styles.code}>
        {code}
      </ThemedText>
      <View style={styles.expiry}>
        <ThemedText variant="secondary" tone="secondaryText" style={styles.expiryText}>
          {joinTexts([
            t('workspaces.inviteExpiry', { date: formatDateTime(invite.expiresAt) }),
            allowedDomains !== undefined && t('invitations.onlyDomains', { domains: allowedDomains.join(', ') }),
            maxUseCount !== undefined && t('invitations.remainingUses', { count: maxUseCount - useCount }),
          ])}
        </ThemedText>
        <Button
          isCompact
          variant="text"
          label={t('workspaces.revoke')}
          isLoading={revokeMutation.isPending}
          onPress={() => void confirmRevocation()}
        />
      </View>
      <View style={styles.actions}>
        {Platform.OS === 'web' ? (
          <Button
            isCompact
            icon="link-outline"
            label={t('workspaces.copyLink')}
            onPress={() => copyToClipboard(link)}
            style={styles.action}
          />
        ) : (
          <Button
            isCompact
            icon="share-outline"
            label={t('workspaces.shareLink')}
            onPress={shareMutation.mutate}
            style={styles.action}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="copy-outline"
          label={t('workspaces.copyCode')}
          onPress={() => copyToClipboard(code)}
          style={styles.action}
        />
      </View>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
  code: { letterSpacing: 1.5 },
  expiry: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.small, marginEnd: -spacing.tiny },
  expiryText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  action: { flexGrow: 1 },
});
