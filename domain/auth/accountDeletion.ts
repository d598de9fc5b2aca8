// ─── accountDeletion ─────────────────────────────────────────────────────────
// Contracts for deleting an account, and the deletion's effect on each of its workspaces.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { MAX_WORKSPACES_PER_USER } from '../workspaces/workspace';
import { reauthenticationSchema } from './reauthentication';

export const DELETION_CONFIRMATION_TEXT = 'DELETE';

const deletionEffectSchema = z.object({
  workspaceId: z.string(),
  workspaceName: z.string(),
  /** `transferRequired` prevents the deletion: the user is the only admin of a workspace with other members. */
  outcome: z.enum(['leaveWorkspace', 'deleteWorkspace', 'transferRequired']),
});

export type DeletionEffect = z.output<typeof deletionEffectSchema>;

export const deletionConfirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .refine((text): boolean => text === DELETION_CONFIRMATION_TEXT, 'deletion-unconfirmed'),
});

export const accountDeletionCallables = {
  previewAccountDeletion: { access: 'session', request: z.object({}), response: z.array(deletionEffectSchema) },
  /** Open to every session, since a re-authentication proves the whole account. */
  requestAccountDeletion: {
    access: 'session',
    isDeduplicated: true,
    request: deletionConfirmationSchema.extend({
      reauthentication: reauthenticationSchema,
      /** The workspaces whose deletion the user was shown. No other workspace is deleted. */
      acknowledgedWorkspaceIds: z.array(idSchema).max(MAX_WORKSPACES_PER_USER),
    }),
    response: z.void(),
  },
} as const satisfies CallableContracts;

export function listDeletedWorkspaceIds(effects: DeletionEffect[]): string[] {
  return effects.filter(({ outcome }) => outcome === 'deleteWorkspace').map(({ workspaceId }) => workspaceId);
}
