// ─── FirstRunCard ────────────────────────────────────────────────────────────
// A new member's first steps: a photo, notifications and their phone. It stays on Home until they dismiss it.

import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useSessionGrants } from '@/hooks/auth/useCurrentUser';
import { isPhoneScreen, useHasFinePointer } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { usePushStatus } from '@/hooks/notifications/usePushStatus';
import { useUpdateMemberProfileMutation } from '@/hooks/people/useProfileChanges';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

export function FirstRunCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { workspaceId, avatarUrl } = useMemberDirectory().currentMember;
  const { status: pushStatus } = usePushStatus();
  const sessions = Object.values(useSessionGrants().sessions ?? {});
  const hasFinePointer = useHasFinePointer();
  const dismissMutation = useUpdateMemberProfileMutation();
  const steps = compact([
    { name: 'photo', routeName: 'ProfileEdit', isDone: avatarUrl !== null } as const,
    { name: 'notifications', routeName: 'NotificationPreferences', isDone: pushStatus === 'granted' } as const,
    Platform.OS === 'web' &&
      (hasFinePointer || !isPhoneScreen()) &&
      ({
        name: 'phone',
        routeName: 'LoginCode',
        isDone: sessions.some(({ device }) => device.platform !== 'web'),
      } as const),
  ]);
  return (
    <GlassCard style={styles.card}>
      <View style={styles.row}>
        <ThemedText role="heading" aria-level={2} variant="bodyStrong" style={styles.text}>
          {t('firstRun.title')}
        </ThemedText>
        <IconButton
          variant="plain"
          icon="close"
          label={t('firstRun.dismiss')}
          onPress={() => dismissMutation.mutate({ workspaceId, isOnboarding: false })}
        />
      </View>
      {steps.map(({ name, routeName, isDone }) => {
        const label = t(`firstRun.steps.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={isDone ? t('firstRun.doneStep', { label }) : label}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.row, styles.step]}
          >
            <Icon name={isDone ? 'checkmark-circle' : 'ellipse-outline'} size={20} tone="link" />
            <ThemedText tone={isDone ? 'secondaryText' : 'text'} style={styles.text}>
              {label}
            </ThemedText>
            <Icon name="chevron-forward" size={16} tone="secondaryText" />
          </Touchable>
        );
      })}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingStart: spacing.medium, paddingBottom: spacing.tiny, marginVertical: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, minHeight: MIN_TOUCH_SIZE },
  step: { paddingEnd: spacing.medium },
  text: { flex: 1 },
});
