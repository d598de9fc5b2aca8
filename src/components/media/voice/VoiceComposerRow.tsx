// ─── VoiceComposerRow ────────────────────────────────────────────────────────
// The composer's row of controls with the microphone button. A recording takes the position of the controls.

import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, Linking, type StyleProp, type ViewStyle } from 'react-native';
import { MINUTE_MS } from '@domain/common/durations';
import { MAX_VOICE_DURATION_MS } from '@domain/media/voice';
import type { TimelineKey } from '@domain/messages/message';
import { requestConfirmation, showErrorToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useRecordGesture } from '@/hooks/media/useRecordGesture';
import { useVoiceDraft } from '@/hooks/media/useVoiceDraft';
import { normalizeError } from '@/services/common/normalizeError';
import { pauseAudio } from '@/services/media/audioPlayback';
import type { VoiceDraftState } from '@/services/media/voice/voiceDraft';
import { GESTURE_AREA_STYLE, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { Button } from '../../ui/Button';
import { GlassCard } from '../../ui/GlassCard';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { VoiceRecorderBar } from './VoiceRecorderBar';

interface VoiceNoticeProps extends Pick<VoiceDraftState, 'error' | 'stopReason'> {
  onDismiss: () => void;
}

/** Explains why a recording could not start, could not be sent, or stopped automatically. */
function VoiceNotice({ error, stopReason, onDismiss }: VoiceNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const text =
    error === null
      ? stopReason && t(`voice.stopReasons.${stopReason}`, { minutes: MAX_VOICE_DURATION_MS / MINUTE_MS })
      : formatError(error);
  if (text === null) return null;
  return (
    <>
      <NoticeBanner icon={error === null ? 'time-outline' : 'mic-off-outline'} text={text}>
        <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onDismiss} />
      </NoticeBanner>
      {normalizeError(error).code === 'microphone-denied' && (
        <Button
          isCompact
          variant="secondary"
          icon="settings-outline"
          label={t('voice.openSettings')}
          onPress={() => void Linking.openSettings().catch(showErrorToast)}
        />
      )}
    </>
  );
}

interface VoiceComposerRowProps {
  timelineKey: TimelineKey;
  /** Whether the microphone button is offered. */
  canRecord: boolean;
  onSend: () => void;
  /** Whether a recorded reply is also sent to the top level. */
  isBroadcast?: boolean;
  /** Positions the microphone button while nothing is being recorded. */
  idleButtonStyle?: StyleProp<ViewStyle>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function VoiceComposerRow({
  timelineKey,
  canRecord,
  onSend,
  isBroadcast,
  idleButtonStyle,
  style,
  children,
}: VoiceComposerRowProps): ReactElement {
  const { t } = useTranslation();
  const { draft, state, sendDraft } = useVoiceDraft(timelineKey, onSend, isBroadcast);
  const gestureProps = useRecordGesture(draft, canRecord, sendDraft);
  const buttonRef = useRef<View>(null);
  // A stopped recording waits while the composer has an edit, text or files.
  const isActive = state.phase === 'stopped' ? canRecord : state.phase !== 'idle';
  const isSendButton = isActive && !state.isHeld;

  // Stop and Delete unmount when pressed, and a browser would lose the keyboard focus.
  const focusButton = (): void => {
    if (Platform.OS === 'web') buttonRef.current?.focus();
  };
  const stopRecording = (): void => {
    focusButton();
    void draft.stopRecording();
  };
  const discardRecording = async (): Promise<void> => {
    focusButton();
    pauseAudio();
    const isConfirmed = await requestConfirmation({
      title: t('voice.discardTitle'),
      description: t('voice.discardWarning'),
      confirmLabel: t('voice.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) draft.discardRecording();
  };

  return (
    <>
      <VoiceNotice error={state.error} stopReason={state.stopReason} onDismiss={() => draft.dismissNotice()} />
      <View style={style}>
        <View style={[style, isActive ? styles.hidden : styles.controls]}>{children}</View>
        {isActive && (
          <VoiceRecorderBar state={state} onStop={stopRecording} onDiscard={() => void discardRecording()} />
        )}
        {state.isHeld && (
          <GlassCard fill="surface" style={styles.lockHint}>
            <Icon name="lock-closed" size={18} tone="link" />
            <Icon name="chevron-up" size={18} tone="secondaryText" />
          </GlassCard>
        )}
        {(canRecord || isActive) && (
          <IconButton
            {...gestureProps}
            ref={buttonRef}
            variant="accent"
            icon={isSendButton ? 'arrow-up' : 'mic'}
            label={t(isSendButton ? 'voice.send' : 'voice.record')}
            aria-busy={state.phase === 'stopping'}
            style={[GESTURE_AREA_STYLE, !isActive && idleButtonStyle]}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, minWidth: 0 },
  hidden: { display: 'none' },
  lockHint: {
    position: 'absolute',
    end: 0,
    bottom: MIN_TOUCH_SIZE + spacing.medium,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: spacing.medium,
    borderRadius: radii.full,
  },
});
