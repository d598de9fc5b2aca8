// ─── useRecordSource ─────────────────────────────────────────────────────────
// The readable details of a task's or a decision's source, and the functions that open it.

import type { Call } from '@domain/calls/call';
import { getConversationKey } from '@domain/conversations/conversation';
import { getDiscussionKey, getSourceCallKey, getSourceLocation, type SourcedRecord } from '@domain/tasks/recordSource';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { createThreadSource } from '@/services/messages/threadSources';
import { formatConversationTitle } from '@/utils/formatNames';
import { useCall } from '../calls/useCall';
import { useLiveQuery } from '../common/useLiveQuery';
import { useRootNavigation } from '../common/useRootNavigation';
import { useConversationLookup } from '../conversations/useConversation';
import { useOpenMessage } from '../messages/useOpenMessage';
import { useOpenThread } from '../messages/useOpenThread';

interface ReadableSource {
  conversationName: string;
  /** Undefined without a call, and while it loads. */
  call: Call | undefined;
  replyCount: number;
  openSource: () => void;
  /** Null without a message, and until a call has created its card. */
  openDiscussion: (() => void) | null;
}

/** `unreadable` if the user is outside the conversation. Null without a source, and while it loads. */
export function useRecordSource(record: SourcedRecord): ReadableSource | 'unreadable' | null {
  const navigation = useRootNavigation();
  const openMessage = useOpenMessage();
  const openThread = useOpenThread();
  const { currentMember, membersById } = useMemberDirectory();
  const { conversation, isUnavailable } = useConversationLookup(record.sourceConversationId, false);
  const callKey = conversation ? getSourceCallKey(record) : null;
  const threadKey = conversation ? getDiscussionKey(record) : null;
  const call = useCall(callKey).data ?? undefined;
  const replyCount = useLiveQuery(threadKey && createThreadSource(threadKey)).data?.replyCount ?? 0;
  if (!conversation) return record.sourceConversationId !== null && isUnavailable ? 'unreadable' : null;

  const location = getSourceLocation(record);
  const openSource = (): void => {
    if (location) openMessage(location);
    else if (callKey)
      navigation.navigate('MeetingNotes', { ...callKey, lineId: record.sourceLineId ?? undefined }, { pop: true });
    else navigation.navigate('Conversation', getConversationKey(conversation), { pop: true });
  };
  return {
    conversationName: formatConversationTitle(conversation, membersById, currentMember.userId),
    call,
    replyCount,
    openSource,
    openDiscussion: threadKey && (location ?? call?.endedAt) ? () => openThread(threadKey) : null,
  };
}
