import { mapValues } from 'es-toolkit';
import { callableContracts } from '@domain/callables';
import { isErrorCode } from '@domain/common/errors';
import { createTeam } from '@dev/seed/team';
import { createCallableInvoker } from '@functions/access/callableInvoker';
import { getMemberReference } from '@functions/access/members';
import { backend, getOutcome } from '../support/functions';
import { createSample, listInvalidVariants } from '../support/schemaSamples';

const EXPECTED_ACCESS = {
  addAppToChannel: 'manageApps',
  addChannelMembers: 'editChannels',
  addCustomEmoji: 'manageEmoji',
  addPasswordToSession: 'session',
  addSsoToSession: 'session',
  cancelImport: 'importHistory',
  cancelPurchase: 'makePurchases',
  cancelUpload: 'postMessages',
  changePassword: 'account',
  checkDeviceErasure: 'public',
  checkSsoDomain: 'public',
  closePoll: 'postMessages',
  closeReport: 'manageReports',
  completeImportUpload: 'importHistory',
  completeSecondStep: 'public',
  completeSsoTest: 'manageSso',
  completeUpload: 'postMessages',
  confirmRecoveryCodesSaved: 'account',
  createApp: 'manageApps',
  createChannel: 'createChannels',
  createForwardedMessage: 'postMessages',
  createInvitations: 'manageInvites',
  createInvite: 'manageInvites',
  createLoginCode: 'session',
  createPoll: 'postMessages',
  createReminder: 'postMessages',
  createReport: 'openWorkspace',
  createTask: 'editTasks',
  createDecision: 'postMessages',
  deleteDecision: 'postMessages',
  updateDecision: 'postMessages',
  listDecisions: 'openWorkspace',
  listTasks: 'openWorkspace',
  reviewMeeting: 'editTasks',
  setMeetingTitle: 'joinCalls',
  createUserGroup: 'manageUserGroups',
  createWorkspace: 'account',
  declineCall: 'joinCalls',
  deleteApp: 'manageApps',
  deleteExport: 'openWorkspace',
  deleteTask: 'editTasks',
  deleteUserGroup: 'manageUserGroups',
  deleteWorkspace: 'manageWorkspace',
  disableSso: 'manageSso',
  disableTwoStep: 'account',
  enableSso: 'manageSso',
  enableTwoStep: 'account',
  exchangeLoginCode: 'public',
  exchangePasswordToken: 'public',
  exchangeSsoCode: 'public',
  exportAuditLog: 'readAuditLog',
  getAppDetails: 'manageApps',
  getCallCapacity: 'session',
  getImportPreview: 'importHistory',
  getRecoveryCodeStatus: 'account',
  getRevocationToken: 'session',
  getServerTime: 'session',
  getSsoSetup: 'manageSso',
  getTwoStepSetup: 'account',
  getVisibleMembers: 'openWorkspace',
  getWorkspaceLoss: 'session',
  joinCall: 'joinCalls',
  joinCallRoom: 'joinCalls',
  joinChannel: 'readPublicChannels',
  joinWorkspace: 'session',
  leaveCall: 'joinCalls',
  leaveChannel: 'openWorkspace',
  leaveLockedWorkspace: 'account',
  leaveWorkspace: 'openWorkspace',
  listAccountWorkspaces: 'session',
  listAppCommands: 'runAppCommands',
  listApps: 'manageApps',
  listInvitations: 'manageInvites',
  listInvites: 'manageInvites',
  listMemberChannels: 'manageMembers',
  listMemberSecurity: 'manageMembers',
  listMissingFeatures: 'manageWorkspace',
  listRestorableChannels: 'openWorkspace',
  listVisiblePresence: 'openWorkspace',
  makeChannelPrivate: 'manageChannels',
  openDirectConversation: 'openDirectConversations',
  postNotes: 'postMessages',
  previewAccountDeletion: 'session',
  previewInvite: 'public',
  previewRetention: 'manageWorkspace',
  refreshEmailVerification: 'session',
  regenerateRecoveryCodes: 'account',
  registerPushToken: 'session',
  getNotificationSetup: 'session',
  dismissReadPushes: 'openWorkspace',
  removeAppCommand: 'manageApps',
  removeAppFromChannel: 'manageApps',
  removeChannelMember: 'editChannels',
  removeCustomEmoji: 'manageEmoji',
  removeLinkCard: 'postMessages',
  removeWorkspaceMember: 'manageMembers',
  renameApp: 'manageApps',
  reportPasswordReset: 'public',
  requestAccountDeletion: 'session',
  resendInvitation: 'manageInvites',
  restoreChannel: 'openWorkspace',
  retryImportFiles: 'importHistory',
  revokeAccountSessions: 'account',
  revokeAppCredentials: 'manageApps',
  revokeInvite: 'manageInvites',
  revokeSession: 'session',
  revokeSessionByToken: 'public',
  revokeWebhookUrl: 'manageApps',
  ringCallMember: 'joinCalls',
  rotateAppCredentials: 'manageApps',
  rotateWebhookUrl: 'manageApps',
  runAppCommand: 'runAppCommands',
  saveSsoConnection: 'manageSso',
  searchMessages: 'openWorkspace',
  searchVisibleMembers: 'openWorkspace',
  sendAppTestMessage: 'manageApps',
  sendCallHeartbeat: 'joinCalls',
  setAppCommand: 'manageApps',
  setAppEvents: 'manageApps',
  setAppPicture: 'manageApps',
  setChannelArchived: 'editChannels',
  setChannelPolicy: 'editChannels',
  setDefaultChannels: 'manageInvites',
  setMemberRole: 'manageMembers',
  setMessagePinned: 'postMessages',
  setProfilePhoto: 'account',
  setReaction: 'postMessages',
  setRetention: 'manageWorkspace',
  setThreadFollowed: 'openWorkspace',
  setTranscription: 'spendCredits',
  setTwoStepRequired: 'manageWorkspace',
  signExportUrl: 'openWorkspace',
  signMediaUrls: 'openWorkspace',
  signOutMember: 'manageMembers',
  startImport: 'importHistory',
  startImportUpload: 'importHistory',
  startPersonalExport: 'openWorkspace',
  startPurchase: 'makePurchases',
  startSessionSso: 'session',
  startSso: 'public',
  startSsoReauthentication: 'session',
  startSsoTest: 'manageSso',
  startTwoStepSetup: 'account',
  startUpload: 'postMessages',
  startWorkspaceExport: 'exportWorkspace',
  summarizeNotes: 'spendCredits',
  transcribeChunk: 'joinCalls',
  updateChannel: 'editChannels',
  updateMemberProfile: 'openWorkspace',
  updateTask: 'editTasks',
  updateUserGroup: 'manageUserGroups',
  updateWorkspace: 'manageWorkspace',
  verifyPurchase: 'makePurchases',
  verifySsoDomain: 'manageSso',
};

