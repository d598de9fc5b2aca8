// ─── workspaceHandlers ───────────────────────────────────────────────────────
// The handlers of this area's callables.

import { createInvite, joinWorkspace, listInvites, previewInvite, revokeInvite } from './invites';
import { leaveWorkspace, removeWorkspaceMember, setMemberRole } from './memberAdministration';
import { createWorkspace, getWorkspaceLoss, updateWorkspace } from './workspaces';

export const workspaceHandlers = {
  createInvite,
  createWorkspace,
  getWorkspaceLoss,
  joinWorkspace,
  leaveWorkspace,
  listInvites,
  previewInvite,
  removeWorkspaceMember,
  revokeInvite,
  setMemberRole,
  updateWorkspace,
};
