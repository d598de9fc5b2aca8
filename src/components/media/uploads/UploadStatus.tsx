// ─── UploadStatus ────────────────────────────────────────────────────────────
// Below a message whose files are not uploaded yet: the progress with cancel, or the failure with retry.

import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { DomainError } from '@domain/common/errors';
import { formatFileSize } from '@domain/media/formatMedia';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useOpenPlans } from '@/hooks/billing/useUpgradePrompt';
import { useEntryActions } from '@/hooks/outbox/useEntryActions';
import { pickDocuments } from '@/services/media/uploads/filePickers';
import { getEntryError, type MessageEntry } from '@/services/outbox/outboxEntry';
import { radii, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { GlassCard } from '../../ui/GlassCard';
import { IconButton } from '../../ui/IconButton';
import { MeterBar } from '../../ui/MeterBar';
import { ThemedText } from '../../ui/ThemedText';

interface UploadFailureProps {
  messageId: string;
  error: DomainError;
  onDiscard: () => void;
}

function UploadFailure({ messageId, error, onDiscard }: UploadFailureProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const openPlans = useOpenPlans();
  const isFileMissing = error.code === 'file-unavailable';
  const retryUpload = async (): Promise<void> =>
    outbox.retryEntry(messageId, isFileMissing ? await pickDocuments() : []);
  return (
    <GlassCard fill="field" style={[styles.card, styles.failure]}>
      <ErrorText text={t('media.notSent', { reason: formatError(error) })} />
      <View style={styles.actions}>
        <Button isCompact variant="text" label={t('messages.discard')} onPress={onDiscard} />
        <Button
          isCompact
          variant="text"
          label={t(isFileMissing ? 'media.chooseAgain' : 'media.retry')}
          onPress={() => void retryUpload().catch(showErrorToast)}
        />
        {error.code === 'storage-quota-exceeded' && (
          <Button
            isCompact
            variant="text"
            label={t('billing.upgrade')}
            onPress={() => openPlans('storage', () => void outbox.retryUploadsOverQuota().catch(showErrorToast))}
          />
        )}
      </View>
    </GlassCard>
  );
}

export function UploadStatus({ entry }: { entry: MessageEntry }): ReactElement {
  const { t } = useTranslation();
  const percentage = useStore(useSession().outbox.store, ({ percentages }) => percentages[entry.id]);
  const { discardEntry } = useEntryActions();
  const cancelUpload = (): void => discardEntry(entry);
  const error = getEntryError(entry);
  if (error) return <UploadFailure messageId={entry.id} error={error} onDiscard={cancelUpload} />;

  const size = formatFileSize(sumBy(entry.content.attachments, ({ sizeBytes }) => sizeBytes));
  return (
    <GlassCard fill="field" style={[styles.card, styles.progress]}>
      <View style={styles.meter}>
        <ThemedText variant="secondary">
          {percentage === undefined ? t('media.waiting') : t('media.uploading', { percentage, size })}
        </ThemedText>
        <MeterBar label={t('media.progress')} fraction={(percentage ?? 0) / 100} />
      </View>
      <IconButton variant="plain" icon="close" label={t('media.cancelUpload')} onPress={cancelUpload} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%', marginTop: spacing.tiny, paddingStart: spacing.medium, borderRadius: radii.medium },
  progress: { width: 260, flexDirection: 'row', alignItems: 'center' },
  meter: { flex: 1, gap: spacing.tiny, paddingVertical: 6 },
  failure: { width: 320, paddingTop: spacing.small, paddingEnd: spacing.small },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.medium },
});
