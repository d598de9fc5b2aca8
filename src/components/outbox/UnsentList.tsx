// ─── UnsentList ──────────────────────────────────────────────────────────────
// Home's list of the outbox. It also reaches the entries of a conversation that is archived or no longer readable.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useOpenConversation } from '@/hooks/conversations/useOpenConversation';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useEntryActions } from '@/hooks/outbox/useEntryActions';
import { getEntryError, type UnsentEntry } from '@/services/outbox/outboxEntry';
import { spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatDateTime, formatListTime } from '@/utils/formatDate';
import { formatError } from '@/utils/formatError';
import { formatConversationTitle, formatStoredText } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { ErrorText } from '../ui/ErrorText';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';

function UnsentCard({ entry }: { entry: UnsentEntry }): ReactElement {
  const { t } = useTranslation();
  const { membersById, currentMember } = useMemberDirectory();
  const { retryEntry, discardEntry } = useEntryActions();
  const openConversation = useOpenConversation();
  const openThread = useOpenThread();
  const { workspaceId } = entry;
  const { conversationId } = entry.kind === 'savedMessage' ? entry.saved : entry;
  const parentId = 'parentId' in entry ? entry.parentId : null;
  const conversation = useConversation(conversationId);
  const text = formatStoredText(
    'content' in entry ? entry.content.text : (entry.kind === 'write' && entry.text) || '',
    membersById,
  );
  const conversationTitle = conversation
    ? formatConversationTitle(conversation, membersById, currentMember.userId)
    : conversationId !== undefined && t('outbox.unknownConversation');
  const subjectTitle = entry.kind === 'write' && entry.subject !== null && t(`outbox.subjects.${entry.subject}`);
  // The text of a vote or a task's status only names its target.
  const hasOwnText = text !== '' && !(entry.kind === 'write' && (entry.subject === 'vote' || entry.subject === 'task'));
  const attachments = entry.kind === 'message' ? entry.content.attachments : [];
  const remindAt = entry.kind === 'savedMessage' && !entry.isRemoved ? entry.saved.remindAt : null;

  const formatReason = (): string => {
    if (conversationId !== undefined && !conversation) return t('outbox.noAccess');
    if (conversation && conversation.archivedAt !== null) return t('outbox.archived');
    return entry.error ? formatError(getEntryError(entry)) : t('outbox.stillTrying');
  };
  const renderAction = (label: string, onPress: () => unknown): ReactElement => (
    <Button isCompact variant="text" label={label} onPress={() => void onPress()} />
  );

  return (
    <GlassCard testID="unsent-card" style={styles.card}>
      <View style={styles.row}>
        <ThemedText variant="bodyStrong" numberOfLines={1} style={styles.rowText}>
          {joinTexts([subjectTitle, conversationTitle])}
        </ThemedText>
        <ThemedText variant="caption" tone="secondaryText">
          {formatListTime(entry.queuedAt)}
        </ThemedText>
      </View>
      {text !== '' && <ThemedText numberOfLines={6}>{text}</ThemedText>}
      {attachments.map(({ id, kind, name }) => (
        <View key={id} style={styles.row}>
          <Icon name={kind === 'voice' ? 'mic-outline' : 'attach'} size={18} tone="secondaryText" />
          <ThemedText numberOfLines={1} style={styles.rowText}>
            {kind === 'voice' ? t('voice.message') : name}
          </ThemedText>
        </View>
      ))}
      {remindAt !== null && <ThemedText>{t('outbox.reminder', { time: formatDateTime(remindAt) })}</ThemedText>}
      {entry.status === 'pending' ? (
        <ThemedText variant="secondary" tone="secondaryText">
          {t(`outbox.pending.${entry.kind}`)}
        </ThemedText>
      ) : (
        <ErrorText text={`${t(`outbox.rejected.${entry.kind}`)} ${formatReason()}`} />
      )}
      <View style={styles.actions}>
        {conversation &&
          renderAction(t('outbox.open'), () =>
            parentId === null
              ? openConversation(conversation)
              : openThread({ workspaceId, conversationId: conversation.id, parentId }),
          )}
        {hasOwnText && renderAction(t('messages.copyText'), () => copyToClipboard(text))}
        {(entry.kind === 'message' || entry.status === 'rejected') &&
          renderAction(t('common.discard'), () => discardEntry(entry))}
        {entry.status !== 'pending' && renderAction(t('media.retry'), () => retryEntry(entry))}
      </View>
    </GlassCard>
  );
}

export function UnsentList({ entries }: { entries: UnsentEntry[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <CardList
      items={entries}
      error={undefined}
      emptyState={{
        icon: 'checkmark-done-outline',
        title: t('outbox.emptyTitle'),
        description: t('outbox.emptyDescription'),
      }}
      getKey={({ id }) => id}
      renderCard={(entry) => <UnsentCard entry={entry} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingHorizontal: spacing.medium, paddingTop: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  rowText: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.small,
    minHeight: spacing.small,
  },
});
