// ─── WaveformSlider ──────────────────────────────────────────────────────────
// A waveform that shows the playback position, and seeks by tap, drag, arrow keys or a screen reader.
// A long press opens the message's menu.

import { clamp } from 'es-toolkit';
import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { formatDuration } from '@domain/media/formatMedia';
import { WAVEFORM_BAR_COUNT } from '@domain/media/waveform';
import { LongPressContext } from '@/context/LongPressContext';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { getToneColor, type Tone } from '../ui/ThemedText';

const SEEK_STEP_SEC = 5;
const LONG_PRESS_DELAY_MS = 350;
/** A touch that moves less than this distance is not a drag. */
const MAX_PRESS_DISTANCE = 8;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 30;
const FLAT_WAVEFORM = Array<number>(WAVEFORM_BAR_COUNT).fill(0);
/** By key or accessibility action. */
const SEEK_DIRECTIONS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, decrement: -1, increment: 1 };

interface WaveformSliderProps {
  /** Null draws a flat track. */
  waveform: number[] | null;
  positionSec: number;
  durationSec: number;
  tone: Tone;
  onSeek: (positionSec: number) => void;
}

export function WaveformSlider({
  waveform,
  positionSec,
  durationSec,
  tone,
  onSeek,
}: WaveformSliderProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = getToneColor(usePalette(), tone);
  const trackRef = useRef({ pageX: 0, width: 1 });
  const onLongPress = use(LongPressContext);
  const pressRef = useRef<{ pageX: number; timer?: ReturnType<typeof setTimeout>; isLong?: boolean }>({ pageX: 0 });
  const cancelLongPress = (): void => clearTimeout(pressRef.current.timer);
  useEffect(() => () => clearTimeout(pressRef.current.timer), []);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const levels = waveform ?? FLAT_WAVEFORM;
  const playedBarCount = ((draggedSec ?? positionSec) / durationSec) * levels.length;

  const getPointerPositionSec = ({ nativeEvent }: GestureResponderEvent): number =>
    clamp((nativeEvent.pageX - trackRef.current.pageX) / trackRef.current.width, 0, 1) * durationSec;
  const stepPosition = (name: string): void => {
    const direction = SEEK_DIRECTIONS[name];
    if (direction) onSeek(clamp(positionSec + direction * SEEK_STEP_SEC, 0, durationSec));
  };
  const handleGrant = (event: GestureResponderEvent): void => {
    const { pageX, locationX } = event.nativeEvent;
    trackRef.current.pageX = pageX - locationX;
    const handleLongPress = (): void => {
      pressRef.current.isLong = true;
      setDraggedSec(null);
      onLongPress?.(event);
    };
    pressRef.current = { pageX, timer: onLongPress && setTimeout(handleLongPress, LONG_PRESS_DELAY_MS) };
  };
  const handleMove = (event: GestureResponderEvent): void => {
    if (pressRef.current.isLong) return;
    if (Math.abs(event.nativeEvent.pageX - pressRef.current.pageX) > MAX_PRESS_DISTANCE) cancelLongPress();
    setDraggedSec(getPointerPositionSec(event));
  };
  const endPress = (): void => {
    cancelLongPress();
    setDraggedSec(null);
  };
  const keyboardProps: object = { onKeyDown: ({ key }: KeyboardEvent) => stepPosition(key) };

  return (
    <View
      {...keyboardProps}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('attachments.playbackPosition')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(positionSec)}
      aria-valuetext={t('attachments.position', {
        position: formatDuration(positionSec),
        total: formatDuration(durationSec),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => stepPosition(nativeEvent.actionName)}
      onLayout={({ nativeEvent }) => (trackRef.current.width = Math.max(1, nativeEvent.layout.width))}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={(event) => {
        endPress();
        if (!pressRef.current.isLong) onSeek(getPointerPositionSec(event));
      }}
      // A horizontal drag seeks, so the row's swipe must not capture it.
      onResponderTerminationRequest={({ nativeEvent }) =>
        Math.abs(nativeEvent.pageX - pressRef.current.pageX) <= MAX_PRESS_DISTANCE
      }
      onResponderTerminate={endPress}
      style={styles.track}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: Math.max(MIN_BAR_HEIGHT, (level / 100) * MAX_BAR_HEIGHT) },
            index < playedBarCount && styles.playedBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    height: MIN_TOUCH_SIZE,
    marginStart: spacing.tiny,
    cursor: 'pointer',
    pointerEvents: 'box-only',
  },
  bar: { flex: 1, borderRadius: 2, opacity: 0.5 },
  playedBar: { opacity: 1 },
});
