// ─── DecisionList ────────────────────────────────────────────────────────────
// The decisions of one conversation or of the workspace, latest first.

import type { ReactElement } from 'react';
import { getConversationKey } from '@domain/conversations/conversation';
import type { Decision } from '@domain/decisions/decision';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useConversationDecisions, useWorkspaceDecisions } from '@/hooks/tasks/useDecision';
import type { RecordPages } from '@/hooks/tasks/useRecordPages';
import { formatPeriod } from '@/utils/formatDate';
import { groupByTitle, GroupedList } from '../ui/GroupedList';
import { EmptyState } from '../ui/StateViews';
import { DecisionRow } from './DecisionRow';

function DecisionGroups({
  pages,
  showsConversation,
}: {
  pages: RecordPages<Decision>;
  showsConversation: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupedList
      testID="decision-list"
      groups={pages.data && groupByTitle(pages.data, ({ decidedAt }) => formatPeriod(decidedAt))}
      paging={pages}
      renderRow={(decision) => <DecisionRow decision={decision} showsConversation={showsConversation} />}
      emptyState={
        <EmptyState
          icon="ribbon-outline"
          title={t('decisions.emptyTitle')}
          description={t('decisions.emptyDescription')}
        />
      }
    />
  );
}

export function ConversationDecisionList({ conversation }: { conversation: ConversationListItem }): ReactElement {
  return (
    <DecisionGroups pages={useConversationDecisions(getConversationKey(conversation))} showsConversation={false} />
  );
}

export function WorkspaceDecisionList(): ReactElement {
  return <DecisionGroups pages={useWorkspaceDecisions()} showsConversation />;
}
