// ─── NoteEditor ──────────────────────────────────────────────────────────────
// The user's own notes, their save status, and the line at the caret as a possible task.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallKey } from '@domain/calls/call';
import type { NoteSection } from '@domain/notes/meetingNotes';
import { findLineAtIndex } from '@domain/notes/noteLines';
import { useSession } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useNoteDraft } from '@/hooks/notes/useNoteDraft';
import { isConnectionError } from '@/services/common/normalizeError';
import { hasUnsavedText, type NoteDraft } from '@/services/notes/noteDraftStore';
import { spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { Button } from '../ui/Button';
import { InputBox } from '../ui/InputBox';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SectionHeader } from '../ui/SectionHeader';
import { ThemedText } from '../ui/ThemedText';
import { NoteLine } from './NoteLine';

interface NoteEditorProps {
  callKey: CallKey;
  section: NoteSection | undefined;
  onMakeTask: (title: string) => void;
}

function getSaveStatus(draft: NoteDraft, isOnline: boolean): 'empty' | 'saved' | 'saving' | 'local' | 'failed' {
  if (!hasUnsavedText(draft)) return draft.body === '' ? 'empty' : 'saved';
  if (!isOnline) return 'local';
  if (!draft.error) return 'saving';
  return isConnectionError(draft.error) ? 'local' : 'failed';
}

export function NoteEditor({ callKey, section, onMakeTask }: NoteEditorProps): ReactElement {
  const { t } = useTranslation();
  const { noteDrafts } = useSession();
  const { draft, setBody } = useNoteDraft(callKey, section);
  const [caretIndex, setCaretIndex] = useState(Infinity);
  const saveStatus = getSaveStatus(draft, useIsOnline());
  const caretLine = findLineAtIndex(draft.body, caretIndex);
  return (
    <View>
      <SectionHeader title={t('notes.ownNotes')}>
        <ThemedText variant="caption" tone={saveStatus === 'failed' ? 'error' : 'secondaryText'} style={styles.status}>
          {t(`notes.saveStatuses.${saveStatus}`)}
        </ThemedText>
      </SectionHeader>
      {saveStatus === 'failed' && (
        <NoticeBanner
          icon="alert-circle-outline"
          text={t('notes.saveFailed', { reason: formatError(draft.error) })}
          style={styles.notice}
        >
          <Button isCompact variant="text" label={t('common.retry')} onPress={() => void noteDrafts.saveDrafts()} />
        </NoticeBanner>
      )}
      <InputBox
        multiline
        label={t('notes.ownNotes')}
        placeholder={t('notes.placeholder')}
        value={draft.body}
        onChangeText={setBody}
        onBlur={() => void noteDrafts.saveDrafts()}
        onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.start)}
        style={styles.input}
      />
      {caretLine !== undefined && (
        <View role="group" aria-label={t('notes.currentLine')} style={styles.caretLine}>
          <ThemedText variant="caption" tone="secondaryText">
            {t('notes.currentLine')}
          </ThemedText>
          <NoteLine text={caretLine} maxLineCount={1} onMakeTask={onMakeTask} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingEnd: 6 },
  notice: { marginBottom: spacing.small },
  input: { minHeight: 150, maxHeight: 280, lineHeight: 22 },
  caretLine: { paddingTop: spacing.small, paddingHorizontal: spacing.screenEdge },
});
