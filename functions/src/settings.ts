// ─── settings ────────────────────────────────────────────────────────────────
// The operator's settings for the deployed functions, in one group per external service.
// A value comes from `functions/.env` or, if it is confidential, from the JSON object in one Secret Manager secret.

import { attempt, compact } from 'es-toolkit';
import { z } from 'zod';
import { DomainError } from '@domain/common/errors';
import { trimSettings } from '@domain/common/trimSettings';

/** One secret holds all optional confidential values, since a deployment requires every declared secret to exist. */
export const SECRET_NAME = 'HALYARD_SECRETS';
/** The key has its own secret, because setting any value of the other one replaces all of its values. */
export const KEY_SECRET_NAME = 'ENCRYPTION_KEY';

const listSchema = z.string().transform((text) => compact(text.split(/[\s,]+/)));

const settingSchemas = {
  apps: z.object({
    APPS_URL: z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/+$/, '')),
    WEB_URL: z.url({ protocol: /^https$/ }),
  }),
  appStore: z.object({
    APP_STORE_ROOT_CERTIFICATE: z.base64().min(1),
    APP_STORE_ENVIRONMENTS: listSchema.pipe(z.array(z.enum(['Production', 'Sandbox']))).default(['Production']),
    IOS_BUNDLE_ID: z.string().min(1),
  }),
  encryption: z.object({ ENCRYPTION_KEY: z.hex().length(64) }),
  googlePlay: z.object({
    ANDROID_PACKAGE_NAME: z.string().min(1),
    GOOGLE_PLAY_API_URL: z.url(),
    GOOGLE_PLAY_TOKEN_URL: z.url(),
    GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
    GOOGLE_PLAY_PRIVATE_KEY: z.string().min(1),
    GOOGLE_PLAY_PUSH_TOKEN: z.string().min(32),
    GOOGLE_PLAY_ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
  }),
  sso: z.object({ SSO_CALLBACK_URL: z.url({ protocol: /^https$/ }), WEB_URL: z.url({ protocol: /^https$/ }) }),
  iceServers: z
    .object({
      STUN_URL: z.url({ protocol: /^stuns?$/ }).optional(),
      TURN_URLS: listSchema.pipe(z.array(z.url({ protocol: /^turns?$/ }))).optional(),
      TURN_SECRET: z.string().min(16).optional(),
    })
    .refine(({ TURN_URLS, TURN_SECRET }) => !TURN_URLS || TURN_SECRET !== undefined, { path: ['TURN_SECRET'] }),
  janus: z.object({
    JANUS_URL: z.url({ protocol: /^wss?$/ }),
    JANUS_ADMIN_URL: z.url({ protocol: /^https?$/ }),
    JANUS_ADMIN_SECRET: z.string().min(16),
    JANUS_ADMIN_KEY: z.string().min(16),
    JANUS_TOKEN_SECRET: z.string().min(16),
  }),
  mail: z.object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email(),
    UNSUBSCRIBE_URL: z.url({ protocol: /^https$/ }),
    WEB_URL: z.url({ protocol: /^https$/ }),
  }),
  objectStore: z.object({
    S3_BUCKET_URL: z.url(),
    S3_REGION: z.string().min(1),
    S3_ACCESS_KEY_ID: z.string().min(1),
    S3_SECRET_ACCESS_KEY: z.string().min(1),
  }),
  pushGateway: z.object({
    PUSH_GATEWAY_URL: z.url(),
    PUSH_GATEWAY_AUTHORIZATION: z.string().optional(),
    IOS_BUNDLE_ID: z.string().min(1),
  }),
  summarizer: z.object({ SUMMARIZER_URL: z.url(), SUMMARIZER_AUTHORIZATION: z.string().optional() }),
  transcriber: z.object({ TRANSCRIBER_URL: z.url(), TRANSCRIBER_AUTHORIZATION: z.string().optional() }),
  webPush: z.object({
    VAPID_PUBLIC_KEY: z.base64url().length(87),
    VAPID_PRIVATE_KEY: z.base64url().length(43),
    WEB_URL: z.url({ protocol: /^https$/ }),
  }),
  workspaces: z.object({
    WORKSPACE_CREATORS: listSchema
      .transform((entries) => entries.map((entry) => entry.toLowerCase().replace(/^\*?@/, '')))
      .pipe(z.array(z.union([z.email(), z.hostname()])))
      .optional(),
  }),
};

type SettingGroup = keyof typeof settingSchemas;

export type Settings<Group extends SettingGroup> = z.output<(typeof settingSchemas)[Group]>;

function parseSecrets(text: string = '{}'): Record<string, unknown> {
  const secrets = z.record(z.string(), z.unknown()).safeParse(attempt((): unknown => JSON.parse(text))[1]).data;
  if (!secrets) throw new DomainError('not-configured', `Secret ${SECRET_NAME} is not a JSON object`);
  return secrets;
}

/**
 * Throws `not-configured`, with the name of each missing or invalid value. Call it while handling a request,
 * not at module load: a deployment loads the module without the secret.
 */
export function readSettings<Group extends SettingGroup>(
  group: Group,
  environment: Record<string, string | undefined> = process.env,
): Settings<Group> {
  const result = settingSchemas[group].safeParse({
    ...trimSettings(environment),
    ...trimSettings(group === 'encryption' ? {} : parseSecrets(environment[SECRET_NAME])),
  });
  if (result.success) return result.data as Settings<Group>;
  const names = result.error.issues.map(({ path }) => path.join('.')).join(', ');
  throw new DomainError('not-configured', `Settings of ${group} are missing or invalid: ${names}`);
}
