// ─── RecoveryCodesCard ───────────────────────────────────────────────────────
// Shows a new set of recovery codes, with copy and save. The server keeps only their hashes.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTypedCode } from '@domain/common/typedCodes';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useConfirmRecoveryCodesSavedMutation } from '@/hooks/auth/useTwoStep';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useAction } from '@/hooks/common/useAction';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { saveTextFile } from '@/services/common/saveTextFile';
import { spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { FormCard } from '../ui/FormCard';
import { GlassCard } from '../ui/GlassCard';
import { SecretText } from './SecretText';

export function RecoveryCodesCard({ recoveryCodes }: { recoveryCodes: string[] }): ReactElement {
  const { t } = useTranslation();
  const email = useCurrentUser()?.email ?? '';
  const formattedCodes = recoveryCodes.map(formatTypedCode);
  const codes = formattedCodes.join('\n');
  const fileSave = useAction(
    // The time distinguishes the file name from that of an earlier set.
    () => saveTextFile(`halyard-recovery-codes-${Date.now()}.txt`, t('security.recovery.fileText', { email, codes })),
    (isSaved) => isSaved && showToast({ text: t('common.saved') }),
  );
  const closeScreen = useDiscardConfirmation(true, {
    title: t('security.recovery.leaveTitle'),
    description: t('security.recovery.leaveWarning'),
    confirmLabel: t('security.recovery.leave'),
  });
  const confirmMutation = useConfirmRecoveryCodesSavedMutation(closeScreen);
  return (
    <FormCard
      form={{
        submitForm: () => confirmMutation.mutate({}),
        isSubmitting: confirmMutation.isPending,
        submissionError: undefined,
      }}
      title={t('security.recovery.saveTitle')}
      description={t('security.recovery.saveDescription')}
      submitLabel={t('security.recovery.done')}
    >
      <GlassCard fill="field" style={styles.codes}>
        {formattedCodes.map((code) => (
          <SecretText key={code} testID="recovery-code" style={styles.code}>
            {code}
          </SecretText>
        ))}
      </GlassCard>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('security.recovery.copy')}
          onPress={() => copyToClipboard(codes)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('common.save')}
          onPress={() => fileSave.mutate()}
          style={styles.action}
        />
      </View>
    </FormCard>
  );
}

const styles = StyleSheet.create({
  codes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.medium, paddingVertical: spacing.large },
  code: { flexGrow: 1, minWidth: '50%' },
  actions: { flexDirection: 'row', gap: spacing.small },
  action: { flex: 1 },
});
