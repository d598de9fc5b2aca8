// ─── ForwardMessageScreen ───────────────────────────────────────────────────
// Sends a copy of a message to conversations and people, with an optional comment.

import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MessageKey } from '@domain/messages/message';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { ConversationIcon } from '@/components/conversations/ConversationIcon';
import { MessageGate } from '@/components/messages/MessageGate';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FilterInput } from '@/components/ui/FilterInput';
import { InputBox } from '@/components/ui/InputBox';
import { ListRow } from '@/components/ui/ListRow';
import { SearchedRowList } from '@/components/ui/SearchedRowList';
import { EmptyState } from '@/components/ui/StateViews';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { useTranslation } from '@/context/TranslationContext';
import { canPostIn, useConversationList } from '@/context/WorkspaceContext';
import { useConversationTargets, type ConversationTarget } from '@/hooks/conversations/useConversationTargets';
import { useForwarding } from '@/hooks/messages/useForwarding';
import type { ScreenProps } from '@/types/navigation';

function ForwardView({ source }: { source: MessageKey }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const [comment, setComment] = useState('');
  // A forward reorders conversations and can create one, and the rows must not move during a selection.
  const [conversations] = useState(useConversationList().conversations);
  const { targets, ...search } = useConversationTargets(filter, {
    conversations,
    includesPeople: true,
    includesUnjoinedChannels: false,
  });
  const { statuses, forwardToTarget } = useForwarding(source);

  const renderTarget = ({ item: target }: { item: ConversationTarget }): ReactElement => {
    const { id, name, conversation } = target;
    const isSent = statuses[id] === 'sent';
    return (
      <ListRow
        title={name}
        leading={conversation ? <ConversationIcon conversation={conversation} /> : <MemberAvatar userId={id} />}
        trailing={
          <Button
            isCompact
            variant={isSent ? 'secondary' : 'primary'}
            icon={isSent ? 'checkmark' : undefined}
            label={t(isSent ? 'messageActions.sent' : 'messages.send')}
            accessibleLabel={t(isSent ? 'messageActions.sentTo' : 'messageActions.sendTo', { name })}
            isLoading={statuses[id] === 'sending'}
            isDisabled={isSent}
            onPress={() => void forwardToTarget(target, comment)}
          />
        }
      />
    );
  };

  return (
    <DetailScreen title={t('messageActions.forwardTitle')} isScrollable={false}>
      <MessageGate messageKey={source}>
        <InputBox
          multiline
          label={t('messageActions.comment')}
          placeholder={t('messageActions.comment')}
          value={comment}
          onChangeText={setComment}
          style={styles.comment}
        />
        <FilterInput label={t('messageActions.findTarget')} value={filter} onChangeText={setFilter} />
        <SearchedRowList
          search={search}
          data={targets.filter(({ conversation }) => !conversation || canPostIn(conversation, null))}
          renderItem={renderTarget}
          emptyState={
            <EmptyState
              icon="search-outline"
              title={t('messageActions.noTargetsTitle')}
              description={t('messageActions.noTargetsDescription')}
            />
          }
        />
      </MessageGate>
    </DetailScreen>
  );
}

export function ForwardMessageScreen({ route: { params } }: ScreenProps<'ForwardMessage'>): ReactElement {
  return (
    <ConversationGate conversationId={params.conversationId}>
      {() => <ForwardView key={params.messageId} source={params} />}
    </ConversationGate>
  );
}

const styles = StyleSheet.create({
  comment: { maxHeight: 110 },
});
