// ─── AttachButton ────────────────────────────────────────────────────────────
// The composer's button that offers the camera, photos, videos and files, and the composer's other additions.

import { t } from 'i18next';
import { memo, useEffect, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { MAX_ATTACHMENT_COUNT } from '@domain/media/attachment';
import type { TimelineKey } from '@domain/messages/message';
import { showActionMenu, showToast, showErrorToast, type MenuAction } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useUpgradePrompt } from '@/hooks/billing/useUpgradePrompt';
import { useFileStaging } from '@/hooks/media/useFileStaging';
import { normalizeError } from '@/services/common/normalizeError';
import { pickDocuments, pickFromCamera, pickFromLibrary } from '@/services/media/uploads/filePickers';
import { formatError } from '@/utils/formatError';
import { IconButton } from '../../ui/IconButton';

const RECORDING_SOURCE = {
  name: 'recording',
  icon: 'radio-button-on',
  pickFiles: () => pickFromCamera('videos'),
} as const;

const FILE_SOURCES = [
  { name: 'camera', icon: 'camera-outline', pickFiles: () => pickFromCamera('images') },
  // A computer's browser has no video recorder, and a phone's offers one under Video.
  ...(Platform.OS === 'web' ? [] : [RECORDING_SOURCE]),
  { name: 'photo', icon: 'image-outline', pickFiles: () => pickFromLibrary('images', MAX_ATTACHMENT_COUNT) },
  { name: 'video', icon: 'videocam-outline', pickFiles: () => pickFromLibrary('videos', MAX_ATTACHMENT_COUNT) },
  {
    name: 'file',
    icon: 'document-outline',
    pickFiles: () => pickDocuments(() => showToast({ text: t('media.copyingFiles') })),
  },
] as const;

/** Offers the upgrade at the moment when the server rejects an upload for exceeding the storage quota. */
function useQuotaPrompt(): void {
  const { outbox } = useSession();
  const showUpgradePrompt = useUpgradePrompt();
  useEffect(
    () =>
      outbox.store.subscribe(({ entries, heldIds }, previous) => {
        const isRefused = entries.some(
          (entry) =>
            entry.error?.code === 'storage-quota-exceeded' &&
            heldIds.includes(entry.id) &&
            !previous.entries.includes(entry),
        );
        if (isRefused) showUpgradePrompt('storage', () => void outbox.retryUploadsOverQuota().catch(showErrorToast));
      }),
    [showUpgradePrompt, outbox],
  );
}

interface AttachButtonProps {
  timelineKey: TimelineKey;
  variant?: 'glass' | 'plain';
  /** Follow the sources of files. */
  listOtherActions?: () => MenuAction[];
}

export const AttachButton = memo(function AttachButton({
  timelineKey,
  variant,
  listOtherActions,
}: AttachButtonProps): ReactElement {
  const stageFiles = useFileStaging(timelineKey);
  useQuotaPrompt();

  const showPickerError = (error: unknown): void => {
    const settingsAction = { label: t('media.openSettings'), onPress: () => void Linking.openSettings() };
    showToast({
      text: formatError(error),
      action: normalizeError(error).code === 'camera-denied' ? settingsAction : undefined,
    });
  };
  const openMenu = (): void =>
    showActionMenu({
      title: t('media.attach'),
      actions: [
        ...FILE_SOURCES.map(({ name, icon, pickFiles }) => ({
          icon,
          label: t(`media.sources.${name}`),
          onPress: () => pickFiles().then(stageFiles, showPickerError),
        })),
        ...(listOtherActions?.() ?? []),
      ],
    });
  return <IconButton variant={variant} icon="add" label={t('media.attach')} onPress={openMenu} />;
});
