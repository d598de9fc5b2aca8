// ─── callableHandlers ────────────────────────────────────────────────────────
// The handler of each callable contract. An area with several lists them in a table of its own.

import { appHandlers } from './apps/appHandlers';
import { exportAuditLog } from './audit/exportAuditLog';
import { authHandlers } from './auth/authHandlers';
import { billingHandlers } from './billing/billingHandlers';
import { callHandlers } from './calls/callHandlers';
import type { CallableHandlers } from './common/callable';
import { conversationHandlers } from './conversations/conversationHandlers';
import { decisionHandlers } from './decisions/decisionHandlers';
import { addCustomEmoji, removeCustomEmoji } from './emoji/customEmojis';
import { exportHandlers } from './exports/exportHandlers';
import { importHandlers } from './imports/importHandlers';
import { removeLinkCard } from './links/linkPreviews';
import { mediaHandlers } from './media/mediaHandlers';
import { reviewMeeting, setMeetingTitle } from './meetings/meetings';
import { messageActionHandlers } from './messageActions/messageActionHandlers';
import { closeReport, createReport } from './moderation/reports';
import { notesHandlers } from './notes/notesHandlers';
import { notificationHandlers } from './notifications/notificationHandlers';
import { getVisibleMembers, listVisiblePresence, searchVisibleMembers } from './people/guestDirectory';
import { updateMemberProfile } from './people/memberProfile';
import { closePoll, createPoll } from './polls/polls';
import { previewAccountDeletion, requestAccountDeletion } from './purge/accountDeletion';
import { deleteWorkspace } from './purge/workspaceDeletion';
import { createReminder } from './saved/createReminder';
import { previewRetention, setRetention } from './retention/retentionSettings';
import { searchMessages } from './search/searchMessages';
import { securityHandlers } from './security/securityHandlers';
import { ssoHandlers } from './sso/ssoHandlers';
import { taskHandlers } from './tasks/taskHandlers';
import { setThreadFollowed } from './threads/updateThread';
import { createUserGroup, deleteUserGroup, updateUserGroup } from './workspaces/userGroups';
import { workspaceHandlers } from './workspaces/workspaceHandlers';

export const callableHandlers: CallableHandlers = {
  ...appHandlers,
  ...authHandlers,
  ...billingHandlers,
  ...callHandlers,
  ...conversationHandlers,
  ...decisionHandlers,
  ...exportHandlers,
  ...importHandlers,
  ...mediaHandlers,
  ...messageActionHandlers,
  ...notesHandlers,
  ...securityHandlers,
  ...ssoHandlers,
  ...taskHandlers,
  ...workspaceHandlers,
  addCustomEmoji,
  removeCustomEmoji,
  createPoll,
  closePoll,
  createReminder,
  createUserGroup,
  updateUserGroup,
  deleteUserGroup,
  exportAuditLog,
  previewRetention,
  setRetention,
  removeLinkCard,
  reviewMeeting,
  setMeetingTitle,
  closeReport,
  createReport,
  ...notificationHandlers,
  getVisibleMembers,
  listVisiblePresence,
  searchVisibleMembers,
  updateMemberProfile,
  deleteWorkspace,
  previewAccountDeletion,
  requestAccountDeletion,
  searchMessages,
  setThreadFollowed,
  getServerTime: (_request, { clock }) => Promise.resolve({ serverTime: clock.getTime() }),
};
