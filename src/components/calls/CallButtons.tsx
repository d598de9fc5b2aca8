// ─── CallButtons ─────────────────────────────────────────────────────────────
// The voice and video buttons of a conversation's header.

import type { ReactNode } from 'react';
import { CALL_KINDS } from '@domain/calls/callSummaries';
import { getConversationKey } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, type ConversationListItem } from '@/context/WorkspaceContext';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { IconButton } from '../ui/IconButton';

export const CALL_KIND_ICONS = { voice: 'call-outline', video: 'videocam-outline' } as const;

export function CallButtons({ conversation }: { conversation: ConversationListItem }): ReactNode {
  const { t } = useTranslation();
  const joinCall = useJoinCall();
  if (!canPost(conversation) || (conversation.type === 'dm' && conversation.memberCount === 1)) return null;
  const callId = conversation.ongoingCall?.callId ?? null;
  if (callId === null && conversation.isReplyOnly) return null;
  return CALL_KINDS.map((kind) => (
    <IconButton
      key={kind}
      icon={CALL_KIND_ICONS[kind]}
      label={t(`calls.start.${kind}`)}
      onPress={() => joinCall({ ...getConversationKey(conversation), kind, callId, hasPreview: callId !== null })}
    />
  ));
}
