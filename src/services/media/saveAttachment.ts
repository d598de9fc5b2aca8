// ─── saveAttachment ──────────────────────────────────────────────────────────
// Saves a file on a phone: photos and videos to the library, other files through the system.

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { DomainError } from '@domain/common/errors';
import type { MessageAttachment } from '@domain/media/attachment';
import { isVisual } from '@domain/media/attachmentGroups';
import { isRemoteUrl } from './playbackSource';

/** With `system`, the share sheet or the browser reports the outcome. */
export type SaveDestination = 'library' | 'system';

async function downloadToCache({ id, name }: MessageAttachment, url: string): Promise<File> {
  // The sender chose both segments, so neither may leave the directory.
  const sanitizeSegment = (segment: string): string => segment.replace(/[/\\]|^\.+$/g, '_');
  const directory = new Directory(Paths.cache, 'downloads', sanitizeSegment(id));
  directory.create({ intermediates: true, idempotent: true });
  return File.downloadFileAsync(url, new File(directory, sanitizeSegment(name)), { idempotent: true });
}

async function saveToLibrary(attachment: MessageAttachment, url: string): Promise<void> {
  const { Asset, requestPermissionsAsync } = await import('expo-media-library');
  const { granted } = await requestPermissionsAsync(true);
  if (!granted) throw new DomainError('photo-library-denied');
  const download = isRemoteUrl(url) ? await downloadToCache(attachment, url) : null;
  try {
    await Asset.create(download?.uri ?? url);
  } finally {
    if (download?.exists) download.delete();
  }
}

export async function saveAttachment(attachment: MessageAttachment, url: string): Promise<SaveDestination> {
  if (isVisual(attachment)) {
    await saveToLibrary(attachment, url);
    return 'library';
  }
  // Android's share sheet cannot save a file, but its browser puts one in Downloads.
  if (Platform.OS === 'android' && isRemoteUrl(url)) await Linking.openURL(url);
  else
    await shareAsync(isRemoteUrl(url) ? (await downloadToCache(attachment, url)).uri : url, {
      mimeType: attachment.mime,
    });
  return 'system';
}
