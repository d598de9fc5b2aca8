// ─── DeliveryNotice ──────────────────────────────────────────────────────────
// Below a message with an outbox entry: the upload, the failure, or the deletion that waits for the server.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ERROR_STATUSES } from '@domain/common/errors';
import { useTranslation } from '@/context/TranslationContext';
import { useEntryActions } from '@/hooks/outbox/useEntryActions';
import { getEntryError, isAwaitingUpload, type OutboxEntry } from '@/services/outbox/outboxEntry';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { UploadStatus } from '../media/uploads/UploadStatus';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

export function DeliveryNotice({ entry }: { entry: OutboxEntry }): ReactElement | null {
  const { t } = useTranslation();
  const { retryEntry, discardEntry } = useEntryActions();
  if (isAwaitingUpload(entry)) return <UploadStatus entry={entry} />;
  if (entry.status === 'pending') {
    return entry.kind === 'deletion' ? (
      <ThemedText variant="caption" tone="secondaryText">
        {t('outbox.pending.deletion')}
      </ThemedText>
    ) : null;
  }
  const error = getEntryError(entry);
  // Of the rules' refusals, only a limit has a known reason.
  const reason = error && ERROR_STATUSES[error.code] === 'resource-exhausted' && (
    <ErrorText text={formatError(error)} />
  );
  if (entry.kind === 'edit' || entry.kind === 'deletion') {
    return (
      <View style={styles.rejection}>
        <ErrorText text={t(`outbox.rejected.${entry.kind}`)} />
        {reason}
        <Button isCompact variant="text" label={t('outbox.undoChange')} onPress={() => discardEntry(entry)} />
        <Button isCompact variant="text" label={t('common.retry')} onPress={() => retryEntry(entry)} />
      </View>
    );
  }
  return (
    <>
      {reason}
      <Touchable aria-label={t('messages.notSent')} onPress={() => retryEntry(entry)} style={styles.retry}>
        <ErrorText text={t('messages.notSent')} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  retry: { minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.tiny },
  rejection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.medium,
    maxWidth: '100%',
  },
});
