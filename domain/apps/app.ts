// ─── app ─────────────────────────────────────────────────────────────────────
// An app's settings and failures as shown to admins, and a run of one of its slash commands.

import * as z from '../common/zod';
import { BUILT_IN_COMMAND_NAMES } from '../commands/commands';
import type { CollectionPath } from '../common/documents';
import { createLineSchema } from '../common/validation';
import type { AppCard } from '../messages/appCards';
import type { StoredText } from '../messages/mentions';
import { getMembersPath, type MemberKey } from '../workspaces/workspace';

export const MAX_APP_COUNT = 50;
export const MAX_APP_COMMAND_COUNT = 25;
export const MAX_COMMAND_NAME_LENGTH = 32;
export const MAX_COMMAND_DESCRIPTION_LENGTH = 100;
export const APP_EVENT_TYPES = ['app_mention', 'message'] as const;

const MAX_URL_LENGTH = 2000;

export type AppEventType = (typeof APP_EVENT_TYPES)[number];

export interface AppKey {
  workspaceId: string;
  appId: string;
}

/** Messages are sent to it, so it needs TLS unless it is a loopback address. */
export const appUrlSchema = z
  .string()
  .trim()
  .max(MAX_URL_LENGTH, { error: 'app-url-invalid', abort: true })
  .regex(/^(?:https:\/\/[^\s/@]+|http:\/\/127\.0\.0\.1:\d+)(?:[/?]\S*)?$/i, 'app-url-invalid');

/** Without its slash. */
export const commandNameSchema = z
  .string()
  .overwrite((name) => name.trim().toLowerCase().replace(/^\//, ''))
  .regex(new RegExp(`^[a-z\\d][a-z\\d_-]{0,${MAX_COMMAND_NAME_LENGTH - 1}}$`), 'app-command-name');

export const appCommandSchema = z.object({
  name: commandNameSchema.refine(
    (name) => BUILT_IN_COMMAND_NAMES.every((builtIn) => builtIn !== name),
    'app-command-taken',
  ),
  description: createLineSchema(0, MAX_COMMAND_DESCRIPTION_LENGTH, 'app-command-description-length'),
  url: appUrlSchema,
});

const appFailureSchema = z.object({
  time: z.number(),
  /** `webhook`, `response_url`, a Web API method, an event type or a slash command. */
  source: z.string(),
  /** Slack's name of the error. */
  errorName: z.string(),
});

export const appSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  lastUsedAt: z.number().nullable(),
  /** The latest first. */
  recentFailures: z.array(appFailureSchema),
});

export const appDetailsSchema = appSummarySchema.extend({
  apiUrl: z.string(),
  hasToken: z.boolean(),
  eventUrl: z.string().nullable(),
  eventTypes: z.array(z.enum(APP_EVENT_TYPES)),
  commands: z.array(appCommandSchema),
  /** `name` is null for a private channel that the caller cannot read. */
  channels: z.array(
    z.object({ id: z.string(), name: z.string().nullable(), isPublic: z.boolean(), hasWebhook: z.boolean() }),
  ),
});

export type AppCommand = z.output<typeof appCommandSchema>;
export type AppFailure = z.output<typeof appFailureSchema>;
export type AppDetails = z.output<typeof appDetailsSchema>;

interface PrivateReply extends StoredText {
  cards: AppCard[];
}

/** Only the member who typed the command reads it. */
export interface CommandRun {
  id: string;
  appId: string;
  conversationId: string;
  parentId: string | null;
  /** Of the secret in its `response_url`. */
  secretHash: string;
  responseCount: number;
  privateReplies: PrivateReply[];
  expiresAt: number;
}

export function getCommandRunsPath({ workspaceId, userId }: MemberKey): CollectionPath<CommandRun> {
  return `${getMembersPath(workspaceId)}/${userId}/commandRuns`;
}
