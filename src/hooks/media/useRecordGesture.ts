// ─── useRecordGesture ────────────────────────────────────────────────────────
// The microphone button's handlers. Hold records, release sends, a slide cancels or locks, and a click records hands-free.

import { useLayoutEffect, useRef } from 'react';
import type { NativePointerEvent, PointerEvent, PressableProps } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { unloadAudio } from '@/services/media/audioPlayback';
import type { VoiceDraft } from '@/services/media/voice/voiceDraft';

const HOLD_DELAY_MS = 200;
/** An earlier release is a slow tap, or the finger moving to the permission prompt. */
const MIN_HELD_DURATION_MS = 500;
/** The second half of a double tap on Send hits this button, and must not open the microphone. */
const DOUBLE_TAP_INTERVAL_MS = 300;
const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 70;

type GestureProps = Pick<
  PressableProps,
  | 'delayLongPress'
  | 'onPress'
  | 'onLongPress'
  | 'onTouchStart'
  | 'onTouchMove'
  | 'onTouchEnd'
  | 'onTouchCancel'
  | 'onPointerDown'
  | 'onPointerMove'
  | 'onPointerUp'
  | 'onPointerCancel'
>;
type Point = Pick<NativePointerEvent, 'pageX' | 'pageY'>;

/** Touch input also fires touch events, which are the only ones on a phone. */
function isMouseEvent({ nativeEvent }: PointerEvent): boolean {
  return nativeEvent.pointerType === 'mouse';
}

export function useRecordGesture(draft: VoiceDraft, canRecord: boolean, sendDraft: () => void): GestureProps {
  const { t } = useTranslation();
  const originRef = useRef<Point>(undefined);
  const sendReplacementTimeRef = useRef(0);
  useLayoutEffect(
    () => () => {
      if (!canRecord) sendReplacementTimeRef.current = Date.now();
    },
    [canRecord],
  );

  const handlePress = (isHeld: boolean): void => {
    if (Date.now() - sendReplacementTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    unloadAudio();
    if (draft.store.getState().phase === 'idle') void draft.startRecording(t('voice.message'), isHeld);
    else sendDraft();
  };
  const startHold = (point: Point | undefined): void => {
    originRef.current = point && { pageX: point.pageX, pageY: point.pageY };
  };
  const moveHold = (point: Point | undefined): void => {
    const origin = originRef.current;
    if (!point || !origin || !draft.store.getState().isHeld) return;
    if (origin.pageX - point.pageX > CANCEL_DISTANCE) draft.discardRecording();
    else if (origin.pageY - point.pageY > LOCK_DISTANCE) draft.lockRecording();
  };
  const cancelHold = (): void => {
    originRef.current = undefined;
    draft.lockRecording();
  };
  const releaseHold = (): void => {
    const { isHeld, durationMs } = draft.store.getState();
    if (isHeld && durationMs >= MIN_HELD_DURATION_MS) sendDraft();
    cancelHold();
  };

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress: () => handlePress(false),
    onLongPress: () => handlePress(originRef.current !== undefined),
    onTouchStart: ({ nativeEvent }) => startHold(nativeEvent.changedTouches[0]),
    onTouchMove: ({ nativeEvent }) => moveHold(nativeEvent.changedTouches[0]),
    onTouchEnd: releaseHold,
    onTouchCancel: cancelHold,
    onPointerDown: (event) => {
      if (!isMouseEvent(event) || event.nativeEvent.button !== 0) return;
      // The release then arrives also outside the button.
      (event.currentTarget as unknown as Element).setPointerCapture(event.nativeEvent.pointerId);
      startHold(event.nativeEvent);
    },
    onPointerMove: (event) => isMouseEvent(event) && moveHold(event.nativeEvent),
    onPointerUp: (event) => isMouseEvent(event) && releaseHold(),
    onPointerCancel: (event) => isMouseEvent(event) && cancelHold(),
  };
}
