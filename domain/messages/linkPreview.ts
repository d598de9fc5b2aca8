// ─── linkPreview ─────────────────────────────────────────────────────────────
// The page metadata that a web link's card displays.

import type { CollectionPath } from '../common/documents';
import { getConversationsPath, type ConversationKey } from '../conversations/conversation';

export const LINK_IMAGE_ASPECT_RATIO = 1.91;

export interface LinkPreview {
  /** The URL as it occurs in the message's text. */
  url: string;
  title: string | null;
  description: string | null;
  /** The id of one of the message's `LinkImage` documents. */
  imageId: string | null;
  fetchedAt: number;
}

/** A copy of a page's image, so that no reader's device contacts the page's site. */
export interface LinkImage {
  /** The SHA-256 of `dataUrl`. */
  id: string;
  dataUrl: string;
}

export function getLinkImagesPath(
  { workspaceId, conversationId }: ConversationKey,
  messageId: string,
): CollectionPath<LinkImage> {
  return `${getConversationsPath(workspaceId)}/${conversationId}/messages/${messageId}/linkImages`;
}
