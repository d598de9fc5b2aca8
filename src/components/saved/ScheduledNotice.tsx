// ─── ScheduledNotice ─────────────────────────────────────────────────────────
// Shows, above a timeline's composer, the user's messages that are scheduled for it.

import { memo, type ReactNode } from 'react';
import type { TimelineKey } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useUnsentEntries } from '@/hooks/outbox/useOutboxEntries';
import { useScheduledMessages } from '@/hooks/saved/useScheduledMessages';
import { isAwaitingSchedule } from '@/services/outbox/outboxEntry';
import { formatDateTime } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';

export const ScheduledNotice = memo(function ScheduledNotice({ timelineKey }: { timelineKey: TimelineKey }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isInTimeline = ({ workspaceId, conversationId, parentId }: TimelineKey): boolean =>
    workspaceId === timelineKey.workspaceId &&
    conversationId === timelineKey.conversationId &&
    parentId === timelineKey.parentId;
  const messages = useScheduledMessages().data?.filter(isInTimeline) ?? [];
  const queuedCount = useUnsentEntries(
    (entry) => entry.kind === 'message' && isAwaitingSchedule(entry) && isInTimeline(entry),
  ).length;
  if (queuedCount > 0)
    return <NoticeBanner icon="cloud-offline-outline" text={t('scheduled.queued', { count: queuedCount })} />;
  const [firstMessage] = messages;
  if (!firstMessage) return null;
  return (
    <NoticeBanner
      icon={firstMessage.sendAt === null ? 'alert-circle-outline' : 'time-outline'}
      text={
        firstMessage.sendAt === null
          ? t('scheduled.returnedNotice')
          : t('scheduled.notice', { count: messages.length, time: formatDateTime(firstMessage.sendAt) })
      }
    >
      <Button
        isCompact
        variant="text"
        label={t('scheduled.show')}
        accessibleLabel={t('scheduled.showLabel')}
        onPress={() => navigation.navigate('ScheduledMessages', { workspaceId: timelineKey.workspaceId })}
      />
    </NoticeBanner>
  );
});
