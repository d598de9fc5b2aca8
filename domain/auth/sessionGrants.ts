// ─── sessionGrants ───────────────────────────────────────────────────────────
// A user's signed-in devices and the workspaces that each may open. Rules and callables check this document.

import { z } from 'zod';
import type { CollectionPath } from '../common/documents';
import { createLineSchema } from '../common/validation';

export const MAX_DEVICE_NAME_LENGTH = 100;

export const deviceSchema = z.object({
  name: createLineSchema(1, MAX_DEVICE_NAME_LENGTH, 'invalid-request'),
  platform: z.enum(['ios', 'android', 'web']),
});

export type DeviceDescription = z.output<typeof deviceSchema>;

export interface SessionGrant {
  method: 'password' | 'qr' | 'sso';
  device: DeviceDescription;
  /** Set when a workspace's identity provider authenticated the session, which then opens that workspace only. */
  ssoWorkspaceId: string | null;
  workspaceIds: string[];
  createdAt: number;
}

export interface SessionGrants {
  /** The user id. */
  id: string;
  sessions: Record<string, SessionGrant>;
}

export const SESSION_GRANTS_PATH: CollectionPath<SessionGrants> = 'sessionGrants';
