// ─── ReportCard ──────────────────────────────────────────────────────────────
// One report for an admin: its subject, reporter and reason, and its actions or outcome.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Report, ReportOutcome } from '@domain/moderation/report';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { useCloseReportMutation } from '@/hooks/moderation/useReports';
import { radii, spacing } from '@/theme/tokens';
import { getParagraphStyle, joinTexts } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { formatMemberName, formatStoredText } from '@/utils/formatNames';
import { ProfileAvatarButton } from '../people/ProfileAvatarButton';
import { Button } from '../ui/Button';
import { GlassCard } from '../ui/GlassCard';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';

const OUTCOME_BUTTONS = [
  { outcome: 'resolved', variant: 'primary', labelKey: 'moderation.resolve' },
  { outcome: 'dismissed', variant: 'secondary', labelKey: 'moderation.dismiss' },
  { outcome: 'messageDeleted', variant: 'destructive', labelKey: 'moderation.deleteMessage' },
] as const;

/** The buttons with which an admin inspects and closes an open report. */
function ReportActions({ report: { id: reportId, messageLocation } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const openMessage = useOpenMessage();
  const isReadable = useConversation(messageLocation?.conversationId) !== undefined;
  const closeMutation = useCloseReportMutation(() => showToast({ text: t('moderation.reportClosed') }));

  const closeReport = async (outcome: ReportOutcome): Promise<void> => {
    const isConfirmed =
      outcome !== 'messageDeleted' ||
      (await requestConfirmation({
        title: t('messages.deleteTitle'),
        description: t('messages.deleteWarning'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) closeMutation.mutate({ workspaceId, reportId, outcome });
  };

  return (
    <View style={styles.buttons}>
      {OUTCOME_BUTTONS.filter(({ outcome }) => outcome !== 'messageDeleted' || messageLocation !== null).map(
        ({ outcome, variant, labelKey }) => (
          <Button
            key={outcome}
            isCompact
            variant={variant}
            label={t(labelKey)}
            isDisabled={closeMutation.isPending}
            isLoading={closeMutation.isPending && closeMutation.variables.outcome === outcome}
            onPress={() => void closeReport(outcome)}
          />
        ),
      )}
      {messageLocation && isReadable && (
        <Button
          isCompact
          variant="text"
          label={t('moderation.viewMessage')}
          onPress={() => openMessage(messageLocation)}
        />
      )}
    </View>
  );
}

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const { reportedUserId, messageCopy, details, outcome, closedById, closedAt } = report;
  const name = formatMemberName(membersById.get(reportedUserId));
  const copiedText = formatStoredText(messageCopy?.text ?? '', membersById);
  const formatAttribution = (userId: string, time: number): { name: string; time: string } => ({
    name: formatMemberName(membersById.get(userId)),
    time: formatListTime(time),
  });
  return (
    <GlassCard testID="report-card" style={styles.card}>
      <View style={styles.header}>
        <ProfileAvatarButton userId={reportedUserId} size={44} />
        <View style={rowStyles.texts}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {report.messageLocation ? t('moderation.reportedMessage', { name }) : name}
          </ThemedText>
          <ThemedText variant="secondaryStrong" tone="error">
            {t(`moderation.reasons.${report.reason}`)}
          </ThemedText>
        </View>
      </View>
      {/* The copy is shown as it was typed, so that a reported link shows its address and cannot be opened by accident. */}
      {messageCopy && (
        <GlassCard fill="field" style={styles.copy}>
          {copiedText !== '' && (
            <ThemedText selectable style={getParagraphStyle(copiedText)}>
              {copiedText}
            </ThemedText>
          )}
          {messageCopy.fileNames.length > 0 && (
            <ThemedText variant="secondary" tone="secondaryText">
              {t('moderation.fileNames', { names: joinTexts(messageCopy.fileNames, ', ') })}
            </ThemedText>
          )}
        </GlassCard>
      )}
      {report.messageLocation && !messageCopy && outcome === null && (
        <ThemedText tone="secondaryText">{t('retention.expiredReportCopy')}</ThemedText>
      )}
      <ThemedText variant="secondary" tone="secondaryText">
        {t('moderation.reportedBy', formatAttribution(report.reporterId, report.createdAt))}
      </ThemedText>
      {details !== '' && (
        <ThemedText selectable style={getParagraphStyle(details)}>
          {details}
        </ThemedText>
      )}
      {outcome !== null && closedById !== null && closedAt !== null ? (
        <ThemedText variant="secondaryStrong">
          {t(`moderation.outcomes.${outcome}`, formatAttribution(closedById, closedAt))}
        </ThemedText>
      ) : (
        <ReportActions key={report.id} report={report} />
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, padding: spacing.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  copy: { gap: spacing.tiny, padding: spacing.medium, borderRadius: radii.medium },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});
