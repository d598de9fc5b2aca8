// ─── callableHandlers ────────────────────────────────────────────────────────
// The handler of each callable contract.

import { previewAccountDeletion, requestAccountDeletion } from './purge/accountDeletion';
import { changePassword } from './security/changePassword';
import { refreshEmailVerification } from './auth/emailVerification';
import { createLoginCode, exchangeLoginCode } from './auth/loginCodes';
import { exchangePasswordToken } from './auth/passwordSignIn';
import { checkDeviceErasure, revokeAccountSessions, revokeSession } from './auth/sessionRevocation';
import { completeSecondStep } from './auth/signInChallenges';
import {
  countRecoveryCodes,
  disableTwoStep,
  enableTwoStep,
  regenerateRecoveryCodes,
  startTwoStepSetup,
} from './security/twoStepSettings';
import { cancelPurchase, startPurchase, verifyPurchase } from './billing/purchases';
import { joinCall } from './calls/joinCall';
import { joinCallRoom } from './calls/joinCallRoom';
import { declineCall, getCallCapacity, leaveCall, sendCallHeartbeat } from './calls/participation';
import type { CallableHandlers } from './common/callable';
import {
  addChannelMembers,
  createChannel,
  joinChannel,
  leaveChannel,
  setChannelArchived,
  updateChannel,
} from './conversations/channels';
import { openDirectConversation } from './conversations/directConversations';
import { removeLinkCard } from './links/linkPreviews';
import { signMediaUrls } from './media/downloads';
import { setProfilePhoto } from './media/profilePhotos';
import { cancelUpload, completeUpload, startUpload } from './media/uploads';
import { postNotes } from './notes/notesCard';
import { summarizeNotes } from './notes/summarizeNotes';
import { setTranscription, transcribeChunk } from './notes/transcription';
import { registerPushToken } from './notifications/pushTokens';
import { createForwardedMessage } from './messageActions/createForwardedMessage';
import { closeReport, createReport } from './moderation/reports';
import { setMessagePinned } from './messageActions/setMessagePinned';
import { setReaction } from './messageActions/setReaction';
import { searchMessages } from './search/searchMessages';
import { createTask, deleteTask, updateTask } from './tasks/tasks';
import { listSsoWorkspaces } from './sso/ssoPolicy';
import {
  completeSsoTest,
  disableSso,
  enableSso,
  getSsoSetup,
  saveSsoConnection,
  startSsoTest,
  verifySsoDomain,
} from './sso/ssoSetup';
import { exchangeSsoCode, startSso, startSsoReauthentication } from './sso/ssoSignIn';
import { setThreadFollowed } from './threads/updateThread';
import { updateMemberProfile } from './people/memberProfile';
import { createInvite, joinWorkspace, listInvites, previewInvite, revokeInvite } from './workspaces/invites';
import { leaveWorkspace, removeWorkspaceMember, setMemberRole } from './workspaces/memberAdministration';
import { createWorkspace, updateWorkspace } from './workspaces/workspaces';

export const callableHandlers: CallableHandlers = {
  // auth
  completeSecondStep,
  exchangePasswordToken,
  refreshEmailVerification,
  revokeAccountSessions,
  revokeSession,

  // account deletion
  previewAccountDeletion,
  requestAccountDeletion,

  // account security
  changePassword,
  checkDeviceErasure,
  countRecoveryCodes,
  createLoginCode,
  disableTwoStep,
  enableTwoStep,
  exchangeLoginCode,
  regenerateRecoveryCodes,
  startTwoStepSetup,

  // billing
  cancelPurchase,
  startPurchase,
  verifyPurchase,

  // calls
  declineCall,
  getCallCapacity,
  joinCall,
  joinCallRoom,
  leaveCall,
  sendCallHeartbeat,

  // conversations
  addChannelMembers,
  createChannel,
  joinChannel,
  leaveChannel,
  openDirectConversation,
  setChannelArchived,
  updateChannel,

  // links
  removeLinkCard,
  // media
  cancelUpload,
  completeUpload,
  setProfilePhoto,
  signMediaUrls,
  startUpload,

  // messages
  createForwardedMessage,
  setMessagePinned,
  searchMessages,
  setReaction,
  setThreadFollowed,

  // moderation
  closeReport,
  createReport,

  // notes
  postNotes,
  setTranscription,
  summarizeNotes,
  transcribeChunk,

  // notifications
  registerPushToken,

  // people
  updateMemberProfile,

  // tasks
  createTask,
  deleteTask,
  updateTask,

  // sso
  completeSsoTest,
  disableSso,
  enableSso,
  exchangeSsoCode,
  getSsoSetup,
  listSsoWorkspaces,
  saveSsoConnection,
  startSso,
  startSsoReauthentication,
  startSsoTest,
  verifySsoDomain,

  // workspaces
  createInvite,
  createWorkspace,
  joinWorkspace,
  leaveWorkspace,
  listInvites,
  previewInvite,
  removeWorkspaceMember,
  revokeInvite,
  setMemberRole,
  updateWorkspace,
};
