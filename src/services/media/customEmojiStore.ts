// ─── customEmojiStore ────────────────────────────────────────────────────────
// Observes the names of a workspace's own emoji, and reads their images.

import { EMOJI_INDEX_ID, getEmojiImagesPath, getEmojiIndexPath, type EmojiIndex } from '@domain/emoji/customEmoji';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocFromServer } from '@/config/firebaseSdk';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';

export function createEmojiIndexSource(workspaceId: string): LiveSource<EmojiIndex | null> {
  return {
    key: [workspaceId, 'emojiIndex'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getEmojiIndexPath(workspaceId), EMOJI_INDEX_ID), observer),
  };
}

/** Resolves to a `data:` URL, or to null when the emoji has been removed. */
export async function fetchEmojiImage(
  firebase: FirebaseClient,
  workspaceId: string,
  imageId: string,
): Promise<string | null> {
  const reference = getDocumentReference(firebase, getEmojiImagesPath(workspaceId), imageId);
  return (await runRequest(() => getDocFromServer(reference))).data()?.dataUrl ?? null;
}
