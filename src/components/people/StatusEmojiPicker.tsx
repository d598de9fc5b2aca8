// ─── StatusEmojiPicker ───────────────────────────────────────────────────────
// The form field that picks a status's emoji.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STATUS_EMOJIS, type CustomStatus } from '@domain/people/memberProfile';
import { EmojiButton } from '../ui/EmojiButton';
import { FieldFrame } from '../ui/FieldFrame';

interface StatusEmojiPickerProps {
  selectedEmoji: string;
  onSelect: (emoji: CustomStatus['emoji']) => void;
}

export function StatusEmojiPicker({ selectedEmoji, onSelect }: StatusEmojiPickerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('people.statusEmoji');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {STATUS_EMOJIS.map((emoji) => (
          <View key={emoji} style={styles.cell}>
            <EmojiButton
              emoji={emoji}
              label={emoji}
              selectionRole="radio"
              isSelected={emoji === selectedEmoji}
              onPress={() => onSelect(emoji)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', alignItems: 'center' },
});
