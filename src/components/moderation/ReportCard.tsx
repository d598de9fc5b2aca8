// ─── ReportCard ──────────────────────────────────────────────────────────────
// One report for an admin: its subject, reporter and reason, and its actions or outcome.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '@domain/moderation/report';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { radii, spacing } from '@/theme/tokens';
import { getParagraphStyle, joinTexts } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { formatMemberName, formatStoredText } from '@/utils/formatNames';
import { ProfileAvatarButton } from '../people/ProfileAvatarButton';
import { GlassCard } from '../ui/GlassCard';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { ReportActions } from './ReportActions';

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
});
