// ─── formatMessagePreview ────────────────────────────────────────────────────
// The user text of a message's one-line form, such as "Photo · The new logo" or "Voice message · 0:12".

import { t } from 'i18next';
import type { MessagePreview } from '@domain/conversations/conversation';
import { formatDuration } from '@domain/media/formatMedia';
import { joinTexts } from './bidiText';
import { formatCallOutcome } from './formatCall';

export function formatMessagePreview({ text, call, files }: MessagePreview): string {
  if (call) return formatCallOutcome(call);
  if (!files) return text;
  const { kind, count, name, durationSec } = files;
  return joinTexts([
    t(`media.summaries.${kind}`, { count, name }),
    durationSec !== null && formatDuration(durationSec),
    text,
  ]);
}
