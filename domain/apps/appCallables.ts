// ─── appCallables ────────────────────────────────────────────────────────────
// Contracts by which admins manage apps, and members run an app's slash commands.

import * as z from '../common/zod';
import { displayNameSchema } from '../auth/user';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { mediaCallables } from '../media/mediaCallables';
import { MAX_MESSAGE_LENGTH } from '../messages/message';
import {
  APP_EVENT_TYPES,
  appCommandSchema,
  appDetailsSchema,
  appSummarySchema,
  appUrlSchema,
  commandNameSchema,
  MAX_COMMAND_NAME_LENGTH,
} from './app';

const workspaceKeySchema = z.object({ workspaceId: idSchema });
const appKeySchema = workspaceKeySchema.extend({ appId: idSchema });
const appChannelSchema = appKeySchema.extend({ conversationId: idSchema });
const conversationKeySchema = workspaceKeySchema.extend({ conversationId: idSchema });
const secretSchema = z.object({ secret: z.string() });

export const appNameFieldsSchema = z.object({ name: displayNameSchema });

export const appCallables = {
  listApps: { access: 'manageApps', request: workspaceKeySchema, response: z.array(appSummarySchema) },
  getAppDetails: { access: 'manageApps', request: appKeySchema, response: appDetailsSchema },
  /** The app has no secret until an admin requests one. */
  createApp: {
    access: 'manageApps',
    isDeduplicated: true,
    request: workspaceKeySchema.extend(appNameFieldsSchema.shape),
    response: z.object({ appId: z.string() }),
  },
  renameApp: { access: 'manageApps', request: appKeySchema.extend(appNameFieldsSchema.shape), response: z.void() },
  /** Null removes the picture. */
  setAppPicture: {
    access: 'manageApps',
    request: appKeySchema.extend(mediaCallables.setProfilePhoto.request.shape),
    response: z.void(),
  },
  deleteApp: { access: 'manageApps', request: appKeySchema, response: z.void() },
  addAppToChannel: { access: 'manageApps', request: appChannelSchema, response: z.void() },
  removeAppFromChannel: { access: 'manageApps', request: appChannelSchema, response: z.void() },
  sendAppTestMessage: { access: 'manageApps', isDeduplicated: true, request: appChannelSchema, response: z.void() },
  /** Replaces the channel's previous URL, if any. */
  rotateWebhookUrl: { access: 'manageApps', isDeduplicated: true, request: appChannelSchema, response: secretSchema },
  revokeWebhookUrl: { access: 'manageApps', request: appChannelSchema, response: z.void() },
  /** Replaces the previous token and signing secret, if any. */
  rotateAppCredentials: {
    access: 'manageApps',
    isDeduplicated: true,
    request: appKeySchema,
    response: z.object({ token: z.string(), signingSecret: z.string() }),
  },
  revokeAppCredentials: { access: 'manageApps', request: appKeySchema, response: z.void() },
  /** A new `eventUrl` must respond to Slack's `url_verification` challenge. Null stops the events. */
  setAppEvents: {
    access: 'manageApps',
    request: appKeySchema.extend({
      eventUrl: appUrlSchema.nullable(),
      eventTypes: z.array(z.enum(APP_EVENT_TYPES)).max(APP_EVENT_TYPES.length),
    }),
    response: z.void(),
  },
  /** Replaces the app's command of the same name, if any. */
  setAppCommand: { access: 'manageApps', request: appKeySchema.extend(appCommandSchema.shape), response: z.void() },
  removeAppCommand: {
    access: 'manageApps',
    request: appKeySchema.extend({ name: commandNameSchema }),
    response: z.void(),
  },
  /** The commands of the apps that are in the conversation. */
  listAppCommands: {
    access: 'runAppCommands',
    request: conversationKeySchema,
    response: z.array(z.object({ name: z.string(), description: z.string(), appName: z.string() })),
  },
  runAppCommand: {
    access: 'runAppCommands',
    isDeduplicated: true,
    request: conversationKeySchema.extend({
      parentId: idSchema.nullable(),
      name: commandNameSchema,
      text: z.string().max(MAX_MESSAGE_LENGTH - MAX_COMMAND_NAME_LENGTH - '/ '.length, 'message-length'),
    }),
    response: z.object({ runId: z.string() }),
  },
} as const satisfies CallableContracts;
