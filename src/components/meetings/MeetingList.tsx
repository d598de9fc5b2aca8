// ─── MeetingList ─────────────────────────────────────────────────────────────
// A conversation's answered calls, latest first.

import type { ReactElement } from 'react';
import { getConversationKey } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useCallCards } from '@/hooks/meetings/useMeetings';
import { formatPeriod } from '@/utils/formatDate';
import { groupByTitle, GroupedList } from '../ui/GroupedList';
import { EmptyState } from '../ui/StateViews';
import { isMeetingCard, MeetingCard } from './MeetingCard';

export function MeetingList({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const pages = useCallCards(getConversationKey(conversation), isMeetingCard);
  return (
    <GroupedList
      hasSeparateCards
      testID="meeting-list"
      groups={pages.data && groupByTitle(pages.data.filter(isMeetingCard), ({ createdAt }) => formatPeriod(createdAt))}
      paging={pages}
      renderRow={(message) => <MeetingCard message={message} />}
      emptyState={
        <EmptyState
          icon="videocam-outline"
          title={t('meetings.emptyTitle')}
          description={t('meetings.emptyDescription')}
        />
      }
    />
  );
}
