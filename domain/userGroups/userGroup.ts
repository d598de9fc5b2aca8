// ─── userGroup ───────────────────────────────────────────────────────────────
// A named set of people, such as `@oncall`, that one mention notifies.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import type { CollectionPath } from '../common/documents';
import { createLineSchema, idSchema } from '../common/validation';
import { BROADCAST_MENTION_IDS, type MentionTarget } from '../messages/mentions';
import { WORKSPACES_PATH } from '../workspaces/workspace';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';

export const MAX_USER_GROUP_COUNT = 100;
export const MAX_GROUP_MEMBER_COUNT = 500;
export const MAX_GROUP_HANDLE_LENGTH = 40;
export const MAX_GROUP_DESCRIPTION_LENGTH = 120;

export interface UserGroup {
  /** Starts with `GROUP_ID_PREFIX`. */
  id: string;
  handle: string;
  description: string;
  memberIds: string[];
}

export function getUserGroupsPath(workspaceId: string): CollectionPath<UserGroup> {
  return `${WORKSPACES_PATH}/${workspaceId}/userGroups`;
}

export function getGroupMentionTarget({ id, handle }: UserGroup): MentionTarget {
  return { userId: id, displayName: handle };
}

export const userGroupSchema = z.object({
  handle: z
    .string()
    .overwrite((handle) =>
      handle
        .replace(/^[\s@]+/, '')
        .trim()
        .toLowerCase()
        .replace(/\s+/g, '-'),
    )
    .max(MAX_GROUP_HANDLE_LENGTH, { error: 'group-handle-invalid', abort: true })
    .regex(/^[a-z\d](?:[\w-]*[a-z\d])?$/, 'group-handle-invalid')
    .refine((handle) => !BROADCAST_MENTION_IDS.includes(`@${handle}`), 'group-handle-taken'),
  description: createLineSchema(0, MAX_GROUP_DESCRIPTION_LENGTH, 'group-description-length'),
});

const groupKeySchema = workspaceKeySchema.extend({ groupId: idSchema });
const memberIdsSchema = z.array(idSchema).max(MAX_GROUP_MEMBER_COUNT, 'group-member-limit');

export const userGroupCallables = {
  createUserGroup: {
    access: 'manageUserGroups',
    isDeduplicated: true,
    request: workspaceKeySchema.extend({ ...userGroupSchema.shape, memberIds: memberIdsSchema }),
    response: z.object({ groupId: idSchema }),
  },
  /** Takes the changes to the members, so that two admins do not overwrite each other's. */
  updateUserGroup: {
    access: 'manageUserGroups',
    request: groupKeySchema.extend({
      ...userGroupSchema.partial().shape,
      addedIds: memberIdsSchema,
      removedIds: memberIdsSchema,
    }),
    response: z.void(),
  },
  deleteUserGroup: { access: 'manageUserGroups', request: groupKeySchema, response: z.void() },
} as const satisfies CallableContracts;
