// ─── productionDependencies ──────────────────────────────────────────────────
// The adapters of a deployment, for the functions and for the operator's commands.

import { lookup, Resolver } from 'node:dns/promises';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAppStoreVerifier } from './billing/appStoreVerifier';
import { createGooglePlayVerifier } from './billing/googlePlayVerifier';
import { createIceServerSource } from './calls/iceServers';
import { createJanusRoomProvider } from './calls/janusRoomProvider';
import { peerRoomProvider } from './calls/peerRoomProvider';
import type { Dependencies } from './common/dependencies';
import { createOutboundFetch, isPublicDestination } from './common/outboundHttp';
import { createS3ObjectStore } from './media/s3ObjectStore';
import { createLlamaSummarizer } from './notes/llamaSummarizer';
import { createWhisperTranscriber } from './notes/whisperTranscriber';
import { createGorushSender } from './notifications/gorushSender';
import { createSmtpSender } from './notifications/smtpSender';
import { createWebPushSender } from './notifications/webPushSender';
import { readSettings } from './settings';

export function createProductionDependencies(app: App): Dependencies {
  const fetchOutbound = createOutboundFetch({
    resolveHostname: (hostname) => lookup(hostname, { all: true }),
    isAllowedDestination: isPublicDestination,
  });

  return {
    auth: getAuth(app),
    callRoomProvider: process.env.JANUS_URL ? createJanusRoomProvider(() => readSettings('janus')) : peerRoomProvider,
    clock: { getTime: Date.now },
    fetchOutbound,
    firestore: getFirestore(app),
    getAppSettings: () => readSettings('apps'),
    getEncryptionKey: () => Buffer.from(readSettings('encryption').ENCRYPTION_KEY, 'hex'),
    getSsoSettings: () => readSettings('sso'),
    getWorkspaceSettings: () => readSettings('workspaces'),
    resolveTxtRecords: (hostname) => new Resolver({ timeout: 3000, tries: 2 }).resolveTxt(hostname),
    listIceServers: createIceServerSource(() => readSettings('iceServers')),
    mailSender: createSmtpSender(() => readSettings('mail')),
    getMailLinks: () => readSettings('mail'),
    objectStore: createS3ObjectStore(() => readSettings('objectStore')),
    pushSender: createGorushSender(() => readSettings('pushGateway')),
    receiptVerifiers: {
      appStore: createAppStoreVerifier(() => readSettings('appStore')),
      googlePlay: createGooglePlayVerifier(() => readSettings('googlePlay')),
    },
    summarizer: createLlamaSummarizer(() => readSettings('summarizer')),
    transcriber: createWhisperTranscriber(() => readSettings('transcriber')),
    webPushSender: createWebPushSender(() => readSettings('webPush'), fetchOutbound),
  };
}
