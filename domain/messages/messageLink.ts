// ─── messageLink ────────────────────────────────────────────────────────────
// The web address that opens a message.

import type { MessageLocation } from './message';

export function buildMessageLink(
  webUrl: string,
  { workspaceId, conversationId, parentId, messageId }: MessageLocation,
): string {
  const threadPath = parentId === null ? '' : `/thread/${parentId}`;
  return `${webUrl}/w/${workspaceId}/c/${conversationId}${threadPath}?messageId=${encodeURIComponent(messageId)}`;
}