const EXPECTED_ADMIN_PERMISSIONS = [
  'manageApps',
  'exportWorkspace',
  'importHistory',
  'manageChannels',
  'manageEmoji',
  'manageInvites',
  'manageMembers',
  'manageReports',
  'manageSso',
  'manageUserGroups',
  'manageWorkspace',
  'readAuditLog',
];

const EXPECTED_GUEST_PERMISSIONS = [
  'editTasks',
  'joinCalls',
  'openDirectConversations',
  'openWorkspace',
  'postMessages',
];

// The wrapper only reads, so a call that does not reach its handler changes nothing.
const runHandler = jest.fn(async () => undefined);
const invokeCallable = createCallableInvoker(
  mapValues(callableContracts, () => runHandler),
  backend.dependencies,
);

let team, revokedDevice, otherAdmin, unknownRole, guest;

beforeAll(async () => {
  team = await createTeam(backend);
  revokedDevice = await backend.createSession(team.ana.userId);
  await backend.callFunction(revokedDevice, 'revokeSession', { sessionId: revokedDevice.sessionId });
  otherAdmin = await backend.createAccount('Eli');
  await backend.createWorkspace('Other', otherAdmin);
  guest = team.dee;
  await getMemberReference(backend.dependencies.firestore, { ...team, ...guest }).update({ role: 'guest' });
  unknownRole = team.cy;
  await getMemberReference(backend.dependencies.firestore, { ...team, ...unknownRole }).update({ role: 'unknown' });
});
beforeEach(() => runHandler.mockClear());

/** Pairs of a caller and the error code of their call, or `ok`. */
function listExpectedOutcomes(access) {
  const isWorkspaceAccess = !['public', 'session', 'account'].includes(access);
  const adminCode = EXPECTED_ADMIN_PERMISSIONS.includes(access) ? 'admin-required' : null;
  const workspaceCode = isWorkspaceAccess ? 'access-denied' : 'ok';
  const sessionCode = access === 'public' ? 'ok' : 'session-expired';
  return [
    [null, sessionCode],
    [{ userId: team.ana.userId }, sessionCode],
    [revokedDevice, sessionCode],
    [otherAdmin, workspaceCode],
    [unknownRole, adminCode ?? workspaceCode],
    [guest, EXPECTED_GUEST_PERMISSIONS.includes(access) ? 'ok' : (adminCode ?? workspaceCode)],
    [team.bo, adminCode ?? 'ok'],
    [team.ana, 'ok'],
  ];
}

test('every callable declares the access in EXPECTED_ACCESS', () => {
  expect(mapValues(callableContracts, ({ access }) => access)).toEqual(EXPECTED_ACCESS);
});

test.each(Object.entries(EXPECTED_ACCESS))('%s refuses other callers and invalid input', async (name, access) => {
  const sample = createSample(callableContracts[name].request);
  if ('workspaceId' in sample) sample.workspaceId = team.workspaceId;

  const acceptedVariants = [];
  await Promise.all(
    [['request is null', null], ...listInvalidVariants(sample)].map(async ([description, input]) => {
      if (!isErrorCode(await getOutcome(invokeCallable(name, input, team.ana)))) acceptedVariants.push(description);
    }),
  );
  expect(acceptedVariants).toEqual([]);
  expect(runHandler).not.toHaveBeenCalled();

  for (const [caller, expectedOutcome] of listExpectedOutcomes(access)) {
    runHandler.mockClear();
    expect(await getOutcome(invokeCallable(name, sample, caller))).toBe(expectedOutcome);
    expect(runHandler).toHaveBeenCalledTimes(expectedOutcome === 'ok' ? 1 : 0);
  }
});
