// ─── TextReader ──────────────────────────────────────────────────────────────
// The start of a text or log file, as selectable plain text.

import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { MessageAttachment } from '@domain/media/attachment';
import { formatFileSize } from '@domain/media/formatMedia';
import { useTranslation } from '@/context/TranslationContext';
import { useFileText } from '@/hooks/media/useAttachmentContent';
import { MONOSPACE_FONT_FAMILY } from '@/theme/fonts';
import { spacing } from '@/theme/tokens';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { EmptyState, ErrorState, Spinner } from '../../ui/StateViews';
import { ThemedText } from '../../ui/ThemedText';

const MAX_TEXT_SIZE_BYTES = 500e3;
/** One row of the list: whole lines where possible, and short enough for a phone to lay out in one frame. */
const BLOCK_PATTERN = /[^]{1,4000}(?:\n|$)|[^]{1,4000}/gu;

export function TextReader({ attachment }: { attachment: MessageAttachment }): ReactElement {
  const { t } = useTranslation();
  const { data: text, error, isFetching, refetch } = useFileText(attachment.id, MAX_TEXT_SIZE_BYTES, true);
  const blocks = useMemo(() => text?.match(BLOCK_PATTERN) ?? [], [text]);
  if (text === undefined) return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />;
  if (text === '') return <EmptyState icon="document-text-outline" title={t('attachments.emptyFile')} />;
  return (
    <>
      {attachment.sizeBytes > MAX_TEXT_SIZE_BYTES && (
        <NoticeBanner
          icon="information-circle-outline"
          text={t('attachments.truncatedText', { size: formatFileSize(MAX_TEXT_SIZE_BYTES) })}
          style={styles.notice}
        />
      )}
      <FlatList
        testID="document-scroller"
        tabIndex={0}
        data={blocks}
        renderItem={({ item }) => (
          <ThemedText selectable variant="secondary" style={styles.text}>
            {item.replace(/\n$/, '')}
          </ThemedText>
        )}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screenEdge },
  content: { width: '100%', maxWidth: 1100, alignSelf: 'center', padding: spacing.screenEdge },
  text: { fontFamily: MONOSPACE_FONT_FAMILY },
});
