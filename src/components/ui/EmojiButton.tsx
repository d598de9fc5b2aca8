// ─── EmojiButton ────────────────────────────────────────────────────────────
// One emoji in a round touch target.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { brandColors, MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface EmojiButtonProps {
  emoji: string;
  /** Replaces `emoji`. */
  image?: ReactNode;
  /** The accessible name. */
  label: string;
  /** Gives the button `selectionRole`. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  onPress: () => void;
}

export function EmojiButton({
  emoji,
  image,
  label,
  isSelected,
  selectionRole = 'checkbox',
  onPress,
}: EmojiButtonProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      {image ?? (
        <ThemedText allowFontScaling={false} selectable={false} style={styles.emoji}>
          {emoji}
        </ThemedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: brandColors.accent },
  emoji: { fontSize: 26, lineHeight: 34 },
});
