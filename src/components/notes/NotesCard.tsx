// ─── NotesCard ───────────────────────────────────────────────────────────────
// The content of the message that opens a call's notes.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@domain/messages/message';
import { listNoteLines } from '@domain/notes/noteLines';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { ATTACHMENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { useBubbleColors } from '../messages/useBubbleColors';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

interface NotesCardProps {
  message: Message;
  callId: string;
  isOnAccent: boolean;
}

export function NotesCard({ message: { conversationId, text }, callId, isOnAccent }: NotesCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const workspaceId = useWorkspace().id;
  const { textTone, linkTone, inset } = useBubbleColors(isOnAccent);
  const lines = listNoteLines(text);
  return (
    <Touchable
      aria-label={t('notes.openCard', { excerpt: text })}
      onPress={() => navigation.navigate('MeetingNotes', { workspaceId, conversationId, callId })}
      style={[styles.card, { backgroundColor: inset }]}
    >
      <View style={styles.titleLine}>
        <Icon name="document-text-outline" tone={linkTone} />
        <ThemedText variant="bodyStrong" tone={textTone} style={styles.title}>
          {t('notes.title')}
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
