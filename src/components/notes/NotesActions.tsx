// ─── NotesActions ────────────────────────────────────────────────────────────
// The buttons that summarize the notes and post them to the conversation. Both save the user's text first.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AI_SUMMARY_CREDIT_COST } from '@domain/billing/plans';
import type { CallKey } from '@domain/calls/call';
import { SUMMARY_TIMEOUT_MS } from '@domain/notes/notesCallables';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useHasPermission } from '@/context/WorkspaceContext';
import { useEntitlements } from '@/hooks/billing/useEntitlements';
import { useOpenPlans } from '@/hooks/billing/useUpgradePrompt';
import { useUsage } from '@/hooks/billing/useUsage';
import { useAction, useRequest } from '@/hooks/common/useAction';
import { spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';

export function NotesActions({ callKey, isPosted }: { callKey: CallKey; isPosted: boolean }): ReactElement {
  const { t } = useTranslation();
  const { noteDrafts } = useSession();
  const summarizeNotes = useRequest('summarizeNotes');
  const postNotes = useRequest('postNotes');
  const { hasAiSummaries } = useEntitlements();
  const aiCredits = useUsage().data?.aiCredits;
  const canSummarize = useHasPermission('spendCredits');
  const openPlans = useOpenPlans();
  const summarizeMutation = useAction(async () => {
    await noteDrafts.flushDraft(callKey.callId);
    const { outcome } = await summarizeNotes(callKey, SUMMARY_TIMEOUT_MS);
    showToast({ text: t(`notes.summaryOutcomes.${outcome}`) });
  });
  const postMutation = useAction(async () => {
    await noteDrafts.flushDraft(callKey.callId);
    await postNotes(callKey);
    showToast({ text: t('notes.postedNotice') });
  });

  const requestSummary = (): void => {
    if (!hasAiSummaries) openPlans('aiSummaries', summarizeMutation.mutate);
    else if (aiCredits !== undefined && aiCredits < AI_SUMMARY_CREDIT_COST)
      openPlans('aiCredits', summarizeMutation.mutate);
    else summarizeMutation.mutate();
  };
  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        {canSummarize && (
          <Button
            variant="secondary"
            icon="sparkles-outline"
            label={t('notes.summarize')}
            isLoading={summarizeMutation.isPending}
            onPress={requestSummary}
            style={styles.button}
          />
        )}
        <Button
          variant={isPosted ? 'secondary' : 'primary'}
          icon={isPosted ? 'checkmark' : 'paper-plane-outline'}
          label={t(isPosted ? 'notes.posted' : 'notes.post')}
          isDisabled={isPosted}
          isLoading={postMutation.isPending}
          onPress={postMutation.mutate}
          style={styles.button}
        />
      </View>
      {canSummarize && (
        <ThemedText variant="caption" tone="secondaryText" style={styles.hint}>
          {t(hasAiSummaries ? 'notes.summaryCost' : 'notes.summaryNeedsPlus', {
            cost: AI_SUMMARY_CREDIT_COST,
            balance: aiCredits ?? '…',
          })}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.tiny },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1 },
  hint: { paddingHorizontal: 6 },
});
