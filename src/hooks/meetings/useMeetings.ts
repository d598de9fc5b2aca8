// ─── useMeetings ─────────────────────────────────────────────────────────────
// A conversation's meetings, and the requests that name and review one.

import type { ConversationKey } from '@domain/conversations/conversation';
import type { Message } from '@domain/messages/message';
import { createCallCardsSource } from '@/services/calls/callSource';
import { useRequest, type RequestFunction } from '../common/useAction';
import { usePagedLiveQuery, type PagedLiveResult } from '../common/useLiveQuery';

const INITIAL_CARD_LIMIT = 20;

export function useCallCards(key: ConversationKey, isListed: (card: Message) => boolean): PagedLiveResult<Message> {
  return usePagedLiveQuery((cardLimit) => createCallCardsSource(key, cardLimit), INITIAL_CARD_LIMIT, isListed);
}

export function useSetMeetingTitle(): RequestFunction<'setMeetingTitle'> {
  return useRequest('setMeetingTitle');
}

export function useReviewMeeting(): RequestFunction<'reviewMeeting'> {
  return useRequest('reviewMeeting');
}
