// ─── checkDeploymentCommand ──────────────────────────────────────────────────
// `check-deployment`: tests each configured service, and prints each failure with its fix.

import { isEqual } from 'es-toolkit';
import { applicationDefault } from 'firebase-admin/app';
import { MINUTE_MS } from '@domain/common/durations';
import type { Dependencies } from '@functions/common/dependencies';
import { CURRENT_STATUS, loadServerStatus } from '@functions/migrations/migrationJob';
import { verifySmtpConnection } from '@functions/notifications/smtpSender';
import { KEY_SECRET_NAME, readSettings, SECRET_NAME } from '@functions/settings';
import { connectDeployment, createDeploymentCommand, type DeploymentOptions } from './deployment';
import { checkStunServer, checkTurnServer } from './iceChecks';
import { checkIndexes, checkTokenSigning, loadSecret, type GoogleApiClient } from './projectChecks';
import {
  checkJanus,
  checkObjectStore,
  checkPushGateway,
  checkVapidKeys,
  checkWebPolicy,
  createSilentAudio,
} from './serviceChecks';

interface Check {
  name: string;
  /** The part counts as not set up while this setting is absent. */
  setting?: string;
  remedy: string;
  runCheck: () => unknown;
}

const environment: Partial<Record<string, string>> = process.env;

function listProjectChecks(projectId: string): Check[] {
  const requestApi: GoogleApiClient = async (service, path, method) => {
    const { access_token: accessToken } = await applicationDefault().getAccessToken();
    const response = await fetch(`https://${service}.googleapis.com/${path}`, {
      method,
      headers: { Authorization: `Bearer ${accessToken}`, 'X-Goog-User-Project': projectId },
      signal: AbortSignal.timeout(MINUTE_MS),
    });
    if (!response.ok) throw new Error(`${service} returned status ${response.status}: ${await response.text()}`);
    return response.json();
  };
  return [
    {
      name: 'Secrets',
      remedy: `Run \`gcloud auth application-default login\`, and set ${SECRET_NAME} and ${KEY_SECRET_NAME} as in docs/operating/settings.md.`,
      // The later checks read their confidential settings from these variables.
      runCheck: async () => {
        for (const name of [SECRET_NAME, KEY_SECRET_NAME])
          process.env[name] = await loadSecret(requestApi, projectId, name);
        readSettings('encryption');
      },
    },
    {
      name: 'Workspace creators',
      remedy: 'List email addresses or domains, separated by commas.',
      runCheck: () => readSettings('workspaces'),
    },
    {
      name: 'Token signing',
      remedy:
        "Enable iamcredentials.googleapis.com, and give the functions' service account Service Account Token Creator.",
      runCheck: () => checkTokenSigning(requestApi, projectId),
    },
    {
      name: 'Indexes',
      remedy: 'Run `firebase deploy --only firestore`, and wait until no index is CREATING.',
      runCheck: () => checkIndexes(requestApi, projectId),
    },
    {
      name: 'Files in the web app',
      setting: 'S3_BUCKET_URL',
      remedy: 'Run `npm run build` with S3_BUCKET_URL set, and publish it.',
      runCheck: () => checkWebPolicy(environment.WEB_URL, readSettings('objectStore').S3_BUCKET_URL),
    },
    {
      name: 'Push to browsers',
      setting: 'VAPID_PUBLIC_KEY',
      remedy: 'Set both keys of one pair, as in docs/operating/settings.md.',
      runCheck: () => checkVapidKeys(readSettings('webPush')),
    },
    {
      name: 'Push to phones',
      setting: 'PUSH_GATEWAY_URL',
      remedy: "Point PUSH_GATEWAY_URL at gorush's /api/push, and check PUSH_GATEWAY_AUTHORIZATION.",
      runCheck: () => checkPushGateway(readSettings('pushGateway')),
    },
    {
      name: 'Mail',
      setting: 'SMTP_URL',
      remedy: 'Check the host, port and percent-encoded password of SMTP_URL. The server must offer TLS.',
      runCheck: () => verifySmtpConnection(readSettings('mail')),
    },
    {
      name: 'STUN',
      setting: 'STUN_URL',
      remedy: 'Open the port of STUN_URL for UDP. Without STUN or Janus, a call connects only within one network.',
      runCheck: () => checkStunServer(readSettings('iceServers').STUN_URL ?? ''),
    },
    {
      name: 'Janus',
      setting: 'JANUS_URL',
      remedy: 'Compare both addresses and the three secrets with the files in docs/operating/call-servers.md.',
      runCheck: () => checkJanus(readSettings('janus')),
    },
  ];
}

