// ─── pinnedIdsSource ─────────────────────────────────────────────────────────
// The ids of a conversation's pinned messages, latest pin first. Their text stays in the replica, which applies
// deletions.

import type { ConversationKey } from '@domain/conversations/conversation';
import { getMessagesPath } from '@domain/messages/message';
import { orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export function createPinnedIdsSource(key: ConversationKey): LiveSource<string[]> {
  return {
    key: [key.workspaceId, 'pinnedIds', key.conversationId],
    isPersistent: true,
    subscribe: (firebase, { onData, onError }) =>
      subscribeToQuery(
        query(
          getCollection(firebase, getMessagesPath(key)),
          where('deletedAt', '==', null),
          orderBy('pinnedAt', 'desc'),
        ),
        { onData: (messages) => onData(messages.map(({ id }) => id)), onError },
      ),
  };
}
