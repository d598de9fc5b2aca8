// ─── useRecordGesture ────────────────────────────────────────────────────────
// The microphone button's handlers. Hold records, release sends, a slide cancels or locks, and a click records hands-free.

import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';
import { pauseAudio } from '@/services/media/audioPlayback';
import type { VoiceDraft } from '@/services/media/voice/voiceDraft';

const HOLD_DELAY_MS = 200;
/** An earlier release is a slow tap, or the finger moving to the permission prompt. */
const MIN_HELD_DURATION_MS = 500;
/** The second half of a double tap on Send lands on this button, and must not open the microphone. */
const DOUBLE_TAP_INTERVAL_MS = 300;
const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 70;

type GestureProps = Pick<
  PressableProps,
  'delayLongPress' | 'onPress' | 'onLongPress' | 'onTouchStart' | 'onTouchMove' | 'onTouchEnd' | 'onTouchCancel'
>;

export function useRecordGesture(draft: VoiceDraft, canRecord: boolean, sendDraft: () => void): GestureProps {
  const { t } = useTranslation();
  const touchOriginRef = useRef<{ pageX: number; pageY: number }>(undefined);
  const sendReplacementTimeRef = useRef(0);
  useLayoutEffect(
    () => () => {
      if (!canRecord) sendReplacementTimeRef.current = Date.now();
    },
    [canRecord],
  );

  const handlePress = (isHeld: boolean): void => {
    if (Date.now() - sendReplacementTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    pauseAudio();
    if (draft.store.getState().phase === 'idle') void draft.startRecording(t('voice.message'), isHeld);
    else sendDraft();
  };
  const endTouch = (): void => {
    touchOriginRef.current = undefined;
    draft.lockRecording();
  };

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress: () => handlePress(false),
    onLongPress: () => handlePress(touchOriginRef.current !== undefined),
    onTouchStart: ({ nativeEvent }) => {
      const touch = nativeEvent.changedTouches[0];
      touchOriginRef.current = touch && { pageX: touch.pageX, pageY: touch.pageY };
    },
    onTouchMove: ({ nativeEvent }) => {
      const touch = nativeEvent.changedTouches[0];
      const origin = touchOriginRef.current;
      if (!touch || !origin || !draft.store.getState().isHeld) return;
      if (origin.pageX - touch.pageX > CANCEL_DISTANCE) draft.discardRecording();
      else if (origin.pageY - touch.pageY > LOCK_DISTANCE) draft.lockRecording();
    },
    onTouchEnd: () => {
      const { isHeld, durationMs } = draft.store.getState();
      if (isHeld && durationMs >= MIN_HELD_DURATION_MS) sendDraft();
      endTouch();
    },
    onTouchCancel: endTouch,
  };
}
