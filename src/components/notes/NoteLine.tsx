// ─── NoteLine ────────────────────────────────────────────────────────────────
// A line of the notes or the summary, with the button that makes a task of it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { removeListMarker } from '@domain/notes/noteLines';
import { spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';

interface NoteLineProps {
  text: string;
  maxLineCount?: number;
  onMakeTask: (title: string) => void;
}

export function NoteLine({ text, maxLineCount, onMakeTask }: NoteLineProps): ReactElement {
  const { t } = useTranslation();
  const title = removeListMarker(text);
  return (
    <View style={styles.line}>
      <ThemedText selectable numberOfLines={maxLineCount} style={[styles.text, getParagraphStyle(text)]}>
        {text}
      </ThemedText>
      <Button
        isCompact
        variant="text"
        icon="add"
        label={t('notes.task')}
        accessibleLabel={t('notes.makeTask', { title })}
        onPress={() => onMakeTask(title)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1, paddingVertical: spacing.tiny },
});
