// ─── ConversationIcon ────────────────────────────────────────────────────────
// The tile or avatar that stands for a conversation.

import type { ReactElement } from 'react';
import { getDirectPeerId, type Conversation } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import { PresenceAvatar } from '../people/PresenceAvatar';
import { IconTile } from '../ui/IconTile';

export function ConversationIcon({ conversation }: { conversation: Conversation }): ReactElement {
  const { userId } = useSession();
  if (conversation.archivedAt !== null) return <IconTile icon="archive-outline" />;
  if (conversation.isPublic) return <IconTile character="#" />;
  if (conversation.type === 'channel') return <IconTile icon="lock-closed-outline" />;
  const peerId = getDirectPeerId(conversation, userId);
  return peerId === null ? <IconTile icon="people-outline" /> : <PresenceAvatar userId={peerId} />;
}
