// ─── ConversationIcon ────────────────────────────────────────────────────────
// The tile or avatar that stands for a conversation.

import type { ReactElement } from 'react';
import type { Conversation } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import { IconTile } from '../ui/IconTile';
import { MemberAvatar } from '../workspaces/MemberAvatar';

export function ConversationIcon({ conversation }: { conversation: Conversation }): ReactElement {
  const { userId } = useSession();
  if (conversation.archivedAt !== null) return <IconTile icon="archive-outline" />;
  if (conversation.isPublic) return <IconTile character="#" />;
  if (conversation.type === 'channel') return <IconTile icon="lock-closed-outline" />;
  if (conversation.memberIds.length > 2) return <IconTile icon="people-outline" />;
  return <MemberAvatar userId={conversation.memberIds.find((memberId) => memberId !== userId) ?? userId} />;
}
