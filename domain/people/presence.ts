// ─── presence ────────────────────────────────────────────────────────────────
// Whether a member has the app open, and the time zone of their device.

import type { CollectionPath } from '../common/documents';
import { MINUTE_MS } from '../common/durations';
import { WORKSPACES_PATH } from '../workspaces/workspace';

export const HEARTBEAT_INTERVAL_MS = 2 * MINUTE_MS;
/** Tolerates one lost heartbeat, or a reader's clock that is some minutes ahead. */
export const PRESENCE_TIMEOUT_MS = 5 * MINUTE_MS;

export interface Presence {
  /** The user id. */
  id: string;
  isActive: boolean;
  /** An IANA name. */
  timeZone: string;
  updatedAt: number;
}

export function getPresencePath(workspaceId: string): CollectionPath<Presence> {
  return `${WORKSPACES_PATH}/${workspaceId}/presence`;
}

export function isMemberOnline({ isActive, updatedAt }: Presence, now: number): boolean {
  return isActive && now - updatedAt < PRESENCE_TIMEOUT_MS;
}
