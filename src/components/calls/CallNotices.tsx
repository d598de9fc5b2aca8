// ─── CallNotices ─────────────────────────────────────────────────────────────
// The banners of the Call screen: a lost connection, unavailable devices, the time limit, and being alone.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useOpenPlans } from '@/hooks/billing/useUpgradePrompt';
import { useLimitWarningMinutes } from '@/hooks/calls/useCallClock';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { callStore, type LocalMediaState } from '@/services/calls/callStore';
import { spacing } from '@/theme/tokens';
import { formatLimitWarning } from '@/utils/formatCall';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';

function selectUnavailableDevice({
  isCameraUnavailable,
  isMicrophoneUnavailable,
}: LocalMediaState): 'both' | 'camera' | 'microphone' | null {
  if (isMicrophoneUnavailable) return isCameraUnavailable ? 'both' : 'microphone';
  return isCameraUnavailable ? 'camera' : null;
}

export function CallNotices(): ReactElement {
  const { t } = useTranslation();
  const openPlans = useOpenPlans();
  const isOnline = useIsOnline();
  const isReconnecting = useStore(callStore, (state) => state.isReconnecting) || !isOnline;
  const isAlone = useStore(callStore, ({ call }) => call?.connections.length === 1 && call.ringingUserIds.length === 0);
  const unavailableDevice = useStore(callStore, selectUnavailableDevice);
  const warningMinutes = useLimitWarningMinutes();
  if (isReconnecting)
    return <NoticeBanner icon="cloud-offline-outline" text={t('calls.reconnecting')} style={styles.banner} />;
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.list}>
      {unavailableDevice && (
        <NoticeBanner
          icon={unavailableDevice === 'camera' ? 'videocam-off-outline' : 'mic-off-outline'}
          text={t(`calls.unavailable.${unavailableDevice}`)}
          style={styles.banner}
        >
          {Platform.OS !== 'web' && (
            <Button isCompact variant="text" label={t('settings.title')} onPress={() => void Linking.openSettings()} />
          )}
        </NoticeBanner>
      )}
      {warningMinutes !== null && (
        <NoticeBanner icon="timer-outline" text={formatLimitWarning(warningMinutes)} style={styles.banner}>
          <Button isCompact variant="text" label={t('billing.upgrade')} onPress={() => openPlans('callDuration')} />
        </NoticeBanner>
      )}
      {isAlone && <NoticeBanner icon="person-outline" text={t('calls.alone')} style={styles.banner} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text the banners would push the tiles and the controls off the screen.
  list: { flexGrow: 0, maxHeight: '40%' },
  banner: { marginHorizontal: spacing.screenEdge, marginTop: spacing.small },
});
