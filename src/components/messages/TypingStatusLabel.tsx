// ─── TypingStatusLabel ───────────────────────────────────────────────────────
// Shows the names of the typing users. It keeps its height when empty, so the list does not move.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Message, TimelineKey } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTypingUserIds } from '@/hooks/messages/useTypingUserIds';
import { formatFirstName } from '@/utils/formatNames';
import { ThemedText } from '../ui/ThemedText';

interface TypingStatusLabelProps {
  timelineKey: TimelineKey;
  lastMessageAt: number | null;
  messages: Message[] | null;
}

export function TypingStatusLabel({ timelineKey, lastMessageAt, messages }: TypingStatusLabelProps): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const names = useTypingUserIds(timelineKey, lastMessageAt, messages).map((id) =>
    formatFirstName(membersById.get(id)),
  );
  const [name, otherName] = names;
  const textKey = (['messages.typingOne', 'messages.typingTwo'] as const)[names.length - 1] ?? 'messages.typingMany';
  return (
    <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1} style={styles.label}>
      {names.length > 0 && t(textKey, { name, otherName })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: 22, paddingStart: 54 },
});
