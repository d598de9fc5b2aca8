// ─── formatMessagePreview ────────────────────────────────────────────────────
// The user text of a message's one-line form, such as "Photo · The new logo" or "Voice message · 0:12".

import { t } from 'i18next';
import type { MessagePreview } from '@domain/conversations/conversation';
import { formatDuration } from '@domain/media/formatMedia';
import { joinTexts } from './bidiText';
import { formatCallOutcome } from './formatCall';
import type { MembersById } from './formatNames';
import { formatExcerpt } from './messageDirection';

export function formatMessagePreview(
  { text: excerpt, call, files }: MessagePreview,
  membersById: MembersById,
  userId: string,
): string {
  if (call) return formatCallOutcome(call, userId);
  const text = formatExcerpt(excerpt, membersById);
  if (!files) return text;
  const { kind, count, name, durationSec } = files;
  return joinTexts([
    t(`media.summaries.${kind}`, { count, name }),
    durationSec !== null && formatDuration(durationSec),
    text,
  ]);
}
