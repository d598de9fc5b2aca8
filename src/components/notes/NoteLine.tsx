// ─── NoteLine ────────────────────────────────────────────────────────────────
// A line of the notes or the summary, with its decision and tasks, and the buttons that make them.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { removeListMarker } from '@domain/notes/noteLines';
import { useNoteLinks, type LinkableLine } from '@/context/NoteLinksContext';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { radii, spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { DecisionChip } from '../tasks/DecisionChip';
import { TaskChip } from '../tasks/TaskChip';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';

export function NoteLine({ line, maxLineCount }: { line: LinkableLine; maxLineCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { highlight } = usePalette();
  const { tasks, decisions, highlightedLineId, canMarkDecisions, openForm } = useNoteLinks();
  const { id, text } = line;
  const title = removeListMarker(text);
  const decision = decisions.find(({ sourceLineId }) => sourceLineId === id);
  const lineTasks = tasks.filter(({ sourceLineId }) => sourceLineId === id);
  return (
    <View
      testID="note-line"
      style={[styles.line, id !== undefined && id === highlightedLineId && { backgroundColor: highlight }]}
    >
      <View style={styles.content}>
        <ThemedText selectable numberOfLines={maxLineCount} style={getParagraphStyle(text)}>
          {text}
        </ThemedText>
        <View style={styles.chips}>
          {decision && <DecisionChip id={decision.id} isReplaced={decision.replacedById !== null} />}
          {lineTasks.map((task) => (
            <TaskChip key={task.id} task={task} />
          ))}
        </View>
      </View>
      {canMarkDecisions && !decision && (
        <IconButton
          variant="plain"
          icon="ribbon-outline"
          label={t('decisions.lineLabel', { statement: title })}
          onPress={() => openForm('decision', line)}
        />
      )}
      <Button
        isCompact
        variant="text"
        icon="add"
        label={t('notes.task')}
        accessibleLabel={t('notes.makeTask', { title })}
        onPress={() => openForm('task', line)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: radii.small,
  },
  content: { flex: 1, paddingVertical: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
});
