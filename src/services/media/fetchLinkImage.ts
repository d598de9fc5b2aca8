// ─── fetchLinkImage ──────────────────────────────────────────────────────────
// Reads the backend's copy of a link preview's image.

import { getLinkImagesPath } from '@domain/messages/linkPreview';
import type { MessageKey } from '@domain/messages/message';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocFromServer } from '@/config/firebaseSdk';
import { getDocumentReference } from '../common/collections';
import { runRequest } from '../common/requests';

/** Resolves to a `data:` URL, or to null when the image has been removed with its preview. */
export async function fetchLinkImage(
  firebase: FirebaseClient,
  key: MessageKey,
  imageId: string,
): Promise<string | null> {
  const reference = getDocumentReference(firebase, getLinkImagesPath(key, key.messageId), imageId);
  return (await runRequest(() => getDocFromServer(reference))).data()?.dataUrl ?? null;
}
