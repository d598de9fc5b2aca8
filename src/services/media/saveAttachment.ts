// ─── saveAttachment ──────────────────────────────────────────────────────────
// Saves a file on a phone: photos and videos to the library, other files through the system.

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import mimeTypes from 'mime/lite';
import { Linking, Platform } from 'react-native';
import { DomainError } from '@domain/common/errors';
import type { MessageAttachment } from '@domain/media/attachment';
import { isVisual } from '@domain/media/attachmentGroups';
import { isRemoteUrl } from './playbackSource';

/** With `system`, the share sheet or the browser reports the outcome. */
export type SaveDestination = 'library' | 'system';

/**
 * The sender chose `segment`, so it must not escape the directory or contain a character that Android's URI parser
 * rejects.
 */
function sanitizeSegment(segment: string): string {
  return segment.replace(/[/\\[\]|^]|^\.+$/g, '_');
}

/** The photo library infers the type from the extension alone. */
function getDownloadName(attachment: MessageAttachment): string {
  const { name, mime } = attachment;
  const extension = mimeTypes.getExtension(mime);
  return isVisual(attachment) && extension !== null && mimeTypes.getType(name) !== mime ? `${name}.${extension}` : name;
}

export async function downloadToCache(attachment: MessageAttachment, url: string): Promise<File> {
  const directory = new Directory(Paths.cache, 'downloads', sanitizeSegment(attachment.id));
  directory.create({ intermediates: true, idempotent: true });
  const destination = new File(directory, sanitizeSegment(getDownloadName(attachment)));
  return File.downloadFileAsync(url, destination, { idempotent: true }).catch((error: unknown) => {
    throw new DomainError('file-server-unreachable', String(error));
  });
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
