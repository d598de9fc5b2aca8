// ─── developmentDependencies ─────────────────────────────────────────────────
// The functions' dependencies in a local stack. The emulator, the seed and the tests share them.

import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { Dependencies } from '@functions/common/dependencies';
import { getLocalAppSettings } from '../apps/appSettings';
import { getEmulatorFirestore } from './emulatorFirestore';
import { fetchWithinStack } from './stackOutboundFetch';
import { createS3ObjectStore } from '@functions/media/s3ObjectStore';
import { getObjectStoreSettings } from '../media/objectStoreSettings';
import { createLlamaSummarizer } from '@functions/notes/llamaSummarizer';
import { createWhisperTranscriber } from '@functions/notes/whisperTranscriber';
import { getFakeModelSettings } from '../notes/fakeModelServer';
import { createGorushSender } from '@functions/notifications/gorushSender';
import { fakeReceiptVerifier } from '../billing/fakeReceiptVerifier';
import { createCallDependencies } from '../calls/callServerSettings';
import { createSmtpSender } from '@functions/notifications/smtpSender';
import { createWebPushSender } from '@functions/notifications/webPushSender';
import { getLocalMailSettings } from '../mail/mailSettings';
import { getFakeGatewaySettings, getLocalWebPushSettings } from '../push/fakePushGateway';
import { createFakeTxtResolver } from '../sso/fakeTxtResolver';
import { getLocalSsoSettings } from '../sso/ssoSettings';

export function createDevelopmentDependencies(app: App): Dependencies {
  return {
    auth: getAuth(app),
    ...createCallDependencies(),
    clock: { getTime: Date.now },
    fetchOutbound: fetchWithinStack,
    firestore: getEmulatorFirestore(app),
    getAppSettings: getLocalAppSettings,
    getEncryptionKey: () => Buffer.alloc(32, 'development'),
    getSsoSettings: getLocalSsoSettings,
    getWorkspaceSettings: () => ({}),
    resolveTxtRecords: createFakeTxtResolver(getEmulatorFirestore(app)),
    mailSender: createSmtpSender(getLocalMailSettings),
    getMailLinks: getLocalMailSettings,
    objectStore: createS3ObjectStore(getObjectStoreSettings),
    pushSender: createGorushSender(getFakeGatewaySettings),
    receiptVerifiers: { appStore: fakeReceiptVerifier, googlePlay: fakeReceiptVerifier },
    summarizer: createLlamaSummarizer(getFakeModelSettings),
    transcriber: createWhisperTranscriber(getFakeModelSettings),
    webPushSender: createWebPushSender(getLocalWebPushSettings, fetchWithinStack),
  };
}
