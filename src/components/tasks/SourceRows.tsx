// ─── SourceRows ──────────────────────────────────────────────────────────────
// The links to a task's or a decision's source and discussion. They name no conversation that the user cannot read.

import type { ReactElement } from 'react';
import type { SourcedRecord } from '@domain/tasks/recordSource';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useExcerptFormatter } from '@/hooks/messages/usePreviewFormatter';
import { usePlainText } from '@/hooks/messages/useTextParser';
import { useRecordSource } from '@/hooks/tasks/useRecordSource';
import { joinTexts } from '@/utils/bidiText';
import { formatDateTime } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { NoticeBanner } from '../ui/NoticeBanner';

export function SourceRows({ record }: { record: SourcedRecord & { isSourceDeleted?: boolean } }): ReactElement | null {
  const { t } = useTranslation();
  const source = useRecordSource(record);
  if (!source) return null;
  if (source === 'unreadable') return <NoticeBanner icon="lock-closed-outline" text={t('tasks.privateSource')} />;
  const { conversationName: name, call, replyCount, openSource, openDiscussion } = source;
  const renderSource = (): ReactElement => {
    if (record.sourceMessageId !== null)
      return <MessageSourceRow record={record} conversationName={name} onPress={openSource} />;
    if (record.sourceCallId === null)
      return (
        <ListRow
          icon="chatbubble-outline"
          title={name}
          aria-label={t('tasks.sourceConversation', { name })}
          onPress={openSource}
        />
      );
    const title = call?.title || t('meetings.meeting');
    return (
      <ListRow
        icon="document-text-outline"
        title={title}
        description={joinTexts([name, call && formatDateTime(call.startedAt)])}
        aria-label={t('meetings.openLabel', { name: title })}
        onPress={openSource}
      />
    );
  };
  return (
    <>
      {record.isSourceDeleted && <NoticeBanner icon="trash-outline" text={t('decisions.sourceDeleted')} />}
      <RowGroupCard>
        {!record.isSourceDeleted && renderSource()}
        {openDiscussion && (replyCount > 0 || !record.isSourceDeleted) && (
          <ListRow
            icon="chatbubbles-outline"
            title={t('tasks.discussion')}
            description={replyCount > 0 ? t('threads.replyCount', { count: replyCount }) : t('threads.noReplies')}
            onPress={openDiscussion}
          />
        )}
      </RowGroupCard>
    </>
  );
}

interface MessageSourceRowProps {
  record: SourcedRecord;
  conversationName: string;
  onPress: () => void;
}

function MessageSourceRow({ record, conversationName: name, onPress }: MessageSourceRowProps): ReactElement {
  const { t } = useTranslation();
  const { membersById, blockedUserIds } = useMemberDirectory();
  const { message } = useLiveMessage(record.sourceConversationId ?? '', record.sourceMessageId);
  const plainText = usePlainText(message?.text ?? '');
  const formatExcerpt = useExcerptFormatter();
  return (
    <ListRow
      icon="chatbubble-outline"
      title={
        message ? t('tasks.sourceTitle', { author: formatMemberName(membersById.get(message.authorId)), name }) : name
      }
      description={
        message && !blockedUserIds.includes(message.authorId) ? formatExcerpt(message, plainText) : undefined
      }
      aria-label={t('tasks.sourceLabel', { name })}
      onPress={onPress}
    />
  );
}
