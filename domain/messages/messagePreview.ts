// ─── messagePreview ──────────────────────────────────────────────────────────
// The preview that the server stores for a message.

import type { MessagePreview } from '../conversations/conversation';
import { convertToPlainText } from './convertToPlainText';
import type { Message } from './message';
import { buildPlainTextPreview } from './plainTextPreview';

export function buildMessagePreview(message: Message): MessagePreview {
  return buildPlainTextPreview(message, convertToPlainText(message.text));
}
