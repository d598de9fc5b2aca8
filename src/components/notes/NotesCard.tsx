// ─── NotesCard ───────────────────────────────────────────────────────────────
// The content of the message that opens a call's notes.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@domain/messages/message';
import { getRecapContent } from '@domain/notes/meetingNotes';
import { listNoteLines } from '@domain/notes/noteLines';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { ATTACHMENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { useBubbleColors } from '../messages/useBubbleColors';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const CONTENT_ICONS = {
  notes: 'document-text-outline',
  summary: 'sparkles-outline',
  transcript: 'mic-outline',
} as const;

interface NotesCardProps {
  message: Message<'notes' | 'recap'>;
  isOnAccent: boolean;
}

export function NotesCard({ message, isOnAccent }: NotesCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const workspaceId = useWorkspace().id;
  const { textTone, linkTone, inset } = useBubbleColors(isOnAccent);
  const { kind, conversationId, notesCallId: callId, text } = message;
  const lines = listNoteLines(text);
  const content = kind === 'notes' ? kind : getRecapContent(text);
  return (
    <Touchable
      aria-label={t(`notes.openCard.${content}`, { excerpt: text })}
      onPress={() => navigation.navigate('MeetingNotes', { workspaceId, conversationId, callId })}
      style={[styles.card, { backgroundColor: inset }]}
    >
      <View style={styles.titleLine}>
        <Icon name={CONTENT_ICONS[content]} tone={linkTone} />
        <ThemedText variant="bodyStrong" tone={textTone} style={styles.title}>
          {t(`notes.cardTitles.${content}`)}
        </ThemedText>
        <Icon name="chevron-forward" size={16} tone={linkTone} />
      </View>
      {lines.map((line, index) => (
        <ThemedText
          key={index}
          variant="secondary"
          tone={textTone}
          numberOfLines={lines.length > 1 ? 2 : 4}
          style={getParagraphStyle(line)}
        >
          {line}
        </ThemedText>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: ATTACHMENT_WIDTH,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.tiny,
    marginVertical: 2,
    padding: 10,
    borderRadius: radii.small,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
