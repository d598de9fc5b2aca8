// ─── VoiceRecorderBar ────────────────────────────────────────────────────────
// A running recording's time and controls, or a stopped one to listen to before it is sent.

import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { SECOND_MS } from '@domain/common/durations';
import { formatDuration } from '@domain/media/formatMedia';
import { useTranslation } from '@/context/TranslationContext';
import type { PreparedFile } from '@/services/media/uploads/messageFiles';
import type { VoiceDraftState } from '@/services/media/voice/voiceDraft';
import { brandColors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { GlassCard } from '../../ui/GlassCard';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ThemedText } from '../../ui/ThemedText';
import { AudioControls } from '../AudioControls';

const PULSE_DURATION_MS = 600;

interface VoiceRecorderBarProps {
  state: VoiceDraftState;
  onStop: () => void;
  onDiscard: () => void;
}

function RecordingDot(): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const steps = [0.25, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: Platform.OS !== 'web' }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity]);
  return <Animated.View style={[styles.dot, { opacity }]} />;
}

function RecordingReview({ file: { uri }, preview }: PreparedFile): ReactElement {
  const { t } = useTranslation();
  return (
    <AudioControls
      isInComposer
      clip={{ id: uri, title: t('voice.message'), owner: null, cachedUrl: uri, fetchUrl: () => Promise.resolve(uri) }}
      metadata={preview.metadata}
      isOnAccent={false}
    />
  );
}

export function VoiceRecorderBar({ state, onStop, onDiscard }: VoiceRecorderBarProps): ReactElement {
  const { t } = useTranslation();
  const { phase, isHeld, durationMs, recorded } = state;
  return (
    <GlassCard fill="field" style={[styles.bar, isHeld && styles.heldBar]}>
      {!isHeld && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('voice.discard')}
          disabled={phase === 'stopping'}
          onPress={onDiscard}
        />
      )}
      {recorded && <RecordingReview {...recorded} />}
      {phase === 'recording' && <RecordingDot />}
      {phase !== 'idle' && phase !== 'stopped' && (
        <>
          <ThemedText role="timer" variant="bodyStrong" style={styles.time}>
            {formatDuration(Math.floor(durationMs / SECOND_MS))}
          </ThemedText>
          {isHeld && <Icon name="chevron-back" size={16} tone="secondaryText" />}
          <ThemedText role="status" variant="secondary" tone="secondaryText" numberOfLines={1} style={styles.hint}>
            {t(isHeld ? 'voice.cancelHint' : `voice.phases.${phase}`)}
          </ThemedText>
          {!isHeld && (
            <IconButton
              variant="plain"
              icon="stop-circle-outline"
              label={t('voice.stop')}
              disabled={phase !== 'recording'}
              onPress={onStop}
            />
          )}
        </>
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    borderRadius: radii.extraLarge,
  },
  heldBar: { paddingHorizontal: spacing.large },
  dot: {
    width: 10,
    height: 10,
    marginEnd: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: brandColors.danger,
  },
  time: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  hint: { flexShrink: 1 },
});
