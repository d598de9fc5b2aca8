// ─── AudioControls ───────────────────────────────────────────────────────────
// The play button, waveform, time and speed of an audio clip.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { MediaMetadata } from '@domain/media/attachment';
import { formatDuration } from '@domain/media/formatMedia';
import { useTranslation } from '@/context/TranslationContext';
import {
  audioPlaybackStore,
  cyclePlaybackRate,
  INACTIVE_CLIP_STATE,
  pauseAudio,
  playAudio,
  seekAudio,
  type AudioClip,
} from '@/services/media/audioPlayback';
import { ATTACHMENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { useBubbleColors } from '../messages/useBubbleColors';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { WaveformSlider } from './WaveformSlider';

interface AudioControlsProps {
  clip: AudioClip;
  metadata: MediaMetadata;
  /** Undefined for a voice message. */
  fileName?: string;
  isOnAccent: boolean;
  /** Fills the composer's bar, where Send is the only accent button. */
  isInComposer?: boolean;
}

export function AudioControls({
  clip,
  metadata,
  fileName,
  isOnAccent,
  isInComposer = false,
}: AudioControlsProps): ReactElement {
  const { t } = useTranslation();
  const { status, positionSec, error } = useStore(audioPlaybackStore, (state) =>
    state.clipId === clip.id ? state : INACTIVE_CLIP_STATE,
  );
  const rate = useStore(audioPlaybackStore, (state) => state.rate);
  const durationSec = metadata.durationSec ?? 0;
  const isPaused = status === 'paused';
  const { linkTone, secondaryTone } = useBubbleColors(isOnAccent);
  return (
    <View testID="audio-controls" style={isInComposer ? styles.composerContainer : styles.container}>
      <View style={styles.row}>
        <IconButton
          variant={isInComposer ? 'plain' : isOnAccent ? 'opaque' : 'accent'}
          icon={isPaused ? 'play' : status === 'loading' ? 'ellipsis-horizontal' : 'pause'}
          label={t(isPaused ? 'attachments.play' : 'attachments.pause', { name: fileName ?? t('voice.message') })}
          isRepeatable
          aria-busy={status === 'loading'}
          onPress={() => (isPaused ? playAudio(clip) : pauseAudio())}
        />
        <WaveformSlider
          waveform={metadata.waveform}
          positionSec={positionSec}
          durationSec={durationSec}
          tone={linkTone}
          onSeek={(targetSec) => seekAudio(clip.id, targetSec)}
        />
        <Touchable
          aria-label={t('attachments.playbackSpeed', { rate })}
          isRepeatable
          onPress={cyclePlaybackRate}
          style={styles.speed}
        >
          <ThemedText variant="caption" tone={secondaryTone} style={styles.time}>
            {formatDuration(isPaused && positionSec === 0 ? durationSec : positionSec)}
          </ThemedText>
          <ThemedText variant="secondaryStrong" tone={linkTone}>
            {t('attachments.rate', { rate })}
          </ThemedText>
        </Touchable>
      </View>
      {error !== null && (
        <ThemedText role="alert" variant="secondary" tone={isOnAccent ? 'onAccent' : 'error'}>
          {formatError(error)}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: ATTACHMENT_WIDTH, maxWidth: '100%', flexShrink: 1, gap: spacing.tiny },
  composerContainer: { flex: 1, maxWidth: 320, marginEnd: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  speed: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  time: { fontVariant: ['tabular-nums'] },
});