function listAdapterChecks(dependencies: Dependencies, webUrl: string | undefined): Check[] {
  return [
    {
      name: 'Migrations',
      remedy: 'Deploy this release, then run `npm run operator -- run-migrations`.',
      runCheck: async () => {
        const status = await loadServerStatus(dependencies.firestore);
        if (!isEqual(status, CURRENT_STATUS))
          throw new Error(
            `The data is at migration ${status.lastMigrationNumber}, expected ${CURRENT_STATUS.lastMigrationNumber}`,
          );
      },
    },
    {
      name: 'Object store',
      setting: 'S3_BUCKET_URL',
      remedy: "Compare the S3 settings, the key's policy and the bucket's CORS rules with docs/operating/servers.md.",
      runCheck: () => checkObjectStore(dependencies.objectStore, webUrl),
    },
    {
      name: 'Relay',
      setting: 'TURN_URLS',
      remedy: "Open coturn's ports. Error 401 means that TURN_SECRET differs from its static-auth-secret.",
      runCheck: async () => {
        for (const { urls, username, credential } of dependencies.listIceServers('deployment-check'))
          if (username && credential) for (const url of urls) await checkTurnServer(url, username, credential);
      },
    },
    {
      name: 'Transcriber',
      setting: 'TRANSCRIBER_URL',
      remedy: "Point TRANSCRIBER_URL at whisper.cpp's /inference, and check TRANSCRIBER_AUTHORIZATION.",
      runCheck: () => dependencies.transcriber.transcribeAudio(createSilentAudio()),
    },
    {
      name: 'Summarizer',
      setting: 'SUMMARIZER_URL',
      remedy: "Point SUMMARIZER_URL at llama.cpp's /v1/chat/completions, and check SUMMARIZER_AUTHORIZATION.",
      runCheck: () => dependencies.summarizer.summarizeMeeting('Ana: We decided to release on Monday.'),
    },
  ];
}

function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${formatError(error.cause)}` : error.message;
}

function isSettingPresent(name: string): boolean {
  return Boolean(environment[name]?.trim()) || (environment[SECRET_NAME] ?? '').includes(`"${name}"`);
}

export const checkDeploymentCommand = createDeploymentCommand('check-deployment')
  .summary('try each configured part, and say how to fix those that fail')
  .description(
    "Tries each part from this computer, with functions/.env and the project's secrets. It sends no mail or push. " +
      'With --local it checks the migrations, the object store and the model servers.',
  )
  .action(async (options: DeploymentOptions) => {
    const dependencies = await connectDeployment(options);
    const checks = options.local
      ? listAdapterChecks(dependencies, dependencies.getMailLinks().WEB_URL).filter(({ name }) => name !== 'Relay')
      : [...listProjectChecks(options.project?.trim() ?? ''), ...listAdapterChecks(dependencies, environment.WEB_URL)];
    let failureCount = 0;
    for (const { name, setting, remedy, runCheck } of checks) {
      if (setting && !options.local && !isSettingPresent(setting)) {
        console.log(`not set up  ${name}: ${setting} is missing`);
        continue;
      }
      try {
        await runCheck();
        console.log(`ok          ${name}`);
      } catch (error) {
        failureCount += 1;
        console.log(`FAILED      ${name}: ${formatError(error)}\n            ${remedy}`);
      }
    }
    if (failureCount > 0) throw new Error(`${failureCount} of ${checks.length} checks failed`);
  });
