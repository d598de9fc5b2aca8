// ─── ConversationScreen ──────────────────────────────────────────────────────
// A channel or DM. It opens at the linked message, else at the first unread one, else at the newest.

import type { ReactElement } from 'react';
import { OngoingCallBanner } from '@/components/calls/OngoingCallBanner';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { ConversationHeader } from '@/components/conversations/ConversationHeader';
import { ConversationTabs, type ConversationTab } from '@/components/conversations/ConversationTabs';
import { FilteredFileList } from '@/components/media/ConversationFileList';
import { MeetingList } from '@/components/meetings/MeetingList';
import { TimelinePane } from '@/components/messages/TimelinePane';
import { ConversationDecisionList } from '@/components/tasks/DecisionList';
import { ConversationTaskList } from '@/components/tasks/TaskList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useTranslation } from '@/context/TranslationContext';
import { getReadPosition, type ConversationListItem } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useStoredReadPosition } from '@/hooks/conversations/useReadTracker';
import type { RouteParams, ScreenProps } from '@/types/navigation';

/** The tabs after Messages. */
const CONVERSATION_TABS: ConversationTab[] = [
  { name: 'decisions', labelKey: 'decisions.title', Content: ConversationDecisionList },
  { name: 'tasks', labelKey: 'common.tabs.Tasks', Content: ConversationTaskList },
  { name: 'meetings', labelKey: 'meetings.title', Content: MeetingList },
  { name: 'files', labelKey: 'attachments.files', Content: FilteredFileList },
];

interface ConversationViewProps {
  conversation: ConversationListItem;
  params: RouteParams['Conversation'];
}

function ConversationView({ conversation, params }: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const name = useConversationTitle(conversation);
  const { readPosition, isSynchronized } = useStoredReadPosition(conversation);
  return (
    <ScreenFrame>
      <ConversationHeader conversation={conversation} />
      <ConversationTabs
        conversation={conversation}
        tabs={CONVERSATION_TABS}
        selectedName={params.tab}
        banner={<OngoingCallBanner conversation={conversation} />}
        // Returning to Messages must not jump to a linked message again.
        onSelect={(tab) => navigation.setParams({ tab, messageId: undefined })}
      >
        <TimelinePane
          conversation={conversation}
          parentId={null}
          params={params}
          readState={{ readPosition: getReadPosition({ ...conversation, readPosition }), isSynchronized }}
          lastMessageAt={conversation.lastMessageAt}
          composerPlaceholder={t('messages.composerPlaceholder', { name })}
        />
      </ConversationTabs>
    </ScreenFrame>
  );
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>): ReactElement {
  return (
    <ConversationGate conversationId={params.conversationId}>
      {(conversation) => <ConversationView key={conversation.id} conversation={conversation} params={params} />}
    </ConversationGate>
  );
}
