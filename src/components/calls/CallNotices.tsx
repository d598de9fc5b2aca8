// ─── CallNotices ─────────────────────────────────────────────────────────────
// The banners of the Call screen: a lost connection, unavailable devices, the time limit, and no other participant.

import type { ReactElement } from 'react';
import { Linking, Platform, ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useOpenPlans } from '@/hooks/billing/useUpgradePrompt';
import { useAloneRemainingMinutes, useLimitWarningMinutes } from '@/hooks/calls/useCallClock';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useCallState } from '@/hooks/calls/useCallState';
import { isAloneInCall, type CallControls, type LocalMediaState } from '@/services/calls/callState';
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

export function UnavailableDeviceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const unavailableDevice = useCallState(selectUnavailableDevice);
  if (!unavailableDevice) return null;
  return (
    <NoticeBanner
      icon={unavailableDevice === 'camera' ? 'videocam-off-outline' : 'mic-off-outline'}
      text={t(`calls.unavailable.${unavailableDevice}`)}
      style={styles.banner}
    >
      {Platform.OS !== 'web' && (
        <Button isCompact variant="text" label={t('settings.title')} onPress={() => void Linking.openSettings()} />
      )}
    </NoticeBanner>
  );
}

export function CallNotices({ controls }: { controls: CallControls }): ReactElement {
  const { t } = useTranslation();
  const openPlans = useOpenPlans();
  const isOnline = useIsOnline();
  const isReconnecting = useCallState((state) => state.status === 'reconnecting') || !isOnline;
  const isAlone = useCallState(isAloneInCall);
  const aloneMinutes = useAloneRemainingMinutes();
  const warningMinutes = useLimitWarningMinutes();
  if (isReconnecting)
    return <NoticeBanner icon="cloud-offline-outline" text={t('calls.reconnecting')} style={styles.banner} />;
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.list}>
      <UnavailableDeviceNotice />
      {warningMinutes !== null && (
        <NoticeBanner icon="timer-outline" text={formatLimitWarning(warningMinutes)} style={styles.banner}>
          <Button isCompact variant="text" label={t('billing.upgrade')} onPress={() => openPlans('callDuration')} />
        </NoticeBanner>
      )}
      {isAlone && (
        <NoticeBanner
          icon="person-outline"
          text={aloneMinutes === null ? t('calls.alone') : t('calls.aloneWarning', { count: aloneMinutes })}
          style={styles.banner}
        >
          {aloneMinutes !== null && (
            <Button isCompact variant="text" label={t('calls.stay')} onPress={controls.stayInCall} />
          )}
        </NoticeBanner>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text the banners would push the tiles and the controls off the screen.
  list: { flexGrow: 0, maxHeight: '40%' },
  banner: { marginHorizontal: spacing.screenEdge, marginTop: spacing.small },
});
