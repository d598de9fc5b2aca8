// ─── appServices ─────────────────────────────────────────────────────────────
// The app's external dependencies. An entry point supplies them to App.

import type { FirebaseClient } from '@/config/firebaseClient';
import type { StoreBinding } from './billing/storeBinding';
import type { CallTransportFactory } from './calls/callTransport';
import type { CrashReporter } from './common/crashReporter';
import type { PushService } from './notifications/pushService';

export interface AppServices {
  crashReporter: CrashReporter;
  createCallTransport: CallTransportFactory;
  firebase: FirebaseClient;
  /** The operator's own pages. One that is not configured is not offered. */
  operatorUrls: Partial<Record<'privacy' | 'terms' | 'support', string>>;
  pushService: PushService;
  /** Null in a browser, and in a build without a store module. */
  storeBinding: StoreBinding | null;
  /** Origin of the web app, which shareable links point to. */
  webUrl: string;
}
