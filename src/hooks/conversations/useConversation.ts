// ─── useConversation ─────────────────────────────────────────────────────────
// Conversations by id. A joined one comes from the list; any other public channel is read on demand.

import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  buildUnjoinedItem,
  canPost,
  useConversationList,
  useConversationListStore,
  useMemberDirectory,
  useWorkspace,
  type ConversationListItem,
} from '@/context/WorkspaceContext';
import { createPublicSummarySource } from '@/services/conversations/conversationSources';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';

interface ConversationLookup {
  conversation: ConversationListItem | undefined;
  /** Whether the server has reported that the user cannot read the conversation. */
  isUnavailable: boolean;
  error?: Error;
}

/** With `isLive`, a channel that is not joined follows its messages too, which costs a read for each. */
export function useConversationLookup(conversationId: string | null, isLive: boolean): ConversationLookup {
  const listStore = useConversationListStore();
  const { currentMember } = useMemberDirectory();
  const listedConversation = useStore(listStore, ({ conversations }) =>
    conversations.find(({ id }) => id === conversationId),
  );
  const isListSynchronized = useStore(
    listStore,
    ({ isSynchronized }) => listedConversation !== undefined || isSynchronized,
  );
  const { data, isSynchronized, error } = useLiveQuery(
    listedConversation || conversationId === null
      ? null
      : createPublicSummarySource({ workspaceId: currentMember.workspaceId, conversationId }, isLive),
  );
  const unjoinedChannel = useMemo(
    () => (data ? buildUnjoinedItem(data, currentMember) : undefined),
    [currentMember, data],
  );
  const conversation = listedConversation ?? unjoinedChannel;
  return { conversation, isUnavailable: !conversation && isListSynchronized && isSynchronized === true, error };
}

/** Undefined while loading and when unreadable. The caller renders again only when this conversation changes. */
export function useConversation(conversationId: string | null | undefined): ConversationListItem | undefined {
  return useConversationLookup(conversationId ?? null, false).conversation;
}

/** Unlike `useConversation`, it does not render the caller again with each message. */
export function useCanPost(conversationId: string): boolean {
  return useStore(useConversationListStore(), ({ conversations }) =>
    conversations.some((conversation) => conversation.id === conversationId && canPost(conversation)),
  );
}

/** The joined conversations, and the readable ones among `referencedIds`. */
export function useReferencedConversations(
  referencedIds: readonly string[],
  isLive = false,
): {
  conversations: ConversationListItem[];
  isLoading: boolean;
} {
  const workspaceId = useWorkspace().id;
  const { currentMember } = useMemberDirectory();
  const joinedConversations = useConversationList().conversations;
  const results = useLiveQueries(
    uniq(referencedIds)
      .filter((referencedId) => !joinedConversations.some(({ id }) => id === referencedId))
      .sort()
      .map((conversationId) => createPublicSummarySource({ workspaceId, conversationId }, isLive)),
  );
  return useMemo(
    () => ({
      conversations: [
        ...joinedConversations,
        ...results.flatMap(({ data }) => (data ? buildUnjoinedItem(data, currentMember) : [])),
      ],
      isLoading: results.some(({ data, error }) => data === undefined && !error),
    }),
    [currentMember, joinedConversations, results],
  );
}
