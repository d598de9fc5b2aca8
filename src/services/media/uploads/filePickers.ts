// ─── filePickers ─────────────────────────────────────────────────────────────
// The system's camera, photo library and document pickers. Each resolves to no files when the user cancels.

import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import mimeTypes from 'mime/lite';
import { DomainError } from '@domain/common/errors';
import { GENERIC_MIME, mimeSchema } from '@domain/media/attachment';
import type { LocalFile } from '@/types/localFile';
import { createLocalFile, DOCUMENT_PICKER_OPTIONS } from '../localFiles';

const SLOW_COPY_MS = 500;

/** The extension decides the type when the system reports none. */
export function openChosenFile(source: string | Blob, name: string, reportedMime?: string): Promise<LocalFile> {
  const specificMime = reportedMime === GENERIC_MIME ? undefined : mimeSchema.safeParse(reportedMime).data;
  return createLocalFile(source, { name, mime: specificMime ?? mimeTypes.getType(name) ?? GENERIC_MIME });
}

function openAssets({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  return Promise.all(
    (assets ?? []).map(({ file, uri, fileName, mimeType }) =>
      openChosenFile(file ?? uri, fileName ?? uri.slice(uri.lastIndexOf('/') + 1), mimeType),
    ),
  );
}

export async function pickFromCamera(mediaTypes: 'images' | 'videos'): Promise<LocalFile[]> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new DomainError('camera-denied');
  return openAssets(await launchCameraAsync({ mediaTypes, quality: 0.9 }));
}

export async function pickFromLibrary(mediaTypes: 'images' | 'videos', selectionLimit: number): Promise<LocalFile[]> {
  return openAssets(
    await launchImageLibraryAsync({
      mediaTypes,
      selectionLimit,
      allowsMultipleSelection: selectionLimit > 1,
      // JPEG and H.264 instead of HEIC and HEVC, which most browsers cannot show.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }),
  );
}

/** `onSlowCopy` runs if the chosen files are still being copied after SLOW_COPY_MS. */
export async function pickDocuments(onSlowCopy?: () => void): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ ...DOCUMENT_PICKER_OPTIONS, multiple: true });
  const timer = onSlowCopy && setTimeout(onSlowCopy, SLOW_COPY_MS);
  return Promise.all(
    (assets ?? []).map(({ file, uri, name, mimeType }) => openChosenFile(file ?? uri, name, mimeType)),
  ).finally(() => clearTimeout(timer));
}
