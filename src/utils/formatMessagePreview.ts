// ─── formatMessagePreview ────────────────────────────────────────────────────
// The user text of a message's one-line form, such as "Photo · The new logo" or "Voice message · 0:12".

import { t } from 'i18next';
import type { MessagePreview } from '@domain/conversations/conversation';
import { formatDuration } from '@domain/media/formatMedia';
import { isKnownMessageKind } from '@domain/messages/messageKinds';
import { getRecapContent } from '@domain/notes/meetingNotes';
import { joinTexts } from './bidiText';
import { formatCallOutcome } from './formatCall';
import type { MembersById } from './formatNames';
import { formatExcerpt } from './messageDirection';

export function formatMessagePreview(preview: MessagePreview, membersById: MembersById, userId: string): string {
  if (preview.kind === 'call') return formatCallOutcome(preview.call, userId);
  if (!isKnownMessageKind(preview.kind)) return t('messages.unsupported');
  const { text: excerpt, files } = preview;
  const text = formatExcerpt(excerpt, membersById);
  if (preview.kind === 'recap') return joinTexts([t(`notes.cardTitles.${getRecapContent(excerpt)}`), text]);
  if (!files) return text;
  const { kind, count, name, durationSec } = files;
  return joinTexts([
    t(`media.summaries.${kind}`, { count, name }),
    durationSec !== null && formatDuration(durationSec),
    text,
  ]);
}
