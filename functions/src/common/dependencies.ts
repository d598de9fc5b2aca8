// ─── dependencies ────────────────────────────────────────────────────────────
// The external dependencies of the functions. An entry point supplies them to createFunctions.

import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { onRequest } from 'firebase-functions/https';
import type { StoreName } from '@domain/billing/receipt';
import type { CallRoomProvider, IceServerSource } from '../ports/callRoomProvider';
import type { MailSender } from '../ports/mailSender';
import type { ObjectStore } from '../ports/objectStore';
import type { PushSender, WebPushSender } from '../ports/pushSender';
import type { ReceiptVerifier } from '../ports/receiptVerifier';
import type { Summarizer } from '../ports/summarizer';
import type { Transcriber } from '../ports/transcriber';
import type { Settings } from '../settings';
import type { OutboundFetch } from './outboundHttp';

export interface Clock {
  /** Epoch milliseconds. */
  getTime: () => number;
}

export interface Dependencies {
  auth: Auth;
  callRoomProvider: CallRoomProvider;
  clock: Clock;
  /** For every URL that a user supplies. */
  fetchOutbound: OutboundFetch;
  firestore: Firestore;
  /** Throws `not-configured` without them. */
  getAppSettings: () => Settings<'apps'>;
  /** The 256-bit key for secrets at rest. Throws `not-configured` without one. */
  getEncryptionKey: () => Buffer;
  /** Throws `not-configured` without them. */
  getSsoSettings: () => Settings<'sso'>;
  getWorkspaceSettings: () => Settings<'workspaces'>;
  /** The DNS TXT records of `hostname`, each as its list of chunks. */
  resolveTxtRecords: (hostname: string) => Promise<string[][]>;
  listIceServers: IceServerSource;
  mailSender: MailSender;
  /** The addresses that a mail links to. Throws `not-configured` without them. */
  getMailLinks: () => Pick<Settings<'mail'>, 'UNSUBSCRIBE_URL' | 'WEB_URL'>;
  objectStore: ObjectStore;
  pushSender: PushSender;
  receiptVerifiers: Record<StoreName, ReceiptVerifier>;
  summarizer: Summarizer;
  transcriber: Transcriber;
  webPushSender: WebPushSender;
}

/** Takes Express's request and response after `dependencies`. */
export type HttpHandler = (
  dependencies: Dependencies,
  ...exchange: Parameters<Parameters<typeof onRequest>[0]>
) => Promise<void>;
