// ─── appHandlers ─────────────────────────────────────────────────────────────
// The handlers of the apps' callables.

import {
  addAppToChannel,
  createApp,
  deleteApp,
  getAppDetails,
  listApps,
  removeAppFromChannel,
  renameApp,
  sendAppTestMessage,
  setAppPicture,
} from './appAdministration';
import { listAppCommands, runAppCommand } from './appCommands';
import {
  removeAppCommand,
  revokeAppCredentials,
  revokeWebhookUrl,
  rotateAppCredentials,
  rotateWebhookUrl,
  setAppCommand,
  setAppEvents,
} from './appConnections';

export const appHandlers = {
  addAppToChannel,
  createApp,
  deleteApp,
  getAppDetails,
  listAppCommands,
  listApps,
  removeAppCommand,
  removeAppFromChannel,
  renameApp,
  revokeAppCredentials,
  revokeWebhookUrl,
  rotateAppCredentials,
  rotateWebhookUrl,
  runAppCommand,
  sendAppTestMessage,
  setAppCommand,
  setAppEvents,
  setAppPicture,
};
