// ─── useTypingUserIds ────────────────────────────────────────────────────────
// The other users who are typing in a timeline, without blocked users.

import { useEffect, useState } from 'react';
import type { Message, TimelineKey } from '@domain/messages/message';
import type { TypingSignal } from '@domain/messages/typingSignal';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { subscribeToTypingSignals } from '@/services/messages/typingSignals';

export function useTypingUserIds(
  timelineKey: TimelineKey,
  lastMessageAt: number | null,
  messages: Message[] | null,
): string[] {
  const { firebase, userId } = useSession();
  const { blockedUserIds } = useMemberDirectory();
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
  return signals
    .filter((signal) => signal.id !== userId && !blockedUserIds.includes(signal.id) && !hasSent(signal))
    .map(({ id }) => id);
}
