// ─── commands ────────────────────────────────────────────────────────────────
// The names of the built-in slash commands, and the parsing of a typed command and its arguments.

import { floorToMinute } from '../common/durations';
import { DomainError } from '../common/errors';
import type { DateMatch } from '../common/findDates';
import { STATUS_EMOJIS, type CustomStatus } from '../people/memberProfile';
import { MORNING_HOUR } from '../saved/reminderTime';

export const BUILT_IN_COMMAND_NAMES = [
  'remind',
  'task',
  'poll',
  'call',
  'status',
  'topic',
  'invite',
  'mute',
  'leave',
] as const;

export type BuiltInCommandName = (typeof BUILT_IN_COMMAND_NAMES)[number];

/** A parameter, because the app loads the date library lazily. */
type DateFinder = (text: string, referenceTime: number) => DateMatch[];

/** Null for any other text, such as the path `/usr/bin`. */
export function parseCommand(text: string): { name: string; argumentText: string } | null {
  const [, name, argumentText = ''] = /^\s*\/([a-z\d][\w-]*)(?:\s([^]*))?$/i.exec(text) ?? [];
  return name === undefined ? null : { name: name.toLowerCase(), argumentText: argumentText.trim() };
}

/** Parses "me to call Bo tomorrow" and "me in 20 minutes to stretch". A day without a time means its morning. */
export function parseReminder(
  argumentText: string,
  now: number,
  findDates: DateFinder,
): { text: string; remindAt: number } {
  if (/^[@#]/.test(argumentText)) throw new DomainError('reminder-self-only');
  const request = argumentText.replace(/^me\s+/i, '');
  if (/\bevery\s+(?:\d+\s+)?(?:\w*day|week|month|year|hour|minute|morning|evening)/i.test(request))
    throw new DomainError('reminder-repeating');
  const matches = findDates(request, now);
  // In "on Friday to book the room for March", the leading date is the reminder time; otherwise the last date is.
  const match = matches.find(({ expression }) => request.startsWith(expression)) ?? matches.at(-1);
  const text = match?.remainingText.replace(/^[,:\s]*(?:(?:to|about|that)\s+)?/i, '');
  if (!match || !text) throw new DomainError('reminder-unreadable');
  const remindAt = match.hasTimeOfDay ? match.time : new Date(match.time).setHours(MORNING_HOUR, 0, 0, 0);
  if (remindAt <= now) throw new DomainError('time-in-past');
  return { text, remindAt: floorToMinute(remindAt) > now ? floorToMinute(remindAt) : remindAt };
}

/** Parses "🌴 Away until Monday" and "Lunch for 30 minutes". Any other date is part of the text. */
export function parseStatus(argumentText: string, now: number, findDates: DateFinder): CustomStatus {
  const emoji = STATUS_EMOJIS.find((candidate) => argumentText.startsWith(candidate));
  const request = argumentText.slice(emoji?.length).trim();
  const match = findDates(request, now).find(
    ({ expression }) => /^(?:until|for)\s/i.test(expression) && request.endsWith(expression),
  );
  const expiresAt = match && (match.hasTimeOfDay ? match.time : new Date(match.time).setHours(0, 0, 0, 0));
  const hasExpiry = match !== undefined && expiresAt !== undefined && expiresAt > now && match.remainingText !== '';
  return {
    emoji: emoji ?? STATUS_EMOJIS[0],
    text: hasExpiry ? match.remainingText : request,
    expiresAt: hasExpiry ? expiresAt : null,
  };
}
