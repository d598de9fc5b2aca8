// ─── ThreadScreen ───────────────────────────────────────────────────────────
// A message's replies, with a composer.

import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { TimelinePane } from '@/components/messages/TimelinePane';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useTimelineTarget } from '@/hooks/messages/useTimelineTarget';
import type { RouteParams, ScreenProps } from '@/types/navigation';

interface ThreadViewProps {
  conversation: ConversationListItem;
  params: RouteParams['Thread'];
}

function ThreadView({ conversation, params }: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenHeader title={t('threads.title')} subtitle={useConversationTitle(conversation)} />
      <TimelinePane
        conversation={conversation}
        parentId={params.parentId}
        target={useTimelineTarget(params, null)}
        dividerPosition={null}
        composerPlaceholder={t('threads.composerPlaceholder')}
        onViewPosition={noop}
      />
    </ScreenFrame>
  );
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>): ReactElement {
  return (
    <ConversationGate conversationId={params.conversationId}>
      {(conversation) => <ThreadView key={params.parentId} conversation={conversation} params={params} />}
    </ConversationGate>
  );
}
