// ─── pushState ──────────────────────────────────────────────────────────────
// The server's state of a member's devices: the pushes that are still unread, and activity at a computer.

import type { CollectionPath } from '../common/documents';
import { MINUTE_MS } from '../common/durations';
import { getMembersPath } from '../workspaces/workspace';
import type { NotificationTarget } from './push';

export const UNREAD_PUSHES_ID = 'unread';
export const DESKTOP_ACTIVITY_ID = 'desk';
export const DESKTOP_REPORT_INTERVAL_MS = MINUTE_MS;
/** Phones receive nothing but calls for this long after the last report. */
export const DESKTOP_ACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS;

/** Identifies one notification of one user, without its text. */
export interface Alert {
  sourceId: string;
  target: NotificationTarget;
  /** Whether the Notifications tab has an entry for it, whose id is `sourceId`. */
  isListed: boolean;
  /** Epoch milliseconds. */
  time: number;
}

export interface UnreadPushes {
  id: string;
  /** The latest alert of each push group. The app's badge is their count. */
  alertsByGroupId: Record<string, Alert>;
}

interface DesktopActivity {
  id: string;
  updatedAt: number;
}

export function getUnreadPushesPath(workspaceId: string, userId: string): CollectionPath<UnreadPushes> {
  return `${getMembersPath(workspaceId)}/${userId}/pushState`;
}

export function getDesktopActivityPath(workspaceId: string, userId: string): CollectionPath<DesktopActivity> {
  return `${getMembersPath(workspaceId)}/${userId}/pushState`;
}
