// ─── NoteEditor ──────────────────────────────────────────────────────────────
// The user's own notes, their save status, the line at the caret, and the lines that have a task or a decision.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CallKey } from '@domain/calls/call';
import { listWrittenLines } from '@domain/meetings/meetingLines';
import type { NoteSection } from '@domain/notes/meetingNotes';
import { findLineAtIndex } from '@domain/notes/noteLines';
import { useNoteLinks } from '@/context/NoteLinksContext';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { isConnectionError } from '@/services/common/normalizeError';
import {
  EMPTY_NOTE_VERSION,
  hasUnsavedText,
  resolveDraft,
  type NoteDraft,
  type NoteVersion,
} from '@/services/notes/noteDraftStore';
import { spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { Button } from '../ui/Button';
import { InputBox } from '../ui/InputBox';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SectionHeader } from '../ui/SectionHeader';
import { ThemedText } from '../ui/ThemedText';
import { NoteLine } from './NoteLine';
import { NotesPanel } from './NotesPanel';

interface NoteEditorProps {
  callKey: CallKey;
  section: NoteSection | undefined;
}

/** The user's own section of a call's notes, as the editor shows and changes it. */
function useNoteDraft(
  key: CallKey,
  stored: NoteVersion = EMPTY_NOTE_VERSION,
): { draft: NoteDraft; setBody: (body: string) => void } {
  const { noteDrafts } = useSession();
  const localDraft = useStore(noteDrafts.store, (drafts) => drafts[key.callId]);
  const draft = resolveDraft(key, localDraft, stored);
  return { draft, setBody: (body) => void noteDrafts.editDraft({ ...draft, body }).catch(showErrorToast) };
}

function getSaveStatus(draft: NoteDraft, isOnline: boolean): 'empty' | 'saved' | 'saving' | 'local' | 'failed' {
  if (!hasUnsavedText(draft)) return draft.body === '' ? 'empty' : 'saved';
  if (!isOnline) return 'local';
  if (!draft.error) return 'saving';
  return isConnectionError(draft.error) ? 'local' : 'failed';
}

export function NoteEditor({ callKey, section }: NoteEditorProps): ReactElement {
  const { t } = useTranslation();
  const { noteDrafts } = useSession();
  const { draft, setBody } = useNoteDraft(callKey, section);
  const [caretIndex, setCaretIndex] = useState(Infinity);
  const saveStatus = getSaveStatus(draft, useIsOnline());
  const caretLine = findLineAtIndex(draft.body, caretIndex);
  const { tasks, decisions } = useNoteLinks();
  const storedLines = section ? listWrittenLines(section) : [];
  const caretLineId = storedLines.find(({ text }) => text === caretLine)?.id;
  const linkedLines = storedLines.filter(
    ({ id }) => id !== caretLineId && [...tasks, ...decisions].some(({ sourceLineId }) => sourceLineId === id),
  );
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
          <NoteLine line={{ id: caretLineId, text: caretLine }} maxLineCount={1} />
        </View>
      )}
      {linkedLines.length > 0 && (
        <NotesPanel title={t('notes.linkedLines')}>
          {linkedLines.map((line) => (
            <NoteLine key={line.id} line={line} />
          ))}
        </NotesPanel>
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
