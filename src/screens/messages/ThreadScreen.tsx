// ─── ThreadScreen ───────────────────────────────────────────────────────────
// A message with its replies and a composer. It opens at the linked reply, else at the first unread one.

import type { ReactElement } from 'react';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { TimelinePane } from '@/components/messages/TimelinePane';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { EmptyState } from '@/components/ui/StateViews';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { useThreadFollowing } from '@/hooks/messages/useThreadFollowing';
import type { RouteParams, ScreenProps } from '@/types/navigation';

interface ThreadViewProps {
  conversation: ConversationListItem;
  params: RouteParams['Thread'];
}

function ThreadView({ conversation, params }: ThreadViewProps): ReactElement {
  const { t } = useTranslation();
  const { workspaceId, conversationId, parentId } = params;
  const threadKey = { workspaceId, conversationId, parentId };
  const conversationTitle = useConversationTitle(conversation);
  const openMessage = useOpenMessage();
  const parent = useLiveMessage(conversationId, parentId).message;
  const { isFollowed, readState, lastReplyAt, isSaving, toggleFollowing } = useThreadFollowing(
    threadKey,
    conversation,
    parent ?? undefined,
  );

  if (parent === null || parent?.parentId) {
    return (
      <DetailScreen title={t('threads.title')} subtitle={conversationTitle}>
        <EmptyState
          icon="chatbubbles-outline"
          title={t('threads.unavailableTitle')}
          description={t('threads.unavailableDescription')}
        />
      </DetailScreen>
    );
  }
  const actions = (
    <>
      <Button
        isCompact
        variant="secondary"
        label={t(isFollowed ? 'threads.unfollow' : 'threads.follow')}
        isLoading={isSaving}
        onPress={toggleFollowing}
      />
      <IconButton
        icon="open-outline"
        label={t('threads.showParent')}
        onPress={() => openMessage({ ...threadKey, parentId: null, messageId: parentId })}
      />
    </>
  );
  return (
    <ScreenFrame>
      <ScreenHeader title={t('threads.title')} subtitle={conversationTitle} actions={actions} />
      <TimelinePane
        conversation={conversation}
        parentId={parentId}
        params={params}
        readState={readState}
        lastMessageAt={lastReplyAt}
        composerPlaceholder={t('threads.composerPlaceholder')}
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
