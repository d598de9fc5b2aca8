// ─── ReportActions ───────────────────────────────────────────────────────────
// The buttons with which an admin inspects and closes an open report.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report, ReportOutcome } from '@domain/moderation/report';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useCallable } from '@/hooks/common/useAction';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';

const OUTCOME_BUTTONS = [
  { outcome: 'resolved', variant: 'primary', labelKey: 'moderation.resolve' },
  { outcome: 'dismissed', variant: 'secondary', labelKey: 'moderation.dismiss' },
  { outcome: 'messageDeleted', variant: 'destructive', labelKey: 'moderation.deleteMessage' },
] as const;

export function ReportActions({ report: { id: reportId, messageLocation } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const openMessage = useOpenMessage();
  const isReadable = useConversation(messageLocation?.conversationId) !== undefined;
  const closeMutation = useCallable('closeReport', () => showToast({ text: t('moderation.reportClosed') }));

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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});
