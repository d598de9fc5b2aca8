// ─── NewReportScreen ─────────────────────────────────────────────────────────
// Reports a message or a person to the workspace's admins, and then offers to block the person.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { QuoteCard } from '@/components/messages/QuoteCard';
import { ReportForm } from '@/components/moderation/ReportForm';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { EmptyState } from '@/components/ui/StateViews';
import { useSession } from '@/context/ServicesContext';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useBlockControl } from '@/hooks/moderation/useMemberBlocks';
import { useHasOtherAdmin } from '@/hooks/people/useMemberSearch';
import type { RouteParams, ScreenProps } from '@/types/navigation';

function NewReportView({
  userId,
  conversationId = GENERAL_CHANNEL_ID,
  messageId,
  onClose,
}: RouteParams['NewReport'] & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);
  const { name, isBlocked, toggleBlock } = useBlockControl(userId);
  const { message } = useLiveMessage(conversationId, messageId ?? null);
  // The report of a message that is deleted meanwhile becomes a report of its author.
  const isDeleted = messageId !== undefined && message !== undefined && message?.deletedAt !== null;
  const hasMessage = messageId !== undefined && !isDeleted;
  const hasReviewer = useHasOtherAdmin(userId) !== false;

  return (
    <DetailScreen title={hasMessage ? t('moderation.reportMessage') : t('moderation.reportName', { name })}>
      {isSent ? (
        <EmptyState
          icon="checkmark"
          title={t('moderation.sentTitle')}
          description={hasReviewer ? t('moderation.sentDescription') : t('moderation.noReviewer', { name })}
        >
          <Button label={t('moderation.done')} onPress={onClose} style={styles.button} />
          {!isBlocked && (
            <Button
              variant="secondary"
              icon="ban-outline"
              label={t('moderation.blockName', { name })}
              onPress={toggleBlock}
              style={styles.button}
            />
          )}
        </EmptyState>
      ) : (
        <>
          {hasMessage && <QuoteCard conversationId={conversationId} quotedId={messageId} />}
          {isDeleted && <NoticeBanner icon="trash-outline" text={t('moderation.deletedTarget', { name })} />}
          {!hasReviewer && (
            <NoticeBanner icon="information-circle-outline" text={t('moderation.noReviewer', { name })} />
          )}
          <ReportForm target={hasMessage ? { conversationId, messageId } : { userId }} onSent={() => setIsSent(true)} />
        </>
      )}
    </DetailScreen>
  );
}

export function NewReportScreen({ navigation, route: { params } }: ScreenProps<'NewReport'>): ReactElement {
  const { t } = useTranslation();
  if (useSession().userId === params.userId) {
    return (
      <DetailScreen title={t('moderation.report')}>
        <EmptyState icon="flag-outline" title={t('moderation.selfReport')} />
      </DetailScreen>
    );
  }
  return <NewReportView key={params.messageId ?? params.userId} {...params} onClose={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
});
