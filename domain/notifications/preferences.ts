// ─── preferences ─────────────────────────────────────────────────────────────
// A member's notification preferences, and the decisions that follow from them.

import { hasPermission, type Principal } from '../access/permissions';
import type { CollectionPath } from '../common/documents';
import { getWallClockTime } from '../common/timeZones';
import type { Conversation } from '../conversations/conversation';
import { WORKSPACES_PATH } from '../workspaces/workspace';
import type { NotificationType } from './notification';

export const CONVERSATION_LEVELS = ['all', 'mentions', 'muted'] as const;
export const MAX_KEYWORDS_LENGTH = 500;
export const EMAIL_DELAY_MINUTES = 15;
export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;

export type ConversationLevel = (typeof CONVERSATION_LEVELS)[number];
export type Weekday = (typeof WEEKDAYS)[number];

/** `message` is an ordinary message, which is pushed but not listed. */
export type PreferenceType = NotificationType | 'message';

export interface QuietHours {
  isEnabled: boolean;
  /** Minutes after local midnight. The range includes its start, excludes its end, and may span midnight. */
  startMinute: number;
  endMinute: number;
  allDayWeekdays: Weekday[];
  /** An IANA name. */
  timeZone: string;
}

export interface NotificationPreferences {
  /** A missing type is enabled. */
  enabledTypes: Partial<Record<PreferenceType, boolean>>;
  conversationLevels: Record<string, ConversationLevel>;
  /** Epoch milliseconds. */
  pausedUntil: number;
  quietHours: QuietHours;
  /** Words and phrases as the member typed them, separated by commas. */
  keywords: string;
  isEmailEnabled: boolean;
}

/** Holds only the fields that the member has changed. `id` is the user id. */
export type StoredPreferences = Partial<NotificationPreferences> & { id: string; keywordsUpdatedAt?: number };

/** Is merged into the stored preferences, map by map. */
export type PreferenceChanges = Partial<
  Omit<NotificationPreferences, 'quietHours'> & { quietHours: Partial<QuietHours> }
>;

const DEFAULT_PREFERENCES: NotificationPreferences = {
  enabledTypes: {},
  conversationLevels: {},
  pausedUntil: 0,
  keywords: '',
  isEmailEnabled: true,
  quietHours: { isEnabled: false, startMinute: 22 * 60, endMinute: 8 * 60, allDayWeekdays: [], timeZone: 'UTC' },
};

export function getNotificationPreferencesPath(workspaceId: string): CollectionPath<StoredPreferences> {
  return `${WORKSPACES_PATH}/${workspaceId}/notificationPreferences`;
}

export function resolvePreferences(stored?: Partial<NotificationPreferences> | null): NotificationPreferences {
  return { ...DEFAULT_PREFERENCES, ...stored };
}

export function getDefaultLevel(type: Conversation['type']): ConversationLevel {
  return type === 'dm' ? 'all' : 'mentions';
}

export function getConversationLevel(
  { conversationLevels }: NotificationPreferences,
  { id, type }: Conversation,
): ConversationLevel {
  return conversationLevels[id] ?? getDefaultLevel(type);
}

/** False for a type that `member` never receives, which the screens then omit. */
export function isTypeOffered(member: Principal, type: PreferenceType | 'all' | 'unread'): boolean {
  return type !== 'report' || hasPermission(member, 'manageReports');
}

export function isNotificationEnabled(
  preferences: NotificationPreferences,
  type: PreferenceType,
  conversation: Conversation | null,
): boolean {
  if (preferences.enabledTypes[type] === false) return false;
  // The user requested a reminder, so it also arrives from a muted conversation.
  if (type === 'reminder') return true;
  const level = conversation ? getConversationLevel(preferences, conversation) : 'all';
  return type === 'message' ? level === 'all' : level !== 'muted';
}

function isWithinQuietHours({ startMinute, endMinute, allDayWeekdays, timeZone }: QuietHours, time: number): boolean {
  const localTime = getWallClockTime(time, timeZone);
  if (allDayWeekdays.some((weekday) => weekday === WEEKDAYS.at(localTime.getUTCDay() - 1))) return true;
  const localMinute = localTime.getUTCHours() * 60 + localTime.getUTCMinutes();
  return startMinute <= endMinute
    ? localMinute >= startMinute && localMinute < endMinute
    : localMinute >= startMinute || localMinute < endMinute;
}

/** Whether a pause or the quiet hours cover `time`. */
export function isPushSuspended({ pausedUntil, quietHours }: NotificationPreferences, time: number): boolean {
  return time < pausedUntil || (quietHours.isEnabled && isWithinQuietHours(quietHours, time));
}
