// ─── AccountDeletionNotices ──────────────────────────────────────────────────
// The cards that describe the effects of an account's deletion, and the conditions that block it.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DeletionEffect } from '@domain/auth/accountDeletion';
import { useTranslation } from '@/context/TranslationContext';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { TitledCard } from '../ui/TitledCard';

interface DeletionEffectRowProps {
  icon: IconName;
  text: string;
  isWarning?: boolean;
}

export function DeletionEffectRow({ icon, text, isWarning = false }: DeletionEffectRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} tone={isWarning ? 'error' : 'link'} />
      <ThemedText tone={isWarning ? 'error' : 'text'} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

export function DeletionEffectsCard({ effects }: { effects: DeletionEffect[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledCard title={t('accountDeletion.headline')}>
      {effects
        .filter(({ outcome }) => outcome === 'deleteWorkspace')
        .map(({ workspaceId, workspaceName }) => (
          <DeletionEffectRow
            key={workspaceId}
            isWarning
            icon="warning-outline"
            text={t('accountDeletion.workspaceDeleted', { workspaceName })}
          />
        ))}
      <DeletionEffectRow icon="log-out-outline" text={t('accountDeletion.consequences.devices')} />
      <DeletionEffectRow icon="person-outline" text={t('accountDeletion.consequences.profile')} />
      <DeletionEffectRow icon="chatbubble-outline" text={t('accountDeletion.consequences.messages')} />
      <DeletionEffectRow icon="card-outline" text={t('accountDeletion.consequences.subscriptions')} />
    </TitledCard>
  );
}

export function AdminTransferCard({
  effect: { workspaceId, workspaceName },
}: {
  effect: DeletionEffect;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isGranted = useSessionState(({ workspaceIds }) => workspaceIds?.includes(workspaceId) === true);
  return (
    <TitledCard
      title={t('accountDeletion.transferTitle')}
      description={t('accountDeletion.transferRequired', { workspaceName })}
    >
      {isGranted ? (
        <Button
          label={t('accountDeletion.chooseAdmin')}
          onPress={() => navigation.navigate('WorkspaceMembers', { workspaceId })}
        />
      ) : (
        <Button
          label={t('sso.locked.signInOrLeave')}
          onPress={() => navigation.navigate('WorkspaceSignIn', { lockedWorkspaceId: workspaceId })}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1 },
});
