// ─── TypingStatusLabel ───────────────────────────────────────────────────────
// Says who is typing. It keeps its height when empty, so the list does not move.

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Message, TimelineKey } from '@domain/messages/message';
import type { TypingSignal } from '@domain/messages/typingSignal';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { subscribeToTypingSignals } from '@/services/messages/typingSignals';
import { formatFirstName } from '@/utils/formatNames';
import { ThemedText } from '../ui/ThemedText';

interface TypingStatusLabelProps {
  timelineKey: TimelineKey;
  lastMessageAt: number | null;
  messages: Message[] | null;
}

export function TypingStatusLabel({ timelineKey, lastMessageAt, messages }: TypingStatusLabelProps): ReactElement {
  const { t } = useTranslation();
  const { firebase, userId } = useSession();
  const { membersById, blockedUserIds } = useMemberDirectory();
  const [since] = useState(lastMessageAt ?? 0);
  const [signals, setSignals] = useState<TypingSignal[]>([]);
  // The listener waits for the messages, which share its connection.
  const isLoaded = messages !== null;
  useEffect(
    () => (isLoaded ? subscribeToTypingSignals(firebase, timelineKey, since, setSignals) : undefined),
    [firebase, isLoaded, since, timelineKey],
  );

  // A message ends its author's typing, which saves a write.
  const hasSent = ({ id, updatedAt }: TypingSignal): boolean =>
    messages?.some(({ authorId, createdAt }) => authorId === id && createdAt >= updatedAt) ?? false;
  const names = signals
    .filter((signal) => signal.id !== userId && !blockedUserIds.includes(signal.id) && !hasSent(signal))
    .map(({ id }) => formatFirstName(membersById.get(id)));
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
