// ─── messagePreview ──────────────────────────────────────────────────────────
// The one-line form of a message that lists and notifications show.

import type { MessagePreview } from '../conversations/conversation';
import { PLAIN_FILE_METADATA } from '../media/attachment';
import { summarizeFiles } from '../media/fileSummary';
import { convertToPlainText } from './convertToPlainText';
import { truncateStoredText } from './mentions';
import type { Message } from './message';
import { getPreviewKindFields } from './messageKinds';

const MAX_PREVIEW_LENGTH = 140;

export function buildMessagePreview(message: Message): MessagePreview {
  const { authorId, origin, text, attachments, missingFiles = [] } = message;
  const files = summarizeFiles([...attachments, ...missingFiles.map(({ name }) => ({ ...PLAIN_FILE_METADATA, name }))]);
  return {
    authorId,
    origin,
    ...getPreviewKindFields(message),
    text: truncateStoredText(convertToPlainText(text).replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH),
    ...(files && { files }),
  };
}
