// ─── CallControlBar ──────────────────────────────────────────────────────────
// The floating bar of the Call screen: microphone, camera, speaker, hand, notes and hang up.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useCallState } from '@/hooks/calls/useCallState';
import type { CallControls } from '@/services/calls/callState';
import { brandColors, radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { AccentSurface } from '../ui/AccentSurface';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface ControlProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  fill?: 'accent' | 'danger' | false;
}

function Control({ icon, label, fill = false, ...props }: ControlProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props} style={styles.control}>
      <View style={[styles.iconArea, fill === 'danger' && styles.danger]}>
        {fill === 'accent' && (
          <AccentSurface gradient="iconGradient" style={[StyleSheet.absoluteFill, styles.iconArea]} />
        )}
        <Icon name={icon} tone={fill ? 'onAccent' : 'text'} />
      </View>
      <ThemedText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

/** The switches of the microphone, the camera and the speaker, followed by `children`. */
export function DeviceControlBar({ controls, children }: PropsWithChildren<{ controls: CallControls }>): ReactElement {
  const { t } = useTranslation();
  const isMuted = useCallState((state) => state.isMuted);
  const isCameraOn = useCallState((state) => state.videoSource === 'camera');
  const isSpeakerOn = useCallState((state) => state.isSpeakerOn);
  return (
    <GlassCard style={[styles.bar, !children && styles.shortBar]}>
      <Control
        isRepeatable
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t(isMuted ? 'calls.unmute' : 'calls.mute')}
        fill={!isMuted && 'accent'}
        onPress={() => controls.setMuted(!isMuted)}
      />
      <Control
        role="switch"
        aria-checked={isCameraOn}
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        label={t('calls.camera')}
        fill={isCameraOn && 'accent'}
        onPress={() => controls.setVideoSource(isCameraOn ? 'none' : 'camera')}
      />
      <Control
        role="switch"
        aria-checked={isSpeakerOn}
        icon={isSpeakerOn ? 'volume-high' : 'volume-off'}
        label={t('calls.speaker')}
        fill={isSpeakerOn && 'accent'}
        onPress={() => controls.setSpeakerOn(!isSpeakerOn)}
      />
      {children}
    </GlassCard>
  );
}

export function CallControlBar({ controls }: { controls: CallControls }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const callKey = useCallState((state) => state.callKey);
  const isHandRaised = useCallState((state) => state.handRaisedAt !== null);
  return (
    <DeviceControlBar controls={controls}>
      <Control
        role="switch"
        aria-checked={isHandRaised}
        aria-label={t('calls.raiseHand')}
        icon="hand-right"
        label={t('calls.hand')}
        fill={isHandRaised && 'accent'}
        onPress={() => controls.setHandRaised(!isHandRaised)}
      />
      <Control
        icon="document-text"
        label={t('calls.notes')}
        disabled={!callKey}
        onPress={() => callKey && navigation.navigate('MeetingNotes', callKey)}
      />
      <Control icon="call" label={t('calls.hangUp')} fill="danger" onPress={controls.hangUp} />
    </DeviceControlBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '96%',
    maxWidth: 440,
    marginTop: 6,
    marginBottom: spacing.medium,
    paddingHorizontal: 10,
    paddingVertical: spacing.small,
    borderRadius: radii.extraLarge,
  },
  shortBar: { maxWidth: 240 },
  control: { flex: 1, alignItems: 'center', gap: 3, borderRadius: radii.medium },
  iconArea: { alignItems: 'center', justifyContent: 'center', width: 44, height: 40, borderRadius: radii.medium },
  danger: { backgroundColor: brandColors.danger },
});
