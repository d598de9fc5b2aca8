// ─── NotesActions ────────────────────────────────────────────────────────────
// The buttons that summarize the notes and post them to the conversation. Both save the user's text first.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AI_SUMMARY_CREDIT_COST } from '@domain/billing/plans';
import type { CallKey } from '@domain/calls/call';
import { useTranslation } from '@/context/TranslationContext';
import { useHasPermission } from '@/context/WorkspaceContext';
import { useUsage } from '@/hooks/billing/useBillingRecords';
import { useEntitlements } from '@/hooks/billing/useEntitlements';
import { useOpenPlans } from '@/hooks/billing/useUpgradePrompt';
import { usePostNotesMutation, useSummarizeNotesMutation } from '@/hooks/notes/useNotes';
import { spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';

export function NotesActions({ callKey, isPosted }: { callKey: CallKey; isPosted: boolean }): ReactElement {
  const { t } = useTranslation();
  const { hasAiSummaries } = useEntitlements();
  const aiCredits = useUsage().data?.aiCredits;
  const canSummarize = useHasPermission('spendCredits');
  const openPlans = useOpenPlans();
  const summarizeMutation = useSummarizeNotesMutation(callKey);
  const postMutation = usePostNotesMutation(callKey);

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
