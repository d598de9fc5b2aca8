// ─── messagePreview ──────────────────────────────────────────────────────────
// The one-line form of a message that lists and notifications show.

import type { MessagePreview } from '../conversations/conversation';
import { summarizeFiles } from '../media/fileSummary';
import { convertToPlainText } from './convertToPlainText';
import { truncateStoredText } from './mentions';
import type { Message } from './message';

const MAX_PREVIEW_LENGTH = 140;

export function buildMessagePreview({ authorId, text, call, attachments }: Message): MessagePreview {
  const files = summarizeFiles(attachments);
  return {
    authorId,
    ...(call && { call }),
    text: truncateStoredText(convertToPlainText(text).replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH),
    ...(files && { files }),
  };
}
