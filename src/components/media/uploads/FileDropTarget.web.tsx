// ─── FileDropTarget.web ──────────────────────────────────────────────────────
// Accepts the files that are pasted or dropped anywhere in its parent, and covers the parent during a drag.

import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimelineKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { useFileStaging } from '@/hooks/media/useFileStaging';
import { openChosenFile } from '@/services/media/uploads/filePickers';
import { radii, spacing } from '@/theme/tokens';
import { Icon } from '../../ui/Icon';
import { ThemedText } from '../../ui/ThemedText';

/** Omits directories, which a browser lists as unreadable files. */
function listTransferredFiles(transfer: DataTransfer | null): File[] {
  return Array.from(transfer?.items ?? []).flatMap((item) =>
    item.webkitGetAsEntry()?.isDirectory ? [] : (item.getAsFile() ?? []),
  );
}

export function FileDropTarget({ timelineKey }: { timelineKey: TimelineKey }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const anchorRef = useRef<HTMLSpanElement>(null);
  const [isDragging, setIsDragging] = useState(false);
  const stageFiles = useFileStaging(timelineKey);

  const takeFiles = useEffectEvent((event: Event, transfer: DataTransfer | null) => {
    setIsDragging(false);
    if (!transfer?.types.includes('Files')) return;
    event.preventDefault();
    const files = listTransferredFiles(transfer).map((file) => openChosenFile(file, file.name, file.type));
    Promise.all(files).then(stageFiles, showErrorToast);
  });

  useEffect(() => {
    const pane = anchorRef.current?.parentElement;
    if (!pane) return undefined;
    const handleDragOver = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(true);
    };
    const handleDragLeave = ({ relatedTarget }: DragEvent): void => {
      if (!(relatedTarget instanceof Node && pane.contains(relatedTarget))) setIsDragging(false);
    };
    const handlePaste = (event: ClipboardEvent): void => {
      // Office programs copy formatted text together with a picture of it.
      const isFormattedText = ['text/plain', 'text/html'].every((type) => event.clipboardData?.types.includes(type));
      if (!isFormattedText) takeFiles(event, event.clipboardData);
    };
    const abortController = new AbortController();
    const options = { signal: abortController.signal };
    pane.addEventListener('dragover', handleDragOver, options);
    pane.addEventListener('dragleave', handleDragLeave, options);
    pane.addEventListener('drop', (event) => takeFiles(event, event.dataTransfer), options);
    pane.addEventListener('paste', handlePaste, options);
    return () => abortController.abort();
  }, []);

  return (
    <>
      <span ref={anchorRef} hidden />
      {isDragging && (
        <View style={[styles.overlay, { backgroundColor: palette.surface, borderColor: palette.link }]}>
          <Icon name="cloud-upload-outline" size={44} tone="link" />
          <ThemedText variant="heading">{t('media.dropFiles')}</ThemedText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: spacing.small,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.extraLarge,
    pointerEvents: 'none',
  },
});
