// ─── workspaceHandlers ───────────────────────────────────────────────────────
// The handlers of this area's callables.

import { makeChannelPrivate } from './channelPrivacy';
import { createInvitations, listInvitations, resendInvitation, setDefaultChannels } from './invitations';
import { createInvite, joinWorkspace, listInvites, previewInvite, revokeInvite } from './invites';
import { listMissingFeatures } from './listMissingFeatures';
import { leaveWorkspace, listMemberChannels, removeWorkspaceMember, setMemberRole } from './memberAdministration';
import { createWorkspace, getWorkspaceLoss, updateWorkspace } from './workspaces';

export const workspaceHandlers = {
  createInvitations,
  createInvite,
  createWorkspace,
  getWorkspaceLoss,
  joinWorkspace,
  leaveWorkspace,
  listInvitations,
  listInvites,
  listMemberChannels,
  listMissingFeatures,
  makeChannelPrivate,
  previewInvite,
  removeWorkspaceMember,
  resendInvitation,
  revokeInvite,
  setDefaultChannels,
  setMemberRole,
  updateWorkspace,
};
