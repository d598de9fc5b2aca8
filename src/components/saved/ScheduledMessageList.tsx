// ─── ScheduledMessageList ────────────────────────────────────────────────────
// The user's scheduled messages: the returned ones with their reason, then the others by time.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isErrorCode } from '@domain/common/errors';
import type { ScheduledMessage } from '@domain/scheduled/scheduledMessage';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, useMemberDirectory } from '@/context/WorkspaceContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useAction } from '@/hooks/common/useAction';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useScheduledMessages, useScheduleOperations } from '@/hooks/saved/useScheduledMessages';
import { getServerTime } from '@/services/common/serverClock';
import { spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatDateTime } from '@/utils/formatDate';
import { formatConversationTitle, formatStoredText } from '@/utils/formatNames';
import { MessageText } from '../messages/MessageText';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { ErrorText } from '../ui/ErrorText';
import { GlassCard } from '../ui/GlassCard';
import { ThemedText } from '../ui/ThemedText';

function ScheduledMessageCard({ message }: { message: ScheduledMessage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { currentMember, membersById } = useMemberDirectory();
  const { id: messageId, workspaceId, conversationId, parentId, text, attachments, sendAt, failureCode } = message;
  const conversation = useConversation(conversationId);
  const { updateSchedule, cancelSchedule } = useScheduleOperations();
  const sendMutation = useAction(
    () => updateSchedule(message, getServerTime()),
    (isApplied) => isApplied && showToast({ text: t('scheduled.sendingSoon') }),
  );
  const cancelMutation = useAction(async () => {
    const texts = {
      title: t('scheduled.deleteTitle'),
      description: t('scheduled.deleteWarning'),
      confirmLabel: t('common.delete'),
    };
    if (await requestConfirmation({ ...texts, isDestructive: true })) await cancelSchedule(message);
  });
  const title = conversation
    ? formatConversationTitle(conversation, membersById, currentMember.userId)
    : t('scheduled.unknownConversation');
  const isAccessLost = failureCode === 'not-found' || failureCode === 'access-denied';
  const reason = isAccessLost
    ? t('scheduled.accessLost')
    : t(`errors.${isErrorCode(failureCode) ? failureCode : 'internal'}`, { replace: { name: title } });

  return (
    <GlassCard testID="scheduled-message" style={styles.card}>
      <ThemedText variant="secondaryStrong" tone="secondaryText" numberOfLines={2}>
        {joinTexts([title, parentId !== null && t('threads.title'), sendAt !== null && formatDateTime(sendAt)])}
      </ThemedText>
      {sendAt === null && <ErrorText text={t('scheduled.returned', { reason })} />}
      {text !== '' && <MessageText text={text} mentions={message.mentions} isOnAccent={false} />}
      {attachments.length > 0 && (
        <ThemedText variant="secondary" tone="secondaryText" numberOfLines={2}>
          {t('scheduled.files', {
            names: joinTexts(
              attachments.map(({ name }) => name),
              ', ',
            ),
          })}
        </ThemedText>
      )}
      <View style={styles.actions}>
        {conversation && canPost(conversation) && (
          <>
            <Button
              isCompact
              variant="text"
              label={t('messages.edit')}
              onPress={() => navigation.navigate('ScheduledMessageEdit', { workspaceId, conversationId, messageId })}
            />
            <Button
              isCompact
              variant="text"
              label={t('scheduled.sendNow')}
              isLoading={sendMutation.isPending}
              onPress={() => sendMutation.mutate()}
            />
          </>
        )}
        {sendAt === null && text !== '' && (
          <Button
            isCompact
            variant="text"
            label={t('messages.copyText')}
            onPress={() => void copyToClipboard(formatStoredText(text, membersById))}
          />
        )}
        <Button
          isCompact
          variant="text"
          label={t('common.delete')}
          isDisabled={cancelMutation.isPending}
          onPress={() => cancelMutation.mutate()}
        />
      </View>
    </GlassCard>
  );
}

export function ScheduledMessageList(): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useScheduledMessages();
  return (
    <CardList
      items={data}
      error={error}
      emptyState={{
        icon: 'time-outline',
        title: t('scheduled.emptyTitle'),
        description: t('scheduled.emptyDescription'),
      }}
      getKey={({ id }) => id}
      renderCard={(message) => <ScheduledMessageCard key={message.id} message={message} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingHorizontal: spacing.medium, paddingTop: spacing.medium },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.small },
});
