// ─── plainTextPreview ────────────────────────────────────────────────────────
// The one-line form of a message that lists and notifications show. It imports no Markdown parser.

import type { MessagePreview } from '../conversations/conversation';
import { PLAIN_FILE_METADATA } from '../media/attachment';
import { summarizeFiles } from '../media/fileSummary';
import { truncateStoredText } from './mentions';
import type { Message } from './message';
import { getPreviewKindFields } from './messageKinds';

const MAX_PREVIEW_LENGTH = 140;

export function buildPlainTextPreview(message: Message, plainText: string): MessagePreview {
  const { authorId, origin, attachments, missingFiles = [] } = message;
  const files = summarizeFiles([...attachments, ...missingFiles.map(({ name }) => ({ ...PLAIN_FILE_METADATA, name }))]);
  return {
    authorId,
    origin,
    ...getPreviewKindFields(message),
    text: truncateStoredText(plainText.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH),
    ...(files && { files }),
  };
}
