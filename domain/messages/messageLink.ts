// ─── messageLink ────────────────────────────────────────────────────────────
// The web address that opens a message.

import { uniqBy } from 'es-toolkit';
import { getAppPath } from './linkUrls';
import type { MessageLocation } from './message';

const MAX_LINKED_MESSAGE_COUNT = 3;
const MESSAGE_PATH_PATTERN =
  /^\/w\/([\w-]+)\/c\/([\w-]+)(?:\/thread\/([\w-]+))?\/?(?:\?(?:[^#]*&)?messageId=([\w-]+))?(?:[&#]|$)/;

export function buildMessageLink(
  webUrl: string,
  { workspaceId, conversationId, parentId, messageId }: MessageLocation,
): string {
  const threadPath = parentId === null ? '' : `/thread/${parentId}`;
  return `${webUrl}/w/${workspaceId}/c/${conversationId}${threadPath}?messageId=${encodeURIComponent(messageId)}`;
}

/** The first messages of `workspaceId` that `urls` link to. A link to a thread names its parent. */
export function listLinkedMessages(urls: string[], webUrl: string, workspaceId: string): MessageLocation[] {
  const locations = urls.flatMap((url) => {
    const [, linkedWorkspaceId, conversationId, parentId, replyId] =
      MESSAGE_PATH_PATTERN.exec(getAppPath(url, webUrl) ?? '') ?? [];
    const messageId = replyId ?? parentId;
    if (linkedWorkspaceId !== workspaceId || conversationId === undefined || messageId === undefined) return [];
    return [{ workspaceId, conversationId, messageId, parentId: parentId === messageId ? null : (parentId ?? null) }];
  });
  return uniqBy(locations, ({ conversationId, messageId }) => `${conversationId}:${messageId}`).slice(
    0,
    MAX_LINKED_MESSAGE_COUNT,
  );
}
