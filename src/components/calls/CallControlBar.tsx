// ─── CallControlBar ──────────────────────────────────────────────────────────
// The floating bar of the Call screen: microphone, camera, speaker, notes and hang up.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { callStore, type CallControls } from '@/services/calls/callStore';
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
    <Touchable {...props} aria-label={label} style={styles.control}>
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

export function CallControlBar({ controls }: { controls: CallControls }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const callKey = useStore(callStore, (state) => state.callKey);
  const isMuted = useStore(callStore, (state) => state.isMuted);
  const isCameraOn = useStore(callStore, (state) => state.videoSource === 'camera');
  const isSpeakerOn = useStore(callStore, (state) => state.isSpeakerOn);
  return (
    <GlassCard style={styles.bar}>
      <Control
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
      <Control
        icon="document-text"
        label={t('calls.notes')}
        disabled={!callKey}
        onPress={() => callKey && navigation.navigate('MeetingNotes', callKey)}
      />
      <Control icon="call" label={t('calls.hangUp')} fill="danger" onPress={controls.hangUp} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    marginTop: 6,
    marginBottom: spacing.medium,
    paddingHorizontal: spacing.screenEdge,
    paddingVertical: spacing.small,
    borderRadius: radii.full,
  },
  control: { flex: 1, alignItems: 'center', gap: 3, borderRadius: radii.medium },
  iconArea: { alignItems: 'center', justifyContent: 'center', width: 46, height: 40, borderRadius: radii.medium },
  danger: { backgroundColor: brandColors.danger },
});
