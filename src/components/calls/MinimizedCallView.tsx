// ─── MinimizedCallView ───────────────────────────────────────────────────────
// The current call as a small window above the other screens. It is draggable.

import { clamp } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import {
  Animated,
  PanResponder,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderHandlers,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/context/TranslationContext';
import { useCallTimerText } from '@/hooks/calls/useCallClock';
import { useCallState } from '@/hooks/calls/useCallState';
import { useTilePage } from '@/hooks/calls/useCallTiles';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useIsTranscribing } from '@/hooks/notes/useNotes';
import { isAloneInCall, type CallControls, type CallRequest } from '@/services/calls/callState';
import { brandColors, GESTURE_AREA_STYLE, MIN_TOUCH_SIZE, radii, shadows, spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { ParticipantTile } from './ParticipantTile';

const VIEW_WIDTH = 104;
const MAX_VIEW_HEIGHT = 226;
/** Keeps the view clear of a header's buttons. */
const TOP_OFFSET = 74;
const DRAG_THRESHOLD = 6;

/** The offset from the top right corner. It returns there when the window's size changes. */
function useDragOffset(): { offset: Animated.ValueXY; handlers: GestureResponderHandlers } {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const minX = VIEW_WIDTH + 2 * spacing.small + left + right - width;
  const maxY = height - top - bottom - TOP_OFFSET - MAX_VIEW_HEIGHT;
  return useMemo(() => {
    const offset = new Animated.ValueXY();
    let position = { x: 0, y: 0 };
    let origin = position;
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => Math.hypot(dx, dy) > DRAG_THRESHOLD,
      onPanResponderGrant: () => (origin = position),
      onPanResponderMove: (_event, { dx, dy }) => {
        position = { x: clamp(origin.x + dx, minX, 0), y: clamp(origin.y + dy, -TOP_OFFSET, maxY) };
        offset.setValue(position);
      },
    });
    return { offset, handlers: panHandlers };
  }, [maxY, minX]);
}

export function MinimizedCallView({
  request,
  controls,
}: {
  request: CallRequest;
  controls: CallControls;
}): ReactElement {
  const { t } = useTranslation();
  const { top, right } = useSafeAreaInsets();
  const { offset, handlers } = useDragOffset();
  const joinCall = useJoinCall();
  const isMuted = useCallState((state) => state.isMuted);
  const isTranscribing = useIsTranscribing(useCallState((state) => state.callKey));
  const isAlone = useCallState(isAloneInCall);
  const hasAloneDeadline = useCallState(({ aloneDeadline }) => aloneDeadline !== null);
  const timerText = useCallTimerText();
  const [userId] = useTilePage(1, 0).userIds;
  const position = { top: top + TOP_OFFSET, right: right + spacing.small, transform: offset.getTranslateTransform() };
  return (
    <Animated.View {...handlers} testID="minimized-call" style={[styles.view, GESTURE_AREA_STYLE, position]}>
      <GlassCard fill="surface" style={styles.card}>
        <Touchable aria-label={t('calls.returnToCall')} onPress={() => joinCall(request)}>
          <View style={styles.picture}>{userId && <ParticipantTile isCompact userId={userId} avatarSize={40} />}</View>
          <ThemedText variant="captionStrong" numberOfLines={2} style={styles.status}>
            {isAlone ? t('calls.onlyYou') : timerText}
            {isTranscribing && `\n${t('calls.transcribing')}`}
          </ThemedText>
        </Touchable>
        {hasAloneDeadline && <Button isCompact label={t('calls.stay')} onPress={controls.stayInCall} />}
        <View style={styles.buttons}>
          <IconButton
            variant="plain"
            isRepeatable
            icon={isMuted ? 'mic-off' : 'mic'}
            label={t(isMuted ? 'calls.unmute' : 'calls.mute')}
            onPress={() => controls.setMuted(!isMuted)}
          />
          <Touchable aria-label={t('calls.hangUp')} onPress={controls.hangUp} style={styles.hangUp}>
            <Icon name="call" tone="onAccent" />
          </Touchable>
        </View>
      </GlassCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', width: VIEW_WIDTH, userSelect: 'none' },
  card: { gap: 2, padding: spacing.tiny, borderRadius: radii.extraLarge, boxShadow: shadows.overlay },
  picture: { height: 80 },
  status: { marginTop: 2, textAlign: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
  hangUp: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: brandColors.danger,
  },
});
