// ─── SwipeActions ────────────────────────────────────────────────────────────
// Reveals a row's actions when it is swiped towards its start. A paged scroll view supplies the platform's own scroll
// physics, and keeps a gesture library out of the browser's start bundle.

import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { showErrorToast, type MenuAction } from '@/context/overlayStore';
import { brandColors } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

/** The actions' width, as a percentage of the row's. */
const ACTIONS_PERCENTAGE = 75;
// With `pagingEnabled`, react-native-web wraps each child in a view that ignores its `flex`.
const isWeb = Platform.OS === 'web';
const snapStyles: Record<'scroller' | 'row' | 'actions', object> | null = isWeb
  ? {
      scroller: { scrollSnapType: 'x mandatory', overscrollBehaviorX: 'contain' },
      row: { scrollSnapAlign: 'start' },
      actions: { scrollSnapAlign: 'end' },
    }
  : null;

let openScroller: ScrollView | null = null;

interface SwipeActionsProps {
  /** A recycled row closes when this changes. */
  rowId: string;
  listActions: () => MenuAction[];
  children: ReactNode;
}

export function SwipeActions({ rowId, listActions, children }: SwipeActionsProps): ReactElement {
  const scrollerRef = useRef<ScrollView>(null);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (openScroller === scrollerRef.current) openScroller?.scrollTo({ x: 0, animated: false });
  }, [rowId]);

  const handleScroll = (offset: number): void => {
    const isRevealed = offset > 1;
    if (isRevealed && !isOpen && openScroller !== scrollerRef.current) {
      openScroller?.scrollTo({ x: 0 });
      openScroller = scrollerRef.current;
    }
    setIsOpen(isRevealed);
  };
  const runAction = async ({ onPress }: MenuAction): Promise<void> => {
    scrollerRef.current?.scrollTo({ x: 0 });
    await onPress();
  };
  useEffect(() => {
    const scroller = scrollerRef.current;
    return () => {
      if (openScroller === scroller) openScroller = null;
    };
  }, []);

  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      pagingEnabled={!isWeb}
      bounces={false}
      overScrollMode="never"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      style={snapStyles?.scroller}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.row, snapStyles?.row]}>{children}</View>
      <View style={[styles.actions, snapStyles?.actions]}>
        {isOpen &&
          listActions().map((action, index) => (
            <Touchable
              key={action.label}
              aria-label={action.label}
              onPress={() => void runAction(action).catch(showErrorToast)}
              style={[
                styles.action,
                { backgroundColor: action.isDestructive ? brandColors.danger : brandColors.fillGradient[index % 2] },
              ]}
            >
              <Icon name={action.icon} size={18} tone="onAccent" />
              <ThemedText variant="caption" tone="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {action.label}
              </ThemedText>
            </Touchable>
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: `${100 + ACTIONS_PERCENTAGE}%` },
  row: { flex: 100, minWidth: 0 },
  actions: { flex: ACTIONS_PERCENTAGE, minWidth: 0, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
