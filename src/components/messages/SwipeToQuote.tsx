// ─── SwipeToQuote ────────────────────────────────────────────────────────────
// Tracks a leftward drag, and quotes on release. A swipe to the right is the system's Back gesture.

import { clamp } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { Icon } from '../ui/Icon';

/** Exceeds the distance at which a scroll view, such as a code block's, captures the touch. */
const START_DISTANCE = 16;
const QUOTE_DISTANCE = 48;
const MAX_DISTANCE = 72;
/** Leaves only vertical scrolling and zooming to a browser. React Native's types lack the property. */
const TOUCH_STYLE: object | undefined = Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } });

interface SwipeToQuoteProps {
  /** Null disables the gesture. */
  onQuote: (() => void) | null;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeToQuote({ onQuote, style, children }: SwipeToQuoteProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const quoteMessage = useStableCallback(() => {
    void impactAsync(ImpactFeedbackStyle.Light);
    onQuote?.();
  });
  const [{ panHandlers }] = useState(() => {
    const resetOffset = (): void =>
      Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: false }).start(
        ({ finished }) => finished && setIsSwiping(false),
      );
    return PanResponder.create({
      // A mouse drag selects text.
      onMoveShouldSetPanResponder: ({ nativeEvent }, { dx, dy }) =>
        dx < -START_DISTANCE && -dx > 2 * Math.abs(dy) && !('type' in nativeEvent && nativeEvent.type === 'mousemove'),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_event, { dx }) => offset.setValue(clamp(dx, -MAX_DISTANCE, 0)),
      onPanResponderRelease: (_event, { dx }) => {
        if (dx <= -QUOTE_DISTANCE) quoteMessage();
        resetOffset();
      },
      onPanResponderTerminate: resetOffset,
    });
  });
  return (
    <Animated.View
      {...(onQuote && panHandlers)}
      style={[style, TOUCH_STYLE, isSwiping && { transform: [{ translateX: offset }] }]}
    >
      {children}
      {isSwiping && (
        <Animated.View
          style={[
            styles.hint,
            { opacity: offset.interpolate({ inputRange: [-QUOTE_DISTANCE, 0], outputRange: [1, 0] }) },
          ]}
        >
          <Icon name="arrow-undo" size={22} tone="link" />
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: 0, bottom: 0, left: '100%', justifyContent: 'center' },
});
