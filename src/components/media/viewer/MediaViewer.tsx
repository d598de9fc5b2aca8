// ─── MediaViewer ─────────────────────────────────────────────────────────────
// The full-screen view of a message's photos and videos, or of one PDF or text file.

import { StatusBar } from 'expo-status-bar';
import { Suspense, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MessageAttachment } from '@domain/media/attachment';
import { hideMediaViewer, stepMediaViewer } from '@/context/mediaViewerStore';
import { PaletteContext } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { useSaveAttachment } from '@/hooks/media/useAttachmentContent';
import { darkPalette } from '@/theme/palettes';
import { mediaColors, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { createLazyView } from '@/utils/lazyComponents';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { Spinner } from '../../ui/StateViews';
import { ThemedText } from '../../ui/ThemedText';
import { StreamingVideo } from './StreamingVideo';
import { TextReader } from './TextReader';
import { useViewerControls } from './useViewerControls';
import { ZoomablePhoto } from './ZoomablePhoto';

const PdfReader = createLazyView((views) => views.PdfReader);

interface MediaViewerProps {
  attachment: MessageAttachment;
  /** Includes `attachment`. */
  siblings: MessageAttachment[];
}

/** Reports the outcome of saving itself, since the modal covers toasts. */
function ViewerHeader({ attachment }: { attachment: MessageAttachment }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveAttachment(attachment);
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon="close" label={t('common.close')} onPress={hideMediaViewer} />
        <ThemedText role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {attachment.name}
        </ThemedText>
        <Button
          isCompact
          variant="secondary"
          icon="download-outline"
          label={t('common.save')}
          isLoading={save.isPending}
          onPress={save.mutate}
        />
      </View>
      {save.data === 'library' && (
        <NoticeBanner icon="checkmark-circle-outline" text={t('attachments.savedToLibrary')} />
      )}
      {save.error && (
        <NoticeBanner icon="alert-circle-outline" text={formatError(save.error)}>
          <Button isCompact variant="text" label={t('common.retry')} onPress={() => save.mutate()} />
        </NoticeBanner>
      )}
    </View>
  );
}

function ViewerContent({ attachment }: { attachment: MessageAttachment }): ReactElement {
  switch (attachment.kind) {
    case 'image':
      return <ZoomablePhoto attachment={attachment} onSwipe={stepMediaViewer} />;
    case 'video':
      return <StreamingVideo attachment={attachment} />;
    case 'pdf':
      return (
        <Suspense fallback={<Spinner />}>
          <PdfReader attachment={attachment} />
        </Suspense>
      );
    default:
      return <TextReader attachment={attachment} />;
  }
}

export function MediaViewer({ attachment, siblings }: MediaViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const index = siblings.indexOf(attachment);
  useViewerControls(hideMediaViewer, stepMediaViewer);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={attachment.name}
      onRequestClose={hideMediaViewer}
    >
      <PaletteContext value={darkPalette}>
        <StatusBar style="light" />
        <View
          style={[
            styles.viewer,
            { paddingTop: top, paddingRight: right, paddingBottom: bottom + spacing.small, paddingLeft: left },
          ]}
        >
          <ViewerHeader key={`header:${attachment.id}`} attachment={attachment} />
          <ViewerContent key={attachment.id} attachment={attachment} />
          {siblings.length > 1 && (
            <View style={styles.row}>
              <IconButton
                icon="chevron-back"
                label={t('attachments.previous')}
                isRepeatable
                onPress={() => stepMediaViewer(-1)}
              />
              <ThemedText variant="secondaryStrong">
                {t('attachments.position', { position: index + 1, total: siblings.length })}
              </ThemedText>
              <IconButton
                icon="chevron-forward"
                label={t('attachments.next')}
                isRepeatable
                onPress={() => stepMediaViewer(1)}
              />
            </View>
          )}
        </View>
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: spacing.small, backgroundColor: mediaColors.backdrop },
  header: { gap: spacing.small, paddingHorizontal: spacing.screenEdge, paddingTop: spacing.small },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.medium },
  title: { flex: 1 },
});
